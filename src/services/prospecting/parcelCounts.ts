import type { ParcelCounts } from '../../api/parcelSource';
import type { ParcelFilters } from '../../domain/prospecting/filters';
import { hasZoneFilter } from '../../domain/prospecting/parcelCandidates';
import type { SearchExtent } from '../../domain/prospecting/searchExtent';
import type { Query } from '../query';
import type { QueryContext } from './searchContext';

/** The row count lies between the two, inclusive. `maxCount` is the size of the download. */
type RowCountRange = { minCount: number; maxCount: number };

function getParcelCountsQuery(
  { sources }: QueryContext,
  extent: SearchExtent,
  { minAreaM2, maxAreaM2 }: ParcelFilters,
): Query<ParcelCounts | null> {
  return {
    queryKey: ['parcelCounts', extent, { minAreaM2, maxAreaM2 }],
    queryFn: () => sources.parcels.countParcels(extent, { minAreaM2, maxAreaM2 }),
  };
}

/** Returns null when the service does not report totals. */
export async function fetchParcelCountRange(
  context: QueryContext,
  extent: SearchExtent,
  filters: ParcelFilters,
): Promise<RowCountRange | null> {
  const counts = await context.queryClient.fetchQuery(
    getParcelCountsQuery(context, extent, filters),
  );
  if (!counts) return null;
  const { candidateCount, unmeasuredCount } = counts;
  const hasDeviceFilter =
    extent.kind === 'nearby' || hasZoneFilter(filters) || filters.maxBuiltRatio !== undefined;
  return {
    minCount: hasDeviceFilter ? 0 : candidateCount - unmeasuredCount,
    maxCount: candidateCount,
  };
}

export function getExactCount(range: RowCountRange | null): number | null {
  return range && range.minCount === range.maxCount ? range.minCount : null;
}
