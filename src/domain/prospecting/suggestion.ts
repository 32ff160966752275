import { getBoundsCenter, getBoundsSize, getPointBounds } from '../bounds';
import { resolveDateRange, toIsoDate } from './dateRange';
import type { ProspectingFilters } from './filters';
import type { Limit } from './limits';
import type { ProspectingQuery } from './query';
import { getExtentBounds, type SearchExtent } from './searchExtent';

const MIN_AREA_STEPS_M2 = [500, 1000, 2000, 5000, 10_000];
const PERIOD_STEPS = ['last12Months', 'last90Days', 'last30Days'] as const;
const MAX_CENTRAL_RADIUS_M = 1500;

/** `extent` and `filters` replace those of the query. */
export type Suggestion = { extent: SearchExtent; filters: ProspectingFilters } & (
  | { kind: 'minArea'; minAreaM2: number }
  | { kind: 'period'; period: (typeof PERIOD_STEPS)[number] }
  | { kind: 'centralArea' }
);

function suggestMinArea(extent: SearchExtent, filters: ProspectingFilters): Suggestion | null {
  const minAreaM2 = MIN_AREA_STEPS_M2.find((stepM2) => stepM2 > (filters.minAreaM2 ?? 0));
  if (minAreaM2 === undefined || minAreaM2 >= (filters.maxAreaM2 ?? Infinity)) return null;
  return { kind: 'minArea', minAreaM2, extent, filters: { ...filters, minAreaM2 } };
}

function suggestPeriod(
  extent: SearchExtent,
  filters: ProspectingFilters,
  now: Date,
): Suggestion | null {
  const current = resolveDateRange(filters.dateRange, now);
  if (current.endDate && current.endDate < toIsoDate(now)) return null;
  for (const period of PERIOD_STEPS) {
    const dateRange = { kind: 'relative', period } as const;
    const { startDate = '' } = resolveDateRange(dateRange, now);
    if (startDate > (current.startDate ?? '')) {
      return { kind: 'period', period, extent, filters: { ...filters, dateRange } };
    }
  }
  return null;
}

function suggestCentralArea(extent: SearchExtent, filters: ProspectingFilters): Suggestion | null {
  const bounds =
    extent.kind === 'municipality' ? extent.municipality.bounds : getExtentBounds(extent);
  if (!bounds) return null;
  const { widthM, heightM } = getBoundsSize(bounds);
  const radiusM = Math.min(widthM / 4, heightM / 4, MAX_CENTRAL_RADIUS_M);
  const centralBounds = getPointBounds(getBoundsCenter(bounds), radiusM);
  return { kind: 'centralArea', extent: { kind: 'view', bounds: centralBounds }, filters };
}

/** Returns one change that narrows a query that exceeded `limit`. */
export function suggestNarrowerQuery(
  { dataset, extent, filters }: ProspectingQuery,
  limit: Limit,
  now = new Date(),
): Suggestion | null {
  // Buildings are downloaded by bounding box, which no filter reduces reliably.
  if (limit === 'buildings') return suggestCentralArea(extent, filters);
  const suggestion =
    dataset === 'parcels' ? suggestMinArea(extent, filters) : suggestPeriod(extent, filters, now);
  return suggestion ?? suggestCentralArea(extent, filters);
}
