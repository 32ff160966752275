import { QueryClient } from '@tanstack/react-query';

export const QUERY_LIFETIME_MS = 30 * 60 * 1000;

/**
 * A remote query, defined once: hooks pass it to `useQuery`, services to `fetchQuery`.
 * A `queryFn` that reads `signal` is cancelled when its last hook unmounts, which also rejects a
 * pending `fetchQuery`. A query shared with a service therefore ignores `signal`.
 */
export type Query<Data> = {
  queryKey: readonly unknown[];
  queryFn: (options: { signal: AbortSignal }) => Promise<Data>;
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The HTTP client retries, and reports the offline state as an error.
        retry: false,
        networkMode: 'always',
        staleTime: QUERY_LIFETIME_MS,
        // Comparing large geometries costs more than rendering again.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
