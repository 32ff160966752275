import { skipToken, useQuery } from '@tanstack/react-query';
import type { Query } from '../services/query';

const SKIPPED_QUERY = { queryKey: ['skipped'], queryFn: skipToken } as const;

/** Returns the data of `query`: null while it loads, after a failure, and when `query` is null. */
export function useOptionalQueryData<Data>(query: Query<Data> | null): Data | null {
  return useQuery<Data>(query ?? SKIPPED_QUERY).data ?? null;
}
