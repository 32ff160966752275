import type { Bounds, LatLon, MultiPolygon } from './geo';
import { getMetersPerDegree } from './wgs84';

export function getGeometryBounds(geometry: MultiPolygon): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const part of geometry.coordinates) {
    for (const position of part[0] ?? []) {
      // Array destructuring allocates an iterator per position on an engine without a JIT.
      const lon = position[0];
      const lat = position[1];
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
  }
  return { west, south, east, north };
}

/** Returns the square that extends `radiusM` from `point` in each direction. */
export function getPointBounds(point: LatLon, radiusM = 0): Bounds {
  const { lat, lon } = point;
  return expandBounds({ west: lon, south: lat, east: lon, north: lat }, radiusM);
}

/** Returns the smallest bounds that contain every item of `boundsList`, which is not empty. */
export function mergeBounds(boundsList: Bounds[]): Bounds {
  const merged = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const bounds of boundsList) {
    if (bounds.west < merged.west) merged.west = bounds.west;
    if (bounds.south < merged.south) merged.south = bounds.south;
    if (bounds.east > merged.east) merged.east = bounds.east;
    if (bounds.north > merged.north) merged.north = bounds.north;
  }
  return merged;
}

/** Returns the smallest bounds that contain `points`, which is not empty. */
export function getPathBounds(points: LatLon[]): Bounds {
  return mergeBounds(
    points.map(({ lat, lon }) => ({ west: lon, south: lat, east: lon, north: lat })),
  );
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const metersPerDegree = getMetersPerDegree(getBoundsCenter(bounds).lat);
  const lonMargin = marginM / metersPerDegree.x;
  const latMargin = marginM / metersPerDegree.y;
  return {
    west: bounds.west - lonMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lonMargin,
    north: bounds.north + latMargin,
  };
}

export function getBoundsCenter(bounds: Bounds): LatLon {
  return { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
}

/** Returns the ground size of `bounds` at its central latitude. */
export function getBoundsSize(bounds: Bounds): { widthM: number; heightM: number } {
  const metersPerDegree = getMetersPerDegree(getBoundsCenter(bounds).lat);
  return {
    widthM: (bounds.east - bounds.west) * metersPerDegree.x,
    heightM: (bounds.north - bounds.south) * metersPerDegree.y,
  };
}

export function isPointInBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}
