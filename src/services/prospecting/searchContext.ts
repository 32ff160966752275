import type { SearchStep } from '../../domain/prospecting/result';
import type { ServiceContext } from '../serviceContext';

export type QueryContext = Pick<ServiceContext, 'sources' | 'queryClient'>;

/** The dependencies of one run of a pipeline. */
export type SearchContext = QueryContext & {
  signal: AbortSignal | undefined;
  /** `stepProgress` goes from 0 to 1. Throws a `CancellationError` once `signal` is aborted. */
  reportStep(step: SearchStep, stepProgress?: number): void;
};
