import { computeCoveredArea } from './clipping';
import type { MultiPolygon } from './geo';
import { computeIntersectionArea } from './intersectionArea';

/** Smaller overlaps are drawing errors along a boundary shared with a neighbour's building. */
const MIN_FOOTPRINT_M2 = 5;
/** Rounded coordinates make outlines that share a wall overlap by up to this area. */
const ROUNDING_AREA_M2 = 0.05;
/** Past this many vertices in all, comparing every pair of edges is slower than clipping. */
const MAX_PAIRWISE_VERTEX_COUNT = 400;

export type Building = { kind: 'permanent' | 'light'; geometry: MultiPolygon };

function countOuterVertices({ coordinates }: MultiPolygon): number {
  let vertexCount = 0;
  for (const part of coordinates) vertexCount += part[0]?.length ?? 0;
  return vertexCount;
}

/** Returns null when the geometries are too large, or when the sum would count an overlap twice. */
function sumIntersections(parcelGeometry: MultiPolygon, geometries: MultiPolygon[]): number | null {
  let vertexCount = countOuterVertices(parcelGeometry);
  for (const geometry of geometries) vertexCount += countOuterVertices(geometry);
  if (vertexCount > MAX_PAIRWISE_VERTEX_COUNT) return null;

  const summedGeometries: MultiPolygon[] = [];
  let sumM2 = 0;
  for (const geometry of geometries) {
    const areaM2 = computeIntersectionArea(geometry, parcelGeometry);
    if (areaM2 <= ROUNDING_AREA_M2) continue;
    for (const other of summedGeometries) {
      if (computeIntersectionArea(geometry, other) > ROUNDING_AREA_M2) return null;
    }
    summedGeometries.push(geometry);
    sumM2 += areaM2;
  }
  return sumM2;
}

/**
 * Returns the area in m² of `parcelGeometry` under `buildings`. The cadastre merges adjoining
 * buildings across parcels, so they are clipped rather than assigned to one parcel.
 */
export function computeBuiltFootprint(parcelGeometry: MultiPolygon, buildings: Building[]): number {
  if (buildings.length === 0) return 0;
  const geometries = buildings.map((building) => building.geometry);
  const footprintM2 =
    sumIntersections(parcelGeometry, geometries) ?? computeCoveredArea(parcelGeometry, geometries);
  return footprintM2 < MIN_FOOTPRINT_M2 ? 0 : footprintM2;
}
