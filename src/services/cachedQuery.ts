import type { Query } from './query';
import type { ServiceContext } from './serviceContext';

/** The cadastre is published quarterly. */
const DEFAULT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Increment when the type of a cached value changes; older files are then evicted unread. */
const CACHE_VERSION = 1;

type CacheEntry<Data> = { fetchedAtMs: number; data: Data };

/**
 * Returns a query backed by the file cache, so that it also works offline. A stale entry is
 * returned at once and refreshed in the background.
 */
export function createCachedQuery<Data>(
  { fileCache, queryClient }: ServiceContext,
  queryKey: (string | number)[],
  fetchData: () => Promise<Data>,
  { maxAgeMs } = { maxAgeMs: DEFAULT_MAX_AGE_MS },
): Query<Data> {
  const cacheKey = `data-v${CACHE_VERSION}/${queryKey.join('-')}.json`;

  async function readEntry(): Promise<CacheEntry<Data> | null> {
    try {
      const text = await fileCache.readText(cacheKey);
      return text === null ? null : (JSON.parse(text) as CacheEntry<Data>);
    } catch {
      // An unreadable entry is a cache miss; the next fetch replaces it.
      return null;
    }
  }

  async function fetchAndCacheData(): Promise<Data> {
    const entry: CacheEntry<Data> = { data: await fetchData(), fetchedAtMs: Date.now() };
    // A full disk must not fail the query.
    void Promise.allSettled([fileCache.writeEntry(cacheKey, JSON.stringify(entry))]);
    return entry.data;
  }

  async function refreshEntry(): Promise<void> {
    queryClient.setQueryData(queryKey, await fetchAndCacheData());
  }

  return {
    queryKey,
    async queryFn() {
      const entry = await readEntry();
      if (!entry) return fetchAndCacheData();
      // When the refresh fails, the stale entry stays in use.
      if (Date.now() - entry.fetchedAtMs >= maxAgeMs) void Promise.allSettled([refreshEntry()]);
      return entry.data;
    },
  };
}
