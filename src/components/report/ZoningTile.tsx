import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { Parcel } from '../../domain/parcel';
import type { ParcelZoning } from '../../domain/parcelZoning';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getParcelZoningQuery } from '../../services/reports/urbanPlanQueries';
import { StatTile, type StatTileProps } from '../ui/StatTile';

type Props = { parcel: Parcel; onPress: () => void };

function getTileContent(zoning: ParcelZoning, t: TFunction): StatTileProps {
  if (zoning.status === 'nationalRules') {
    return { label: t('urbanPlan.tile.other'), value: t('urbanPlan.tile.nationalRules') };
  }
  if (zoning.status === 'nothingPublished') {
    return { label: t('urbanPlan.tile.other'), caption: t('urbanPlan.tile.nothingPublished') };
  }
  const [{ zone }, ...otherShares] = zoning.shares;
  return {
    label: t(`urbanPlan.tile.${zoning.status}`),
    value: otherShares.length > 0 ? `${zone.code} +${otherShares.length}` : zone.code,
    caption: zoning.unzonedShare > 0 ? t('urbanPlan.tile.partial') : undefined,
  };
}

/** The code of the parcel's main zone, and how many other zones cover it. */
export function ZoningTile({ parcel, onPress }: Props): ReactNode {
  const { t } = useLocalization();
  const { data: zoning, isError } = useQuery(getParcelZoningQuery(useServices(), parcel));
  if (zoning) {
    return <StatTile {...getTileContent(zoning, t)} valueColor="zoning" onPress={onPress} />;
  }
  const caption = isError ? t('common.notVerified') : undefined;
  return <StatTile label={t('urbanPlan.tile.localPlan')} caption={caption} onPress={onPress} />;
}
