import type { TileLayerId } from '../../src/domain/mapLayers';
import type { Fixture } from '../fixtures/fixture';
import type { MapFrame } from './canvas';

export function drawBlankImage({ widthPx, heightPx }: MapFrame): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}"/>`;
}

/** Returns an SVG document. Its `data-layer` attribute tells a test which layer it shows. */
export function drawLayer(_fixture: Fixture, layer: TileLayerId, frame: MapFrame): string {
  const fills: Partial<Record<TileLayerId, string>> = { satellite: '#66754c', plan: '#f1f2e6' };
  return `<svg xmlns="http://www.w3.org/2000/svg" data-layer="${layer}" width="${frame.widthPx}" height="${frame.heightPx}"><rect width="100%" height="100%" fill="${fills[layer] ?? 'none'}"/></svg>`;
}
