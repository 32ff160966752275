import { isToday } from 'date-fns/isToday';
import { createStore } from 'zustand/vanilla';
import { toFailure, type Failure } from '../../domain/failure';
import { getResultKey, type Dataset, type ProspectingQuery } from '../../domain/prospecting/query';
import type { ProspectingResult, SearchProgress } from '../../domain/prospecting/result';
import type { ReadableStore } from '../../storage/persistedStore';
import type { ServiceContext } from '../serviceContext';
import { runProspectingQuery } from './runProspectingQuery';

export type SearchState =
  | { status: 'idle' }
  | ({ status: 'loading' } & SearchProgress)
  | { status: 'cancelled' }
  | { status: 'failed'; failure: Failure }
  | ProspectingResult;

/** `resultKey` identifies the query that `state` belongs to. */
type CurrentSearch = { resultKey: string | null; state: SearchState };

type CachedResult = { resultKey: string; result: ProspectingResult; completedAt: Date };

export type ProspectingService = {
  /** Read it through `getSearchState`. */
  store: ReadableStore<CurrentSearch>;
  /**
   * Makes `query` the current search, and cancels any other. Each dataset's last result is reused
   * for the day; a failed or cancelled query runs again. Never rejects.
   */
  runSearch(query: ProspectingQuery): Promise<void>;
  cancelSearch(): void;
};

const IDLE_STATE: SearchState = { status: 'idle' };

/** Returns `idle` until `query` is the current search, so that another query's rows never show. */
export function getSearchState(
  { resultKey, state }: CurrentSearch,
  query: ProspectingQuery | null,
): SearchState {
  return query && getResultKey(query) === resultKey ? state : IDLE_STATE;
}

export function createProspectingService(context: ServiceContext): ProspectingService {
  const store = createStore<CurrentSearch>(() => ({ resultKey: null, state: IDLE_STATE }));
  const cachedResults = new Map<Dataset, CachedResult>();
  let controller = new AbortController();
  let completion = Promise.resolve();

  async function executeQuery(query: ProspectingQuery, resultKey: string): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;
    function setState(state: SearchState): void {
      if (!signal.aborted) store.setState({ resultKey, state });
    }
    try {
      const result = await runProspectingQuery(context, query, {
        signal,
        onProgress: (progress) => setState({ status: 'loading', ...progress }),
      });
      if (!signal.aborted) {
        cachedResults.set(query.dataset, { resultKey, result, completedAt: new Date() });
      }
      setState(result);
    } catch (error) {
      setState({ status: 'failed', failure: toFailure(error) });
    }
  }

  return {
    store,

    async runSearch(query) {
      if (getSearchState(store.getState(), query).status === 'loading') return completion;
      controller.abort();
      const resultKey = getResultKey(query);
      const cached = cachedResults.get(query.dataset);
      if (cached?.resultKey === resultKey && isToday(cached.completedAt)) {
        store.setState({ resultKey, state: cached.result });
        return;
      }
      completion = executeQuery(query, resultKey);
      return completion;
    },

    cancelSearch() {
      if (store.getState().state.status !== 'loading') return;
      controller.abort();
      store.setState({ state: { status: 'cancelled' } });
    },
  };
}
