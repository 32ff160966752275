import { assertWithinLimit, type Limit } from './limits';
import type { Dataset } from './query';
import type { ProspectingRow } from './rows';

export type SearchStep =
  | 'counting'
  | 'parcels'
  | 'zones'
  | 'buildings'
  | 'footprints'
  | 'addresses'
  | 'diagnostics'
  | 'permits'
  | 'citedParcels'
  | 'geocoding';

const STEPS: Record<Dataset, SearchStep[]> = {
  parcels: ['counting', 'parcels', 'zones', 'buildings', 'footprints', 'addresses'],
  diagnostics: ['counting', 'diagnostics', 'geocoding'],
  permits: ['permits', 'geocoding', 'citedParcels', 'addresses'],
};

/** `progress` covers the whole search, from 0 to 1. */
export type SearchProgress = { step: SearchStep; progress: number };

/** The records that a list leaves out, by cause. */
type OmittedCounts = {
  /** Malformed records in the replies. */
  skipped: number;
  /** Diagnostics replaced by a newer one. */
  superseded: number;
  /** Records of the same municipalities that have no position, so may or may not be in the extent. */
  unlocated: number;
};

export type ReadyResult = {
  status: 'ready';
  /** Unsorted: see `sortRows`. */
  rows: ProspectingRow[];
  omittedCounts: OmittedCounts;
  /** True when some parcels' own addresses can be listed as nearby ones. */
  lacksAddressLinks?: boolean;
  /** An ISO timestamp. */
  retrievedAt: string;
};

/** `matchCount` counts what `limit` names; null when it is not known exactly. */
export type OverLimitResult = { status: 'overLimit'; limit: Limit; matchCount: number | null };

export type ProspectingResult =
  | ReadyResult
  | OverLimitResult
  | { status: 'extentTooLarge' }
  // A carte communale has sectors, and no U, AU, A or N zone.
  | { status: 'noZoning'; reason: 'unpublished' | 'carteCommunale' };

/** Throws a `LimitExceededError` rather than truncate `rows`. */
export function buildReadyResult(
  rows: ProspectingRow[],
  omittedCounts: Partial<OmittedCounts> = {},
): ReadyResult {
  assertWithinLimit('rows', rows.length);
  return {
    status: 'ready',
    rows,
    omittedCounts: { skipped: 0, superseded: 0, unlocated: 0, ...omittedCounts },
    retrievedAt: new Date().toISOString(),
  };
}

export function computeSearchProgress(
  dataset: Dataset,
  step: SearchStep,
  stepProgress = 0,
): SearchProgress {
  const steps = STEPS[dataset];
  return { step, progress: (steps.indexOf(step) + stepProgress) / steps.length };
}
