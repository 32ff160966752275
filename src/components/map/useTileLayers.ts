import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { MapTileLayer } from '../../platform/mapView';
import { listVisibleLayers } from '../../services/tiles/visibleLayers';

/** Returns the tile layers of a map at `zoom`, following the settings and the network state. */
export function useTileLayers(zoom: number): MapTileLayer[] {
  const services = useServices();
  const baseMap = useStore(services.stores.map, (state) => state.activeBaseMap);
  const settings = useStore(services.stores.settings);
  const isOnline = useIsOnline();
  return useMemo(
    () => listVisibleLayers(services, { baseMap, settings, zoom, isOnline }),
    [services, baseMap, settings, zoom, isOnline],
  );
}
