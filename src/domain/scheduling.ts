import { throwIfCancelled } from './errors';

const TIME_SLICE_MS = 30;

/** Lets pending touches and frames run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `items.map(transform)`, but yields every 30 ms and stops once `signal` is aborted. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() < sliceEndMs) continue;
    await yieldToEventLoop();
    throwIfCancelled(signal);
    sliceEndMs = Date.now() + TIME_SLICE_MS;
  }
  return results;
}
