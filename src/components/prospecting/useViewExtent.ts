import { useStore } from 'zustand';
import type { SearchExtent } from '../../domain/prospecting/searchExtent';
import { useServices } from '../../hooks/useServices';

/** Returns the visible bounds of the home map, as a search extent. */
export function useViewExtent(): Extract<SearchExtent, { kind: 'view' }> {
  const bounds = useStore(useServices().stores.map, (state) => state.visibleBounds);
  return { kind: 'view', bounds };
}
