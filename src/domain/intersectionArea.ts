import type { MultiPolygon, Position, Ring } from './geo';
import { getMetersPerDegree } from './wgs84';

/** Returns the mean of `min(0, gap)`, where `gap` varies linearly from `westGap` to `eastGap`. */
function computeMeanNegativeGap(westGap: number, eastGap: number): number {
  if (westGap >= 0 && eastGap >= 0) return 0;
  if (westGap <= 0 && eastGap <= 0) return (westGap + eastGap) / 2;
  return -(Math.min(westGap, eastGap) ** 2) / (2 * Math.abs(eastGap - westGap));
}

/**
 * Returns the area of `ring` that lies directly south of the segment from `west` to `east`, in
 * square degrees. Its sign depends on the winding of `ring`.
 */
function computeAreaUnderSegment(ring: Ring, west: Position, east: Position): number {
  const westLon = west[0];
  const eastLon = east[0];
  const slope = (east[1] - west[1]) / (eastLon - westLon);
  let area = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1] as Position;
    const end = ring[index] as Position;
    const isEastward = start[0] < end[0];
    let minLon = isEastward ? start[0] : end[0];
    let maxLon = isEastward ? end[0] : start[0];
    if (minLon < westLon) minLon = westLon;
    if (maxLon > eastLon) maxLon = eastLon;
    if (minLon >= maxLon) continue;

    const edgeSlope = (end[1] - start[1]) / (end[0] - start[0]);
    const westGap =
      start[1] - west[1] + edgeSlope * (minLon - start[0]) - slope * (minLon - westLon);
    const eastGap = westGap + (edgeSlope - slope) * (maxLon - minLon);
    const edgeArea = computeMeanNegativeGap(westGap, eastGap) * (maxLon - minLon);
    area += isEastward ? edgeArea : -edgeArea;
  }
  return area;
}

/** The inside of a ring is what lies under its northern edges, minus under its southern edges. */
function computeRingIntersection(first: Ring, second: Ring): number {
  let area = 0;
  for (let index = 1; index < first.length; index++) {
    const start = first[index - 1] as Position;
    const end = first[index] as Position;
    if (start[0] < end[0]) area += computeAreaUnderSegment(second, start, end);
    else if (start[0] > end[0]) area -= computeAreaUnderSegment(second, end, start);
  }
  return Math.abs(area);
}

/**
 * Returns the area in m² common to two geometries, by the trapezoid formula and without building
 * its outline. It visits every pair of edges, so it is faster than `computeCoveredArea` only on
 * small geometries.
 */
export function computeIntersectionArea(first: MultiPolygon, second: MultiPolygon): number {
  let area = 0;
  for (const firstPart of first.coordinates) {
    for (const secondPart of second.coordinates) {
      for (const firstRing of firstPart) {
        for (const secondRing of secondPart) {
          // By inclusion-exclusion, the pairs of one outer ring and one hole are subtracted.
          const sign = (firstRing === firstPart[0]) === (secondRing === secondPart[0]) ? 1 : -1;
          area += sign * computeRingIntersection(firstRing, secondRing);
        }
      }
    }
  }
  const position = first.coordinates[0]?.[0]?.[0];
  if (area <= 0 || !position) return 0;
  const scale = getMetersPerDegree(position[1]);
  return area * scale.x * scale.y;
}
