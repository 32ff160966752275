import type { EnergyClassCounts } from '../../../domain/diagnostic';
import type { ProspectingCriteria } from '../../../domain/prospecting/criteria';
import type { ProspectingFilters } from '../../../domain/prospecting/filters';
import { useOptionalQueryData } from '../../../hooks/useOptionalQueryData';
import { useServices } from '../../../hooks/useServices';
import {
  getEnergyClassCountsQuery,
  getRowCountQuery,
} from '../../../services/prospecting/countQueries';

/** A count is null while it loads, after a failure, and when no request gives it exactly. */
type FilterCounts = { rowCount: number | null; classCounts: EnergyClassCounts | null };

/** Makes no request without an extent or without `filters`. */
export function useFilterCounts(
  { dataset, extent }: ProspectingCriteria,
  filters: ProspectingFilters | null,
): FilterCounts {
  const services = useServices();
  const isCountable = extent !== null && filters !== null;
  const rowCount = useOptionalQueryData(
    isCountable ? getRowCountQuery(services, dataset, extent, filters) : null,
  );
  const classCounts = useOptionalQueryData(
    isCountable && dataset === 'diagnostics'
      ? getEnergyClassCountsQuery(services, extent, filters)
      : null,
  );
  return { rowCount, classCounts };
}
