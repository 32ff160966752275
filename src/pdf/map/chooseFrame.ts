import {
  expandBounds,
  getBoundsCenter,
  getBoundsSize,
  getGeometryBounds,
  getPathBounds,
  isPointInBounds,
  mergeBounds,
} from '../../domain/bounds';
import { SELECTABLE_SCALES } from '../../domain/documentRecord';
import type { Bounds, MultiPolygon } from '../../domain/geo';
import { findInteriorPoint } from '../../domain/geometry';
import type { Shape } from '../../domain/shape';
import { getContentWidth } from '../pageGeometry';
import { areBoundsInFrame, createMapFrame, type MapFrame } from './mapFrame';

/** Forest parcels in French Guiana are over 100 km wide. */
const MAX_SCALE = 5_000_000;
const STANDARD_SCALES = [
  ...SELECTABLE_SCALES,
  ...[10_000, 25_000, 50_000, 100_000, 250_000, 500_000, 1_000_000],
];

const MIN_SURROUNDINGS_M = 20;
const SURROUNDINGS_RATIO = 0.08;
const MIN_NEARBY_DISTANCE_M = 250;
const SHAPE_MARGIN_M = 5;

type FrameOptions = {
  heightMm: number;
  /** The default is `auto`. */
  scale?: number | 'auto';
  /** The smallest denominator that `auto` can choose. */
  minScale?: number;
  /** More ground that `auto` must show, such as a search radius. */
  requiredBounds?: Bounds;
};

/** Returns the parcel with its surroundings, and the shapes that lie entirely near it. */
function listSubjectBounds(parcelBounds: Bounds, shapes: Shape[]): Bounds[] {
  const { widthM, heightM } = getBoundsSize(parcelBounds);
  const sizeM = Math.max(widthM, heightM);
  const nearbyBounds = expandBounds(parcelBounds, Math.max(MIN_NEARBY_DISTANCE_M, sizeM));
  const nearbyShapes = shapes.filter(({ points }) =>
    points.every((point) => isPointInBounds(point, nearbyBounds)),
  );
  return [
    expandBounds(parcelBounds, Math.max(MIN_SURROUNDINGS_M, sizeM * SURROUNDINGS_RATIO)),
    ...nearbyShapes.map(({ points }) => expandBounds(getPathBounds(points), SHAPE_MARGIN_M)),
  ];
}

/** Frames a parcel across a portrait page. `auto` takes the largest standard scale that fits. */
export function chooseFrame(
  geometry: MultiPolygon,
  shapes: Shape[],
  { heightMm, scale = 'auto', minScale = 0, requiredBounds }: FrameOptions,
): MapFrame {
  const size = { widthMm: getContentWidth('portrait'), heightMm };
  const parcelBounds = getGeometryBounds(geometry);
  const bounds = mergeBounds([
    ...listSubjectBounds(parcelBounds, shapes),
    requiredBounds ?? parcelBounds,
  ]);
  const center = getBoundsCenter(bounds);
  const isFittingScale = (candidate: number): boolean =>
    areBoundsInFrame(bounds, createMapFrame(center, candidate, size));

  if (scale === 'auto') {
    const candidates = STANDARD_SCALES.filter((candidate) => candidate >= minScale);
    return createMapFrame(center, candidates.find(isFittingScale) ?? MAX_SCALE, size);
  }
  if (isFittingScale(scale)) return createMapFrame(center, scale, size);

  const parcelFrame = createMapFrame(getBoundsCenter(parcelBounds), scale, size);
  if (areBoundsInFrame(parcelBounds, parcelFrame)) return parcelFrame;
  // The centre of the bounds can lie in a hole or between two parts.
  return createMapFrame(findInteriorPoint(geometry), scale, size);
}
