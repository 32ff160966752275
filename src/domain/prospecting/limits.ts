export const MAX_COUNTS = {
  /** The rows of one list, after every filter. */
  rows: 5000,
  /** The records downloaded for the filters that run on the device. */
  candidates: 20_000,
  /** The buildings downloaded to compute footprints. */
  buildings: 60_000,
};
export type Limit = keyof typeof MAX_COUNTS;

export class LimitExceededError extends Error {
  override readonly name = 'LimitExceededError';
  readonly limit: Limit;
  /** Null when the exact count is unknown. */
  readonly matchCount: number | null;

  constructor(limit: Limit, matchCount: number | null) {
    super(
      `The count of ${limit} must be at most ${MAX_COUNTS[limit]}, received ${matchCount ?? 'more'}`,
    );
    this.limit = limit;
    this.matchCount = matchCount;
  }
}

export function assertWithinLimit(limit: Limit, matchCount: number): void {
  if (matchCount > MAX_COUNTS[limit]) throw new LimitExceededError(limit, matchCount);
}
