import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import polylabel from 'polylabel';
import { getBoundsCenter, getGeometryBounds } from './bounds';
import { toLatLon, type LatLon, type MultiPolygon, type PlanarPoint, type Ring } from './geo';
import { computePolygonArea } from './geodesy';
import { getMetersPerDegree } from './wgs84';

const LABEL_PRECISION_M = 1;

export function isPointInGeometry(point: LatLon, geometry: MultiPolygon): boolean {
  return booleanPointInPolygon([point.lon, point.lat], geometry);
}

/** Returns the geodesic area in m² of every part, holes excluded. */
export function computeGeometryArea(geometry: MultiPolygon): number {
  let areaM2 = 0;
  for (const [outerRing = [], ...holes] of geometry.coordinates) {
    areaM2 += computePolygonArea(outerRing.map(toLatLon));
    for (const hole of holes) areaM2 -= computePolygonArea(hole.map(toLatLon));
  }
  return areaM2;
}

type LabelPosition = { point: LatLon; clearanceM: number };

/** Returns the interior point farthest from the boundary, and that distance. */
export function findLabelPosition(geometry: MultiPolygon): LabelPosition {
  const origin = getBoundsCenter(getGeometryBounds(geometry));
  const scale = getMetersPerDegree(origin.lat);
  let best: LabelPosition = { point: origin, clearanceM: -Infinity };
  for (const part of geometry.coordinates) {
    const planarRings = part.map((ring) =>
      ring.map(([lon, lat]) => [(lon - origin.lon) * scale.x, (lat - origin.lat) * scale.y]),
    );
    const pole = polylabel(planarRings, LABEL_PRECISION_M);
    if (pole.distance <= best.clearanceM) continue;
    const [x = 0, y = 0] = pole;
    const point = { lat: origin.lat + y / scale.y, lon: origin.lon + x / scale.x };
    best = { point, clearanceM: pole.distance };
  }
  return best;
}

/** Returns the centre of mass of `ring`; null when it has no area. `origin` is any nearby point. */
function computeCentroid(ring: Ring, origin: LatLon): LatLon | null {
  let doubleArea = 0;
  const moment = { x: 0, y: 0 };
  let start: PlanarPoint | undefined;
  for (const position of ring) {
    const end = { x: position[0] - origin.lon, y: position[1] - origin.lat };
    if (start) {
      const crossProduct = start.x * end.y - end.x * start.y;
      doubleArea += crossProduct;
      moment.x += (start.x + end.x) * crossProduct;
      moment.y += (start.y + end.y) * crossProduct;
    }
    start = end;
  }
  if (doubleArea === 0) return null;
  return {
    lat: origin.lat + moment.y / (3 * doubleArea),
    lon: origin.lon + moment.x / (3 * doubleArea),
  };
}

/** Returns a point inside `geometry`, trying the cheapest candidates first. */
export function findInteriorPoint(
  geometry: MultiPolygon,
  bounds = getGeometryBounds(geometry),
): LatLon {
  const center = getBoundsCenter(bounds);
  if (isPointInGeometry(center, geometry)) return center;
  const centroid = computeCentroid(geometry.coordinates[0]?.[0] ?? [], center);
  if (centroid && isPointInGeometry(centroid, geometry)) return centroid;
  return findLabelPosition(geometry).point;
}

function computeOriginToSegmentDistance(start: PlanarPoint, end: PlanarPoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX * deltaX + deltaY * deltaY;
  const projection = lengthSquared > 0 ? -(start.x * deltaX + start.y * deltaY) / lengthSquared : 0;
  const ratio = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + ratio * deltaX, start.y + ratio * deltaY);
}

/** Returns the distance in metres from `point` to the nearest edge, on a local plane. */
export function computeBoundaryDistance(point: LatLon, geometry: MultiPolygon): number {
  const scale = getMetersPerDegree(point.lat);
  let distanceM = Infinity;
  for (const ring of geometry.coordinates.flat()) {
    let start: PlanarPoint | undefined;
    for (const position of ring) {
      const end = {
        x: (position[0] - point.lon) * scale.x,
        y: (position[1] - point.lat) * scale.y,
      };
      if (start) distanceM = Math.min(distanceM, computeOriginToSegmentDistance(start, end));
      start = end;
    }
  }
  return distanceM;
}
