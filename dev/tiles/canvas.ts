import type { Bounds } from '../../src/domain/geo';
import { getTileBounds, TILE_SIZE_PX, type TileCoordinate } from '../../src/domain/webMercator';

export type MapFrame = { bounds: Bounds; widthPx: number; heightPx: number };

export function getTileFrame(tile: TileCoordinate): MapFrame {
  return { bounds: getTileBounds(tile), widthPx: TILE_SIZE_PX, heightPx: TILE_SIZE_PX };
}
