import { throwIfCancelled } from './errors';

/**
 * React Native fires timers on display frames, so a yield waits for the next one. A slice just
 * under two frames at 60 Hz (33.3 ms) loses a tenth of the time; one just over would lose a third.
 */
const TIME_SLICE_MS = 30;

/** Shared, so that consecutive short loops do not add up to one long block. */
let currentSliceEndMs: number | null = null;
let lastQueuedSlice = Promise.resolve();

/** The first call in a turn of the event loop starts that turn's slice. */
function getSliceEnd(): number {
  if (currentSliceEndMs === null) {
    currentSliceEndMs = Date.now() + TIME_SLICE_MS;
    setTimeout(endSlice, 0);
  }
  return currentSliceEndMs;
}

function endSlice(): void {
  currentSliceEndMs = null;
}

/** Lets pending touches and frames run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Concurrent loops resume one per turn, in order, so that their slices do not add up either. */
function waitForNextSlice(): Promise<void> {
  lastQueuedSlice = lastQueuedSlice.then(yieldToEventLoop).then(endSlice);
  return lastQueuedSlice;
}

/** Like `items.map(transform)`, but yields every 30 ms and stops once `signal` is aborted. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndMs = getSliceEnd();
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() < sliceEndMs) continue;
    await waitForNextSlice();
    throwIfCancelled(signal);
    sliceEndMs = getSliceEnd();
  }
  return results;
}
