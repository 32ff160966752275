import { TILE_LAYERS } from '../../config/tileLayers';
import {
  OVERLAYS,
  type BaseMap,
  type CadastreLayer,
  type TileLayerId,
} from '../../domain/mapLayers';
import type { Settings } from '../../domain/settings';
import type { MapTileLayer } from '../../platform/mapView';
import type { ServiceContext } from '../serviceContext';

export function getTileDirectoryKey(layer: TileLayerId): string {
  return `tiles/${layer}`;
}

export function chooseCadastreLayer({ showParcelNumbers, showBuilt }: Settings): CadastreLayer {
  if (showParcelNumbers) return showBuilt ? 'cadastreFull' : 'cadastreNumbers';
  return showBuilt ? 'cadastreBuildings' : 'cadastreOutlines';
}

type LayerConditions = { baseMap: BaseMap; settings: Settings; zoom: number; isOnline: boolean };

/** Returns the base map, the overlays and the cadastre, bottom first. Overlays are not cached. */
export function listVisibleLayers(
  { sources, fileCache }: ServiceContext,
  { baseMap, settings, zoom, isOnline }: LayerConditions,
): MapTileLayer[] {
  const overlays = OVERLAYS.filter((overlay) => isOnline && settings.overlays[overlay]);
  const layers = [
    { id: baseMap, opacity: 1 },
    ...overlays.map((overlay) => ({ id: overlay, opacity: settings.overlayOpacity[overlay] })),
    { id: chooseCadastreLayer(settings), opacity: 1 },
  ];
  return layers
    .filter(({ id }) => id === baseMap || zoom >= TILE_LAYERS[id].minZoom)
    .map(({ id, opacity }) => ({
      id,
      opacity,
      protocol: TILE_LAYERS[id].protocol,
      maxNativeZoom: TILE_LAYERS[id].maxNativeZoom,
      urlTemplate: sources.tiles.getTileUrlTemplate(id),
      offlineDirectoryUri: isOnline ? null : fileCache.getUri(getTileDirectoryKey(id)),
    }));
}
