import { z } from 'zod';
import { ADDRESS_KINDS } from './address';
import { latLonSchema } from './geo';

const MAX_RECENT_SEARCH_COUNT = 20;

const commonFields = {
  id: z.string(),
  /** The address line, the coordinate pair or the 14-character parcel id. */
  query: z.string(),
  /** The municipality or department; empty for coordinates. */
  context: z.string(),
  point: latLonSchema,
  createdAt: z.iso.datetime(),
};

export const searchEntrySchema = z.discriminatedUnion('mode', [
  z.object({
    ...commonFields,
    mode: z.literal('address'),
    addressKind: z.enum(ADDRESS_KINDS),
  }),
  z.object({ ...commonFields, mode: z.enum(['coords', 'reference']) }),
]);
export type SearchEntry = z.infer<typeof searchEntrySchema>;
export type SearchMode = SearchEntry['mode'];

/** Puts `entry` first, removes its earlier occurrence and keeps the 20 most recent. */
export function addSearchEntry(entries: SearchEntry[], entry: SearchEntry): SearchEntry[] {
  const otherEntries = entries.filter(
    (other) => other.query !== entry.query || other.context !== entry.context,
  );
  return [entry, ...otherEntries].slice(0, MAX_RECENT_SEARCH_COUNT);
}
