import { skipToken, useQuery } from '@tanstack/react-query';
import type { EnergyClassCounts } from '../../../domain/diagnostic';
import type { ProspectingCriteria } from '../../../domain/prospecting/criteria';
import type { ProspectingFilters } from '../../../domain/prospecting/filters';
import { useServices } from '../../../hooks/useServices';
import {
  getEnergyClassCountsQuery,
  getRowCountQuery,
} from '../../../services/prospecting/countQueries';
import type { Query } from '../../../services/query';

/** A count is null while it loads, after a failure, and when no request gives it exactly. */
type FilterCounts = { rowCount: number | null; classCounts: EnergyClassCounts | null };

function useOptionalData<Data>(query: Query<Data> | null): Data | null {
  const { data } = useQuery({
    queryKey: query?.queryKey ?? ['skippedCount'],
    queryFn: query?.queryFn ?? skipToken,
  });
  return data ?? null;
}

/** Makes no request without an extent or without `filters`. */
export function useFilterCounts(
  { dataset, extent }: ProspectingCriteria,
  filters: ProspectingFilters | null,
): FilterCounts {
  const services = useServices();
  const isCountable = extent !== null && filters !== null;
  const rowCount = useOptionalData(
    isCountable ? getRowCountQuery(services, dataset, extent, filters) : null,
  );
  const classCounts = useOptionalData(
    isCountable && dataset === 'diagnostics'
      ? getEnergyClassCountsQuery(services, extent, filters)
      : null,
  );
  return { rowCount, classCounts };
}
