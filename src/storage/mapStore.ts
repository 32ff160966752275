import { createStore, type StoreApi } from 'zustand/vanilla';
import { METROPOLITAN_FRANCE_BOUNDS } from '../domain/coverage';
import type { Bounds, LatLon } from '../domain/geo';
import type { BaseMap } from '../domain/mapLayers';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { getZoom, type ViewportSize } from '../domain/viewport';

/** The state of the home map, for this launch only. */
export type MapState = {
  /** Starts as the default base map of the settings. Documents are printed on it. */
  activeBaseMap: BaseMap;
  /** The base map whose tiles the provider fails to serve. */
  failedBaseMap: BaseMap | null;
  /** The last camera command. */
  targetBounds: Bounds;
  visibleBounds: Bounds;
  viewportSize: ViewportSize;
  userLocation: LatLon | null;
};

export function createMapStore(): StoreApi<MapState> {
  return createStore<MapState>(() => ({
    activeBaseMap: DEFAULT_SETTINGS.defaultBaseMap,
    failedBaseMap: null,
    targetBounds: METROPOLITAN_FRANCE_BOUNDS,
    visibleBounds: METROPOLITAN_FRANCE_BOUNDS,
    // A typical phone, until the first layout reports the real size.
    viewportSize: { width: 390, height: 844 },
    userLocation: null,
  }));
}

export function getMapZoom({ visibleBounds, viewportSize }: MapState): number {
  return getZoom(visibleBounds, viewportSize.width);
}
