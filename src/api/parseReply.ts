import { z } from 'zod';
import type { RecordList } from '../domain/collections';
import { SourceError, type SourceId } from '../domain/errors';
import { mapInTimeSlices } from '../domain/scheduling';

/** Providers write a missing text as an absent key, null or an empty string; all become null. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

export function parseJsonReply<Value>(
  source: SourceId,
  body: string,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(JSON.parse(body));
  } catch (error) {
    throw new SourceError('invalidResponse', source, error);
  }
}

/**
 * Parses each item, and counts those for which `parseItem` returns null. A reply in which every
 * item is malformed is an error, so that a schema change never reads as an empty result.
 */
export async function parseRecords<Item, Result>(
  source: SourceId,
  items: Item[],
  parseItem: (item: Item) => Result | null,
  signal?: AbortSignal,
): Promise<RecordList<Result>> {
  const results = await mapInTimeSlices(items, parseItem, signal);
  const records = results.filter((result) => result !== null);
  if (items.length > 0 && records.length === 0) {
    const cause = new Error(`None of the ${items.length} records of the reply is valid`);
    throw new SourceError('invalidResponse', source, cause);
  }
  return { records, skippedCount: items.length - records.length };
}
