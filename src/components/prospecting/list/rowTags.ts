import type { PermitStatus } from '../../../domain/permit';
import type { RowAddress } from '../../../domain/prospecting/rowAddress';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { describeConsumption, describeFootprint } from '../../../i18n/describeProspectingDetails';
import { describeZone } from '../../../i18n/describeUrbanPlan';
import type { Localization } from '../../../i18n/localization';
import type { ColorName } from '../../../theme';
import type { TagProps } from '../../ui/Tag';

const STATUS_COLORS: Record<PermitStatus, ColorName> = {
  granted: 'success',
  started: 'information',
  completed: 'textSecondary',
  cancelled: 'error',
};

function listDatasetTags(row: ProspectingRow, localization: Localization): (TagProps | null)[] {
  const { t, formatDate } = localization;
  switch (row.dataset) {
    case 'parcels':
      return [
        row.zone && { label: describeZone(row.zone, localization).title, color: 'zoning' },
        row.footprint && { label: describeFootprint(row.footprint, localization) },
      ];
    case 'diagnostics': {
      const consumption = describeConsumption(row, localization);
      return [
        { label: formatDate(row.diagnostic.date) },
        consumption ? { label: consumption } : null,
      ];
    }
    case 'permits': {
      const { date, status } = row.permit;
      return [
        { label: formatDate(date) },
        status && {
          label: t(`prospectingData.permitStatuses.${status}`),
          color: STATUS_COLORS[status],
        },
      ];
    }
  }
}

/** An exact address needs no tag, and the title of a row without an address already says so. */
function getPrecisionTag(
  address: RowAddress,
  { t, formatDistance }: Localization,
): TagProps | null {
  if (address.precision === 'exact' || address.precision === 'municipality') return null;
  const label =
    address.precision === 'nearby'
      ? t('prospecting.row.distance', { distance: formatDistance(address.distanceM) })
      : t('prospectingData.precisions.street');
  return { label, color: 'warning' };
}

export function listRowTags(row: ProspectingRow, localization: Localization): TagProps[] {
  const tags = [...listDatasetTags(row, localization), getPrecisionTag(row.address, localization)];
  if (!row.position) {
    tags.push({ label: localization.t('prospecting.row.unlocated'), color: 'warning' });
  }
  return tags.filter((tag) => tag !== null);
}
