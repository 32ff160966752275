/**
 * The municipality search needs a connection, so this list is the offline route to downloaded
 * plans. It is kept in the file cache, and is cleared with them.
 */
import { z } from 'zod';
import { deduplicateByKey } from '../../domain/collections';
import { municipalitySchema, type Municipality } from '../../domain/municipality';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

const CACHE_KEY = 'planning/recent-municipalities.json';
const MAX_RECENT_COUNT = 8;

export function getRecentMunicipalitiesQuery({ fileCache }: ServiceContext): Query<Municipality[]> {
  return {
    queryKey: ['recentPlanningMunicipalities'],
    async queryFn() {
      try {
        const text = await fileCache.readText(CACHE_KEY);
        return z.array(municipalitySchema).parse(JSON.parse(text ?? '[]'));
      } catch {
        // An unreadable list is replaced by the next write.
        return [];
      }
    },
  };
}

/** Never rejects: a failed write only shortens the list of the next launch. */
export async function addRecentMunicipality(
  context: ServiceContext,
  municipality: Municipality,
): Promise<void> {
  const { queryClient, fileCache } = context;
  const query = getRecentMunicipalitiesQuery(context);
  const candidates = [municipality, ...(await queryClient.fetchQuery(query))];
  const municipalities = deduplicateByKey(candidates, ({ inseeCode }) => inseeCode).slice(
    0,
    MAX_RECENT_COUNT,
  );
  queryClient.setQueryData(query.queryKey, municipalities);
  await Promise.allSettled([fileCache.writeEntry(CACHE_KEY, JSON.stringify(municipalities))]);
}
