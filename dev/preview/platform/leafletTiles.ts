import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { MAX_MAP_ZOOM } from '../../../src/config/tileLayers';
import { fillTileTemplate } from '../../../src/domain/tileTemplate';
import type { MapTileLayer } from '../../../src/platform/mapView';
import type { ReadFile } from './browserDevice';

type TileOrigin = Pick<MapTileLayer, 'urlTemplate' | 'maxNativeZoom' | 'offlineDirectoryUri'>;

/** Browsers detect raster formats from the content, but SVG needs its MIME type. */
function createImageUrl(bytes: Uint8Array<ArrayBuffer>): string {
  const isSvg = bytes[0] === '<'.charCodeAt(0);
  return URL.createObjectURL(new Blob([bytes], { type: isSvg ? 'image/svg+xml' : '' }));
}

export function createTileLayer(
  { urlTemplate, maxNativeZoom, offlineDirectoryUri }: TileOrigin,
  readFile: ReadFile,
): GridLayer {
  function getTileUrl({ x, y, z }: Coords): string {
    if (offlineDirectoryUri === null) return fillTileTemplate(urlTemplate, { x, y, zoom: z });
    return createImageUrl(readFile(`${offlineDirectoryUri}/${z}/${x}/${y}`) ?? new Uint8Array());
  }

  class TemplateLayer extends GridLayer {
    protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
      const image = new Image();
      const finishLoading = (error?: Error): void => {
        URL.revokeObjectURL(image.src);
        done(error, image);
      };
      image.alt = '';
      image.onload = () => finishLoading();
      image.onerror = () => finishLoading(new Error(`Tile "${image.src}" failed to load`));
      image.src = getTileUrl(coords);
      return image;
    }
  }

  return new TemplateLayer({ maxNativeZoom, maxZoom: MAX_MAP_ZOOM });
}
