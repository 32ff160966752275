/** The public services, as they are named to the user. */
export const SOURCE_IDS = [
  'geocoder',
  'addresses',
  'municipalities',
  'cadastre',
  'tiles',
  'urbanPlan',
  'transactions',
  'risks',
  'diagnostics',
  'permits',
  'crops',
  'droneZones',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const SOURCE_ERROR_KINDS = [
  'offline',
  'timeout',
  'networkError',
  'httpError',
  'invalidResponse',
] as const;
export type SourceErrorKind = (typeof SOURCE_ERROR_KINDS)[number];

/** The one error that a request to a public service rejects with. */
export class SourceError extends Error {
  override readonly name = 'SourceError';
  readonly kind: SourceErrorKind;
  readonly source: SourceId;

  constructor(kind: SourceErrorKind, source: SourceId, cause?: unknown) {
    super(`Request to source "${source}" failed: ${kind}`, { cause });
    this.kind = kind;
    this.source = source;
  }
}

/** A query matches more records than its caller accepts. */
export class ResultLimitError extends Error {
  override readonly name = 'ResultLimitError';
  /** Null when the source does not report its total. */
  readonly matchCount: number | null;

  constructor(matchCount: number | null, maxCount: number) {
    super(`matchCount must be at most ${maxCount}, received ${matchCount ?? 'more'}`);
    this.matchCount = matchCount;
  }
}

/** A file or a record could not be written on the device. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(target: string, cause: unknown) {
    super(`Write to "${target}" failed`, { cause });
  }
}

/** A store would grow beyond what the device can read back. */
export class StoreLimitError extends Error {
  override readonly name = 'StoreLimitError';

  constructor(key: string, length: number, maxLength: number) {
    super(`The value of "${key}" must have at most ${maxLength} characters, received ${length}`);
  }
}

/** A record names a file that no longer exists. */
export class MissingFileError extends Error {
  override readonly name = 'MissingFileError';

  constructor(path: string) {
    super(`File "${path}" does not exist`);
  }
}

/** The print engine failed or timed out. */
export class PrintError extends Error {
  override readonly name = 'PrintError';

  constructor(cause: unknown) {
    super('The print engine produced no PDF', { cause });
  }
}

export class CancellationError extends Error {
  override readonly name = 'CancellationError';

  constructor() {
    super('The operation was cancelled through its signal');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}
