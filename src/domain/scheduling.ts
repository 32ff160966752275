import { throwIfCancelled } from './errors';

/**
 * React Native fires timers on display frames, so a yield waits for the next one. A slice just
 * under two frames at 60 Hz (33.3 ms) loses a tenth of the time; one just over would lose a third.
 */
const TIME_SLICE_MS = 30;

// The state is module-level because it describes the one event loop that all callers share.

/** Shared, so that consecutive short loops do not add up to one long block. Null between slices. */
let currentSliceEndMs: number | null = null;
/** Suspended loops resume one per turn, in order, so that their slices do not add up either. */
const resumeCallbacks: (() => void)[] = [];
let nextTurnTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces any pending timer, so that no loop depends on one that a fake clock has discarded. */
function scheduleNextTurn(): void {
  clearTimeout(nextTurnTimer);
  nextTurnTimer = setTimeout(startNextTurn, 0);
}

function startNextTurn(): void {
  nextTurnTimer = undefined;
  currentSliceEndMs = null;
  resumeCallbacks.shift()?.();
  if (resumeCallbacks.length > 0) scheduleNextTurn();
}

/** The first call in a turn starts that turn's slice. A clock set back does not extend it. */
function getSliceEndMs(): number {
  const latestEndMs = Date.now() + TIME_SLICE_MS;
  if (currentSliceEndMs === null || currentSliceEndMs > latestEndMs) {
    currentSliceEndMs = latestEndMs;
    scheduleNextTurn();
  }
  return currentSliceEndMs;
}

function waitForNextSlice(): Promise<void> {
  scheduleNextTurn();
  return new Promise((resolve) => resumeCallbacks.push(resolve));
}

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
  let sliceEndMs = getSliceEndMs();
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() < sliceEndMs) continue;
    await waitForNextSlice();
    throwIfCancelled(signal);
    sliceEndMs = getSliceEndMs();
  }
  return results;
}
