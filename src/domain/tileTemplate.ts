import { getTileBounds, projectBounds, TILE_SIZE_PX, type TileCoordinate } from './webMercator';

/** Substitutes the placeholders of either `TileProtocol`. */
export function fillTileTemplate(template: string, tile: TileCoordinate): string {
  const { minX, minY, maxX, maxY } = projectBounds(getTileBounds(tile));
  const values: Record<string, number | string> = {
    z: tile.zoom,
    x: tile.x,
    y: tile.y,
    minX: minX.toFixed(3),
    minY: minY.toFixed(3),
    maxX: maxX.toFixed(3),
    maxY: maxY.toFixed(3),
    width: TILE_SIZE_PX,
    height: TILE_SIZE_PX,
  };
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}
