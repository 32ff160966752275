import PQueue from 'p-queue';
import { TILE_LAYERS } from '../../config/tileLayers';
import { getBoundsCenter } from '../../domain/bounds';
import { SourceError } from '../../domain/errors';
import type { BaseMap, TileLayerId } from '../../domain/mapLayers';
import { fillTileTemplate } from '../../domain/tileTemplate';
import { getTileAt, listTilesInBounds, type TileCoordinate } from '../../domain/webMercator';
import { getMapZoom, type MapState } from '../../storage/mapStore';
import type { ServiceContext } from '../serviceContext';
import { chooseCadastreLayer, getTileDirectoryKey } from './visibleLayers';

/** Central France: both base maps have this tile. */
const HEALTH_CHECK_TILE: TileCoordinate = { zoom: 6, x: 32, y: 22 };
const DOWNLOAD_CONCURRENCY = 4;

export type TileService = {
  /**
   * Stores the visible base map and cadastre tiles for offline use. The native map's own cache is
   * not used: it has no size limit, and on iOS it stores error pages as tiles.
   */
  cacheVisibleTiles(): Promise<void>;
  /**
   * Tests the provider, since the native map reports no tile error. A failing base map is
   * replaced by the other one if that one loads, and restored once it loads again.
   */
  checkBaseMap(): Promise<void>;
  selectBaseMap(baseMap: BaseMap): void;
  /** Returns the URL of the tile at the centre of the view. */
  getThumbnailUrl(baseMap: BaseMap): string;
};

function getTileZoom(layer: TileLayerId, mapState: MapState): number {
  return Math.min(Math.floor(getMapZoom(mapState)), TILE_LAYERS[layer].maxNativeZoom);
}

export function createTileService(context: ServiceContext): TileService {
  const { sources, stores, fileCache, platform } = context;
  const downloadQueue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });

  async function canLoadBaseMap(baseMap: BaseMap): Promise<boolean> {
    try {
      await sources.tiles.fetchTile(baseMap, HEALTH_CHECK_TILE, { bypassHttpCache: true });
      return true;
    } catch {
      return false;
    }
  }

  function getPreferredBaseMap(): BaseMap {
    const { activeBaseMap, failedBaseMap } = stores.map.getState();
    return failedBaseMap ?? activeBaseMap;
  }

  function selectBaseMap(baseMap: BaseMap): void {
    stores.map.setState({ activeBaseMap: baseMap, failedBaseMap: null });
  }

  async function checkBaseMap(): Promise<void> {
    const preferredBaseMap = getPreferredBaseMap();
    const otherBaseMap = preferredBaseMap === 'satellite' ? 'plan' : 'satellite';
    const isAvailable = await canLoadBaseMap(preferredBaseMap);
    const canFallBack = !isAvailable && (await canLoadBaseMap(otherBaseMap));
    if (!platform.network.isOnline() || getPreferredBaseMap() !== preferredBaseMap) return;
    stores.map.setState({
      activeBaseMap: canFallBack ? otherBaseMap : preferredBaseMap,
      failedBaseMap: isAvailable ? null : preferredBaseMap,
    });
  }

  async function cacheTile(layer: TileLayerId, tile: TileCoordinate): Promise<void> {
    const key = `${getTileDirectoryKey(layer)}/${tile.zoom}/${tile.x}/${tile.y}`;
    if (await fileCache.touchEntry(key)) return;
    const image = await sources.tiles.fetchTile(layer, tile);
    if (image) await fileCache.writeEntry(key, image.bytes);
  }

  /** Resolves to true when a request failed. Tiles of a view that the user has left are skipped. */
  async function cacheLayer(layer: TileLayerId): Promise<boolean> {
    const mapState = stores.map.getState();
    const zoom = getTileZoom(layer, mapState);
    if (zoom < TILE_LAYERS[layer].minZoom) return false;

    const downloads = listTilesInBounds(mapState.visibleBounds, zoom).map((tile) =>
      downloadQueue.add(async () => {
        const isViewCurrent = stores.map.getState().visibleBounds === mapState.visibleBounds;
        if (isViewCurrent) await cacheTile(layer, tile);
      }),
    );
    const results = await Promise.allSettled(downloads);
    return results.some(
      (result) => result.status === 'rejected' && result.reason instanceof SourceError,
    );
  }

  return {
    checkBaseMap,
    selectBaseMap,

    getThumbnailUrl(baseMap) {
      const mapState = stores.map.getState();
      const tile = getTileAt(
        getBoundsCenter(mapState.visibleBounds),
        getTileZoom(baseMap, mapState),
      );
      return fillTileTemplate(sources.tiles.getTileUrlTemplate(baseMap), tile);
    },

    async cacheVisibleTiles() {
      const [hasBaseMapFailed] = await Promise.all([
        cacheLayer(stores.map.getState().activeBaseMap),
        cacheLayer(chooseCadastreLayer(stores.settings.getState())),
      ]);
      if (hasBaseMapFailed) await checkBaseMap();
    },
  };
}
