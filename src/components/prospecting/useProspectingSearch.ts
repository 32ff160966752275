import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getResultKey, type ProspectingQuery } from '../../domain/prospecting/query';
import { sortRows } from '../../domain/prospecting/rowList';
import type { ProspectingRow } from '../../domain/prospecting/rows';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { getSearchState, type SearchState } from '../../services/prospecting/prospectingService';

/** `rows` are sorted, and empty unless `state` is ready. */
type ProspectingSearch = { state: SearchState; rows: ProspectingRow[] };

/** Runs `query` whenever its rows can differ, and again when the network returns after a failure. */
export function useProspectingSearch(query: ProspectingQuery | null): ProspectingSearch {
  const { prospecting } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const state = useStore(prospecting.store, (search) => getSearchState(search, query));
  const resultKey = query && getResultKey(query);
  const sort = query?.sort;

  const runSearch = useEffectEvent(() => {
    if (query) void prospecting.runSearch(query);
  });
  const retryFailedSearch = useEffectEvent(() => {
    if (query && state.status === 'failed') void prospecting.runSearch(query);
  });

  // A layout effect shows a cached result without one frame of skeletons.
  useLayoutEffect(() => {
    if (isFocused) runSearch();
  }, [resultKey, isFocused]);

  useEffect(() => {
    if (isOnline) retryFailedSearch();
  }, [isOnline]);

  const resultRows = state.status === 'ready' ? state.rows : null;
  const rows = useMemo(
    () => (resultRows && sort ? sortRows(resultRows, sort) : []),
    [resultRows, sort],
  );
  return { state, rows };
}
