import type { LatLon } from './geo';
import { computeDistance, computeLineLength, computePolygonArea } from './geodesy';
import { isSelfIntersecting } from './selfIntersection';
import { MIN_POINT_COUNT, type ShapeKind } from './shape';

/** Each vertex is a marker view, of which the native map draws about this many smoothly. */
export const MAX_POINT_COUNT = 100;

/** A tap this close to the previous vertex repeats it. */
const MIN_SEGMENT_LENGTH_M = 0.01;

/** The shape being drawn. */
export type Drawing = { kind: ShapeKind; points: LatLon[] };

export const EMPTY_DRAWING: Drawing = { kind: 'polygon', points: [] };

export type DrawingMeasurement =
  | { status: 'incomplete' }
  | { status: 'selfIntersecting' }
  | { status: 'polygon'; points: LatLon[]; areaM2: number; perimeterM: number }
  | { status: 'line'; points: LatLon[]; lengthM: number };

function isSamePoint(first: LatLon | undefined, second: LatLon | undefined): boolean {
  if (!first || !second) return false;
  return computeDistance(first, second) < MIN_SEGMENT_LENGTH_M;
}

/** Also removes a last vertex that closes a polygon on its first one. */
function removeRepeatedPoints({ kind, points }: Drawing): LatLon[] {
  const distinctPoints = points.filter((point, index) => !isSamePoint(point, points[index - 1]));
  const isClosed =
    distinctPoints.length > 1 && isSamePoint(distinctPoints[0], distinctPoints.at(-1));
  return kind === 'polygon' && isClosed ? distinctPoints.slice(0, -1) : distinctPoints;
}

export function measureDrawing(drawing: Drawing): DrawingMeasurement {
  const points = removeRepeatedPoints(drawing);
  if (points.length < MIN_POINT_COUNT[drawing.kind]) return { status: 'incomplete' };
  if (drawing.kind === 'line') {
    return { status: 'line', points, lengthM: computeLineLength(points) };
  }
  if (isSelfIntersecting(points)) return { status: 'selfIntersecting' };
  return {
    status: 'polygon',
    points,
    areaM2: computePolygonArea(points),
    perimeterM: computeLineLength([...points, ...points.slice(0, 1)]),
  };
}
