import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

/** Fills the parcel and tile caches as the home map moves, and monitors the tile provider. */
export function useMapBackgroundTasks(): void {
  const { stores, selection, tiles, platform } = useServices();

  useEffect(() => {
    return stores.map.subscribe((state, previousState) => {
      const hasViewChanged =
        state.visibleBounds !== previousState.visibleBounds ||
        state.activeBaseMap !== previousState.activeBaseMap;
      if (!hasViewChanged) return;
      void selection.prefetchVisibleParcels();
      void tiles.cacheVisibleTiles();
    });
  }, [stores, selection, tiles]);

  useEffect(() => {
    void tiles.checkBaseMap();
    const unsubscribeFromNetwork = platform.network.subscribe(() => void tiles.checkBaseMap());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void tiles.checkBaseMap();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [tiles, platform]);
}
