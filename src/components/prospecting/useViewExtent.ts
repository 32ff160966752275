import { useStore } from 'zustand';
import type { SearchExtent } from '../../domain/prospecting/searchExtent';
import { useServices } from '../../hooks/useServices';

/** Returns what the home map shows, as a search extent. */
export function useViewExtent(): Extract<SearchExtent, { kind: 'view' }> {
  const bounds = useStore(useServices().stores.map, (state) => state.visibleBounds);
  return { kind: 'view', bounds };
}
