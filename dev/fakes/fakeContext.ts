import type { ListOptions } from '../../src/api/wfsClient';
import type { RecordList } from '../../src/domain/collections';
import {
  ResultLimitError,
  SourceError,
  throwIfCancelled,
  type SourceId,
} from '../../src/domain/errors';
import type { BaseMap } from '../../src/domain/mapLayers';
import type { Fixture } from '../fixtures/fixture';

const DEFAULT_MAX_COUNT = 5000;

export type FakeBehavior = 'records' | 'empty' | 'timeout' | 'refusal';

/** The argument of every fake source factory. Fakes read it on each call, so it can be changed. */
export type FakeContext = {
  fixture: Fixture;
  /** An unlisted source returns records. */
  behaviors: Partial<Record<SourceId, FakeBehavior>>;
  /** Base maps whose tiles and print images are refused, whatever `behaviors.tiles` is. */
  failingBaseMaps: BaseMap[];
  latencyMs: number;
  isOnline: () => boolean;
  /** The loopback server of the preview, which serves tiles and planning PDFs. */
  serverUrl: string;
  /** The source of every call made while online, in order. */
  requestLog: SourceId[];
};

export const EMPTY_LIST: RecordList<never> = { records: [], skippedCount: 0 };

/** Answers one call of a fake according to the behaviour set for `source`. */
export async function simulateRequest<Value>(
  context: FakeContext,
  source: SourceId,
  replies: { getRecords: () => Value; empty: NoInfer<Value> },
  signal?: AbortSignal,
): Promise<Value> {
  if (!context.isOnline()) throw new SourceError('offline', source);
  context.requestLog.push(source);
  const { latencyMs } = context;
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
  throwIfCancelled(signal);

  const behavior = context.behaviors[source];
  if (behavior === 'timeout') throw new SourceError('timeout', source);
  if (behavior === 'refusal') throw new SourceError('httpError', source);
  return behavior === 'empty' ? replies.empty : replies.getRecords();
}

/** Answers a call that returns a `RecordList`. Applies `maxCount` as the WFS client does. */
export function simulateListRequest<Item>(
  context: FakeContext,
  source: SourceId,
  findRecords: () => Item[],
  { maxCount = DEFAULT_MAX_COUNT, signal }: ListOptions = {},
): Promise<RecordList<Item>> {
  function getRecords(): RecordList<Item> {
    const records = findRecords();
    if (records.length > maxCount) throw new ResultLimitError(records.length, maxCount);
    return { records, skippedCount: 0 };
  }
  return simulateRequest(context, source, { getRecords, empty: EMPTY_LIST }, signal);
}
