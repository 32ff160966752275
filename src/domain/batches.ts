import { deduplicateByKey, type RecordList } from './collections';

export const EMPTY_RECORD_LIST: RecordList<never> = { records: [], skippedCount: 0 };

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

export function deduplicateRecords<Item extends { id: string }>(
  list: RecordList<Item>,
): RecordList<Item> {
  return { ...list, records: deduplicateByKey(list.records, ({ id }) => id) };
}

export function mergeRecordLists<Item>(lists: RecordList<Item>[]): RecordList<Item> {
  let records: Item[] = [];
  let skippedCount = 0;
  for (const list of lists) {
    records = records.concat(list.records);
    skippedCount += list.skippedCount;
  }
  return { records, skippedCount };
}
