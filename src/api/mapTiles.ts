import { TILE_LAYERS } from '../config/tileLayers';
import { SourceError } from '../domain/errors';
import type { Bounds } from '../domain/geo';
import type { BaseMap, MapImage, TileLayerId } from '../domain/mapLayers';
import { fillTileTemplate } from '../domain/tileTemplate';
import { projectBounds, type TileCoordinate } from '../domain/webMercator';
import type { ApiClients } from './apiClients';
import { encodeQuery } from './url';

type MapImageRequest = {
  baseMap: BaseMap;
  /** The image covers exactly these bounds, in Web Mercator. */
  bounds: Bounds;
  /** Integers, at most 5,010 each. */
  widthPx: number;
  heightPx: number;
};

type TileOptions = { bypassHttpCache?: boolean; signal?: AbortSignal };

export type MapTiles = {
  getTileUrlTemplate(layer: TileLayerId): string;
  /** Returns null outside the layer's coverage. */
  fetchTile(
    layer: TileLayerId,
    tile: TileCoordinate,
    options?: TileOptions,
  ): Promise<MapImage | null>;
  fetchMapImage(request: MapImageRequest, signal?: AbortSignal): Promise<MapImage>;
};

const IMAGE_SIGNATURES = [
  { mimeType: 'image/png', signature: [0x89, 0x50, 0x4e, 0x47] },
  { mimeType: 'image/jpeg', signature: [0xff, 0xd8, 0xff] },
];

/** A WMS can answer with an XML error under status 200, so the content decides. */
function parseImage(bytes: Uint8Array): MapImage {
  const format = IMAGE_SIGNATURES.find(({ signature }) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (format) return { mimeType: format.mimeType, bytes };
  throw new SourceError('invalidResponse', 'tiles', new Error('The reply is neither PNG nor JPEG'));
}

function getWmsParams(layer: TileLayerId): Record<string, string> {
  const { layerNames, format } = TILE_LAYERS[layer];
  return {
    SERVICE: 'WMS',
    VERSION: '1.3.0',
    REQUEST: 'GetMap',
    LAYERS: layerNames.join(','),
    STYLES: '',
    CRS: 'EPSG:3857',
    FORMAT: format,
  };
}

/** The placeholders are appended after encoding: the map substitutes them literally. */
function getTileRoute(layer: TileLayerId): { endpoint: 'wmts' | 'vectorWms'; template: string } {
  const { protocol, layerNames, format } = TILE_LAYERS[layer];
  if (protocol === 'wms') {
    const query = encodeQuery({ ...getWmsParams(layer), TRANSPARENT: 'true' });
    const template = `?${query}&BBOX={minX},{minY},{maxX},{maxY}&WIDTH={width}&HEIGHT={height}`;
    return { endpoint: 'vectorWms', template };
  }
  const query = encodeQuery({
    SERVICE: 'WMTS',
    VERSION: '1.0.0',
    REQUEST: 'GetTile',
    LAYER: layerNames.join(','),
    STYLE: 'normal',
    FORMAT: format,
    TILEMATRIXSET: 'PM',
  });
  return { endpoint: 'wmts', template: `?${query}&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}` };
}

export function createMapTiles({ http, baseUrls }: ApiClients): MapTiles {
  return {
    getTileUrlTemplate(layer) {
      const { endpoint, template } = getTileRoute(layer);
      return `${baseUrls[endpoint]}${template}`;
    },

    async fetchTile(layer, tile, { bypassHttpCache, signal } = {}) {
      const { endpoint, template } = getTileRoute(layer);
      const { status, body } = await http.fetchBytes({
        source: 'tiles',
        endpoint,
        path: fillTileTemplate(template, tile),
        headers: bypassHttpCache ? { 'Cache-Control': 'no-cache' } : undefined,
        acceptedStatuses: [404],
        signal,
      });
      return status === 404 ? null : parseImage(body);
    },

    async fetchMapImage({ baseMap, bounds, widthPx, heightPx }, signal) {
      const { minX, minY, maxX, maxY } = projectBounds(bounds);
      const { body } = await http.fetchBytes({
        source: 'tiles',
        endpoint: 'rasterWms',
        params: {
          ...getWmsParams(baseMap),
          BBOX: [minX, minY, maxX, maxY].map((value) => value.toFixed(3)).join(','),
          WIDTH: String(widthPx),
          HEIGHT: String(heightPx),
        },
        // The raster WMS intermittently answers 400 LayerNotDefined for a valid layer.
        retriedStatuses: [400],
        signal,
      });
      return parseImage(body);
    },
  };
}
