import { areaPaths, FillRule, intersect, isPositive, type Paths64 } from 'clipper2-ts';
import { getBoundsCenter, getGeometryBounds } from './bounds';
import type { LatLon, MultiPolygon } from './geo';
import { getMetersPerDegree } from './wgs84';

/** Clipper computes on integers, so coordinates are rounded to centimetres. */
const UNITS_PER_METER = 100;

/** Outer rings get a positive winding and holes a negative one, as the non-zero fill rule needs. */
function projectToPaths(geometries: MultiPolygon[], origin: LatLon): Paths64 {
  const scale = getMetersPerDegree(origin.lat);
  const paths: Paths64 = [];
  for (const geometry of geometries) {
    for (const part of geometry.coordinates) {
      part.forEach((ring, ringIndex) => {
        const path = ring.map((position) => ({
          x: Math.round((position[0] - origin.lon) * scale.x * UNITS_PER_METER),
          y: Math.round((position[1] - origin.lat) * scale.y * UNITS_PER_METER),
        }));
        const isOuterRing = ringIndex === 0;
        paths.push(isPositive(path) === isOuterRing ? path : path.reverse());
      });
    }
  }
  return paths;
}

/**
 * Returns the area in m² of `subject` that `clips` cover. Overlapping clips count once.
 * `computeIntersectionArea` is faster for two small geometries, and `computeOverlap` for clips much
 * larger than `subject`.
 */
export function computeCoveredArea(subject: MultiPolygon, clips: MultiPolygon[]): number {
  if (clips.length === 0) return 0;
  const origin = getBoundsCenter(getGeometryBounds(subject));
  const intersection = intersect(
    projectToPaths([subject], origin),
    projectToPaths(clips, origin),
    FillRule.NonZero,
  );
  return Math.abs(areaPaths(intersection)) / UNITS_PER_METER ** 2;
}

/** Returns the share of `subject` that `clips` cover, from 0 to 1. */
export function computeCoveredShare(subject: MultiPolygon, clips: MultiPolygon[]): number {
  const subjectAreaM2 = computeCoveredArea(subject, [subject]);
  return subjectAreaM2 > 0 ? Math.min(1, computeCoveredArea(subject, clips) / subjectAreaM2) : 0;
}
