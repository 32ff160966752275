import { getBoundsCenter, getBoundsSize } from '../domain/bounds';
import { formatCoordinates } from '../domain/coordinates';
import type { Municipality } from '../domain/municipality';
import type { DateRange } from '../domain/prospecting/dateRange';
import {
  normalizeFilters,
  type AreaRange,
  type ProspectingFilters,
} from '../domain/prospecting/filters';
import { NEARBY_RADIUS_M, type SearchExtent } from '../domain/prospecting/searchExtent';
import type { Suggestion } from '../domain/prospecting/suggestion';
import { joinDetails } from '../domain/text';
import type { Localization } from './localization';

function describeMunicipality({ name, postcodes }: Municipality): string {
  return postcodes.length === 1 ? `${name} (${postcodes[0]})` : name;
}

/** Returns a short name, such as "Valmery (10510)" or "Map view". */
export function describeExtent(extent: SearchExtent, { t, formatQuantity }: Localization): string {
  if (extent.kind === 'municipality') return describeMunicipality(extent.municipality);
  if (extent.kind === 'view') return t('prospectingData.extents.view');
  return t('prospectingData.extents.nearby', {
    radius: formatQuantity(NEARBY_RADIUS_M, 'm'),
    parcel: extent.parcelLabel,
    municipality: extent.municipalityName,
  });
}

/** Like `describeExtent`, with the size and centre of a map view, for a reader who did not see it. */
export function describeExtentInDetail(extent: SearchExtent, localization: Localization): string {
  if (extent.kind !== 'view') return describeExtent(extent, localization);
  const { widthM, heightM } = getBoundsSize(extent.bounds);
  return localization.t('prospectingData.extents.viewDetail', {
    width: localization.formatDistance(widthM),
    height: localization.formatDistance(heightM),
    center: formatCoordinates(getBoundsCenter(extent.bounds)),
  });
}

function describeAreaRange(
  { minAreaM2, maxAreaM2 }: AreaRange,
  { t, formatSquareMeters }: Localization,
): string | null {
  const min = minAreaM2 === undefined ? null : formatSquareMeters(minAreaM2);
  const max = maxAreaM2 === undefined ? null : formatSquareMeters(maxAreaM2);
  if (min && max) return t('prospectingData.filters.areaBetween', { min, max });
  if (min) return t('prospectingData.filters.areaAtLeast', { min });
  return max && t('prospectingData.filters.areaAtMost', { max });
}

function describeDateRange(range: DateRange, { t, formatDate }: Localization): string | undefined {
  if (range.kind === 'relative') return t(`prospectingData.periods.${range.period}`);
  const start = range.startDate && formatDate(range.startDate);
  const end = range.endDate && formatDate(range.endDate);
  if (start && end) return t('prospectingData.filters.dateBetween', { start, end });
  if (start) return t('prospectingData.filters.dateFrom', { start });
  return end && t('prospectingData.filters.dateUntil', { end });
}

function describeBuiltRatio(
  maxBuiltRatio: number | undefined,
  { t, formatNumber }: Localization,
): string | null {
  if (maxBuiltRatio === undefined) return null;
  if (maxBuiltRatio === 0) return t('prospectingData.filters.unbuilt');
  const perMille = Math.round(maxBuiltRatio * 1000);
  const percent = formatNumber(perMille / 10, perMille % 10 === 0 ? 0 : 1);
  return t('prospectingData.filters.maxBuiltRatio', { percent });
}

/** Returns one line, such as "Classes F, G · House · This quarter", or "No filter". */
export function describeFilters(
  rawFilters: ProspectingFilters,
  localization: Localization,
): string {
  const { t } = localization;
  const filters = normalizeFilters(rawFilters);
  const { zoneTypes, zoneCode, energyClasses, projectType, minDwellingCount, dateRange } = filters;
  const description = joinDetails([
    zoneTypes &&
      t('prospectingData.filters.zoneTypes', {
        count: zoneTypes.length,
        list: zoneTypes.join(', '),
      }),
    zoneCode && t('prospectingData.filters.zoneCode', { list: zoneCode }),
    energyClasses &&
      t('prospectingData.filters.energyClasses', {
        count: energyClasses.length,
        list: energyClasses.join(', '),
      }),
    filters.buildingTypes?.map((type) => t(`prospectingData.buildingTypes.${type}`)).join(', '),
    describeAreaRange(filters, localization),
    describeBuiltRatio(filters.maxBuiltRatio, localization),
    filters.permitKinds?.map((kind) => t(`prospectingData.permitKinds.${kind}`)).join(', '),
    filters.permitStatuses
      ?.map((status) => t(`prospectingData.permitStatuses.${status}`))
      .join(', '),
    projectType && t(`prospectingData.projectTypes.${projectType}`),
    minDwellingCount
      ? t('prospectingData.filters.minDwellingCount', { count: minDwellingCount })
      : null,
    dateRange && describeDateRange(dateRange, localization),
  ]);
  return description || t('prospectingData.filters.none');
}

export function describeSuggestion(
  suggestion: Suggestion,
  { t, formatSquareMeters }: Localization,
): string {
  if (suggestion.kind === 'period') return t(`prospectingData.suggestions.${suggestion.period}`);
  if (suggestion.kind === 'centralArea') return t('prospectingData.suggestions.centralArea');
  return t('prospectingData.suggestions.minArea', {
    area: formatSquareMeters(suggestion.minAreaM2),
  });
}
