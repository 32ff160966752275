import { expandBounds, getGeometryBounds } from './bounds';
import { computeCoveredShare } from './clipping';
import { clipToBounds } from './clipToBounds';
import type { MultiPolygon } from './geo';
import { computeGeometryArea } from './geometry';

const MAX_SLIVER_SHARE = 0.01;
/** On a large parcel, less than 1 % can still be a plot of land. */
const MAX_SLIVER_AREA_M2 = 200;
const CLIP_MARGIN_M = 1;

/** `share` goes from 0 to 1. `areaM2` is measured on the plan. */
export type Overlap = { share: number; areaM2: number };

/** Returns how much of `parcelGeometry` the union of `geometries` covers. */
export function computeOverlap(parcelGeometry: MultiPolygon, geometries: MultiPolygon[]): Overlap {
  // A zone can span a whole city; intersecting all of it would block the interface.
  const bounds = expandBounds(getGeometryBounds(parcelGeometry), CLIP_MARGIN_M);
  const clippedGeometries = geometries.map((geometry) => clipToBounds(geometry, bounds));
  const share = computeCoveredShare(parcelGeometry, clippedGeometries);
  return { share, areaM2: share * computeGeometryArea(parcelGeometry) };
}

/** Plans are drawn on older cadastre editions, so a neighbour's zone often overlaps slightly. */
export function isSliver({ share, areaM2 }: Overlap): boolean {
  return share < MAX_SLIVER_SHARE && areaM2 < MAX_SLIVER_AREA_M2;
}
