import { sumClassCounts, type EnergyClassCounts } from '../../domain/diagnostic';
import {
  findReversedRanges,
  normalizeFilters,
  type ProspectingFilters,
} from '../../domain/prospecting/filters';
import type { Dataset } from '../../domain/prospecting/query';
import { isExtentTooLarge, type SearchExtent } from '../../domain/prospecting/searchExtent';
import type { Query } from '../query';
import { getDiagnosticArea, getDiagnosticCountsQuery, isOverseasExtent } from './diagnosticCounts';
import { fetchParcelCountRange, getExactCount } from './parcelCounts';
import type { QueryContext } from './searchContext';

function isQueryValid(extent: SearchExtent, filters: ProspectingFilters): boolean {
  return !isExtentTooLarge(extent) && findReversedRanges(filters).length === 0;
}

/** Counts the diagnostics of each class under the other filters; null when it cannot be done. */
export function getEnergyClassCountsQuery(
  context: QueryContext,
  extent: SearchExtent,
  draftFilters: ProspectingFilters,
): Query<EnergyClassCounts | null> {
  const filters = normalizeFilters({ ...draftFilters, energyClasses: undefined });
  return {
    queryKey: ['energyClassCounts', extent, filters],
    async queryFn() {
      if (!isQueryValid(extent, filters)) return null;
      if (extent.kind !== 'municipality' && isOverseasExtent(extent)) return null;
      return context.queryClient.fetchQuery(
        getDiagnosticCountsQuery(context, getDiagnosticArea(extent), filters),
      );
    },
  };
}

/**
 * Counts the rows of a query without downloading them; null when no cheap request gives the exact
 * count, as for permits. The search that follows reuses the request.
 */
export function getRowCountQuery(
  context: QueryContext,
  dataset: Dataset,
  extent: SearchExtent,
  draftFilters: ProspectingFilters,
): Query<number | null> {
  const filters = normalizeFilters(draftFilters);
  return {
    queryKey: ['prospectingRowCount', dataset, extent, filters],
    async queryFn() {
      if (dataset === 'permits' || !isQueryValid(extent, filters)) return null;
      if (dataset === 'parcels') {
        return getExactCount(await fetchParcelCountRange(context, extent, filters));
      }
      const counts = await context.queryClient.fetchQuery(
        getEnergyClassCountsQuery(context, extent, filters),
      );
      return counts && sumClassCounts(counts, filters.energyClasses);
    },
  };
}
