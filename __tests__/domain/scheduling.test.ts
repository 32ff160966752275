import { CancellationError } from '../../src/domain/errors';
import { mapInTimeSlices, yieldToEventLoop } from '../../src/domain/scheduling';

let nowMs = 0;

beforeEach(async () => {
  await yieldToEventLoop();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

/** Each item advances the simulated clock by 10 ms. */
function runLoop(itemCount: number, signal?: AbortSignal): Promise<number[]> {
  return mapInTimeSlices(Array(itemCount).fill(10), (stepMs) => (nowMs += stepMs), signal);
}

/** Returns the longest simulated time between two turns of the event loop. */
async function findLongestBlock(runWorkload: () => Promise<unknown>): Promise<number> {
  let turnStartMs = nowMs;
  let longestBlockMs = 0;
  let isDone = false;
  void runWorkload().then(() => (isDone = true));
  while (!isDone) {
    await yieldToEventLoop();
    longestBlockMs = Math.max(longestBlockMs, nowMs - turnStartMs);
    turnStartMs = nowMs;
  }
  return longestBlockMs;
}

it('yields between consecutive loops that are each shorter than a slice', async () => {
  const blockMs = await findLongestBlock(async () => {
    for (let loopIndex = 0; loopIndex < 10; loopIndex++) await runLoop(2);
  });

  expect(blockMs).toBeLessThan(100);
});

it('does not run the slices of concurrent loops in one block', async () => {
  const blockMs = await findLongestBlock(() =>
    Promise.all([20, 20, 20, 20].map((count) => runLoop(count))),
  );

  expect(blockMs).toBeLessThan(100);
});

it('lets a short loop finish during a long one', async () => {
  const loops = [runLoop(100), runLoop(10)];

  const firstResults = await Promise.race(loops);
  await Promise.all(loops);

  expect(firstResults).toHaveLength(10);
});

it('rejects at the next slice once the signal is aborted', async () => {
  await expect(runLoop(10, AbortSignal.abort())).rejects.toBeInstanceOf(CancellationError);
});

it('resumes the loops that are queued behind a cancelled one', async () => {
  const results = await Promise.allSettled([runLoop(10, AbortSignal.abort()), runLoop(10)]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

describe('after a fake clock has discarded its timers', () => {
  async function startLoopAndDiscardTimers(itemCount: number): Promise<void> {
    jest.useFakeTimers({ doNotFake: ['Date'] });
    void runLoop(itemCount);
    // Includes a timer that the loop sets in a microtask.
    await Promise.resolve();
    jest.useRealTimers();
  }

  it('completes a later loop', async () => {
    await startLoopAndDiscardTimers(4);

    expect(await runLoop(10)).toHaveLength(10);
  });

  it('still yields once the date has moved back', async () => {
    await startLoopAndDiscardTimers(1);
    nowMs -= 60_000;

    expect(await findLongestBlock(() => runLoop(20))).toBeLessThan(100);
  });
});
