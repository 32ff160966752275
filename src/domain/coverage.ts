import { isPointInBounds } from './bounds';
import type { Bounds, LatLon } from './geo';

export const METROPOLITAN_FRANCE_BOUNDS: Bounds = {
  west: -5.3,
  south: 41.2,
  east: 9.7,
  north: 51.2,
};

const TERRITORY_BOUNDS: Record<string, Bounds> = {
  metropolitanFrance: METROPOLITAN_FRANCE_BOUNDS,
  guadeloupe: { west: -61.9, south: 15.8, east: -60.9, north: 16.6 },
  martinique: { west: -61.3, south: 14.3, east: -60.7, north: 15 },
  saintMartinAndSaintBarthelemy: { west: -63.2, south: 17.8, east: -62.7, north: 18.2 },
  guiana: { west: -54.7, south: 2, east: -51.5, north: 5.9 },
  reunion: { west: 55.1, south: -21.5, east: 55.9, north: -20.8 },
  mayotte: { west: 44.9, south: -13.1, east: 45.4, north: -12.5 },
};

/** False means outside the cadastre for certain. True also includes some sea and border areas. */
export function isNearFrance(point: LatLon): boolean {
  return Object.values(TERRITORY_BOUNDS).some((bounds) => isPointInBounds(point, bounds));
}

/** Returns `point` with its axes exchanged, when that corrects a pair typed longitude first. */
export function findSwappedPoint({ lat, lon }: LatLon): LatLon | null {
  const swappedPoint = { lat: lon, lon: lat };
  return isNearFrance(swappedPoint) ? swappedPoint : null;
}
