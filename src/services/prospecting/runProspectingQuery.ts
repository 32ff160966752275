import { ResultLimitError, throwIfCancelled } from '../../domain/errors';
import { findReversedRanges, normalizeFilters } from '../../domain/prospecting/filters';
import { LimitExceededError } from '../../domain/prospecting/limits';
import type { ProspectingQuery } from '../../domain/prospecting/query';
import {
  computeSearchProgress,
  type ProspectingResult,
  type SearchProgress,
} from '../../domain/prospecting/result';
import { isExtentTooLarge } from '../../domain/prospecting/searchExtent';
import type { QueryContext, SearchContext } from './searchContext';
import { searchDiagnostics } from './searchDiagnostics';
import { searchParcels } from './searchParcels';
import { searchPermits } from './searchPermits';

const PIPELINES = {
  parcels: searchParcels,
  diagnostics: searchDiagnostics,
  permits: searchPermits,
};

type RunOptions = { signal?: AbortSignal; onProgress?: (progress: SearchProgress) => void };

/**
 * Runs `query` against the sources, and never returns a partial list. Rejects with a `SourceError`,
 * with a `CancellationError` once `signal` is aborted, or with a `RangeError` for a reversed range.
 */
export async function runProspectingQuery(
  { sources, queryClient }: QueryContext,
  { dataset, extent, filters }: ProspectingQuery,
  { signal, onProgress }: RunOptions = {},
): Promise<ProspectingResult> {
  if (isExtentTooLarge(extent)) return { status: 'extentTooLarge' };
  const [reversedRange] = findReversedRanges(filters);
  if (reversedRange) {
    throw new RangeError(
      `The ${reversedRange} range of filters is reversed: ${JSON.stringify(filters)}`,
    );
  }

  const context: SearchContext = {
    sources,
    queryClient,
    signal,
    reportStep(step, stepProgress) {
      throwIfCancelled(signal);
      onProgress?.(computeSearchProgress(dataset, step, stepProgress));
    },
  };
  try {
    return await PIPELINES[dataset](context, extent, normalizeFilters(filters));
  } catch (error) {
    if (error instanceof LimitExceededError) {
      return { status: 'overLimit', limit: error.limit, matchCount: error.matchCount };
    }
    // A download that could not be counted beforehand.
    if (error instanceof ResultLimitError) {
      return { status: 'overLimit', limit: 'candidates', matchCount: null };
    }
    throw error;
  }
}
