import { toRadians, type Bounds, type LatLon, type PlanarPoint } from './geo';
import { SEMI_MAJOR_AXIS_M } from './wgs84';

export const TILE_SIZE_PX = 256;
export const WORLD_WIDTH_M = 2 * Math.PI * SEMI_MAJOR_AXIS_M;
const MAX_LATITUDE = 85.051128;

/** A tile of the standard XYZ grid. */
export type TileCoordinate = { zoom: number; x: number; y: number };

/** Returns EPSG:3857 coordinates. Their metres are not ground metres. */
export function projectToMercator({ lat, lon }: LatLon): PlanarPoint {
  const clampedLat = Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
  return {
    x: SEMI_MAJOR_AXIS_M * toRadians(lon),
    y: SEMI_MAJOR_AXIS_M * Math.asinh(Math.tan(toRadians(clampedLat))),
  };
}

function unprojectFromMercator({ x, y }: PlanarPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh(y / SEMI_MAJOR_AXIS_M)) / toRadians(1),
    lon: x / SEMI_MAJOR_AXIS_M / toRadians(1),
  };
}

/** A rectangle in EPSG:3857. */
export type MercatorExtent = { minX: number; minY: number; maxX: number; maxY: number };

export function projectBounds(bounds: Bounds): MercatorExtent {
  const southWest = projectToMercator({ lat: bounds.south, lon: bounds.west });
  const northEast = projectToMercator({ lat: bounds.north, lon: bounds.east });
  return { minX: southWest.x, minY: southWest.y, maxX: northEast.x, maxY: northEast.y };
}

export function unprojectExtent({ minX, minY, maxX, maxY }: MercatorExtent): Bounds {
  const southWest = unprojectFromMercator({ x: minX, y: minY });
  const northEast = unprojectFromMercator({ x: maxX, y: maxY });
  return { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
}

export function getTileAt(point: LatLon, zoom: number): TileCoordinate {
  const { x, y } = projectToMercator(point);
  const tileCount = 2 ** zoom;
  const toTileIndex = (ratio: number): number =>
    Math.min(tileCount - 1, Math.max(0, Math.floor(ratio * tileCount)));
  return { zoom, x: toTileIndex(0.5 + x / WORLD_WIDTH_M), y: toTileIndex(0.5 - y / WORLD_WIDTH_M) };
}

export function getTileBounds({ zoom, x, y }: TileCoordinate): Bounds {
  const tileWidthM = WORLD_WIDTH_M / 2 ** zoom;
  const minX = x * tileWidthM - WORLD_WIDTH_M / 2;
  const maxY = WORLD_WIDTH_M / 2 - y * tileWidthM;
  return unprojectExtent({ minX, minY: maxY - tileWidthM, maxX: minX + tileWidthM, maxY });
}

export function listTilesInBounds(bounds: Bounds, zoom: number): TileCoordinate[] {
  const first = getTileAt({ lat: bounds.north, lon: bounds.west }, zoom);
  const last = getTileAt({ lat: bounds.south, lon: bounds.east }, zoom);
  const tiles: TileCoordinate[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tiles.push({ zoom, x, y });
  }
  return tiles;
}
