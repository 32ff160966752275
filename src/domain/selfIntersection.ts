import type { LatLon } from './geo';

type Edge = { start: LatLon; end: LatLon };

/** In square degrees, about 1 mm²: smaller cross products are rounding errors. */
const COLLINEARITY_TOLERANCE = 1e-16;

/** Returns 1 when `point` is left of `edge`, -1 when it is right of it, and 0 on its line. */
function getSide({ start, end }: Edge, point: LatLon): number {
  const crossProduct =
    (end.lon - start.lon) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lon - start.lon);
  return Math.abs(crossProduct) < COLLINEARITY_TOLERANCE ? 0 : Math.sign(crossProduct);
}

function isPointOnEdge(point: LatLon, edge: Edge): boolean {
  const { start, end } = edge;
  const dotProduct =
    (point.lon - start.lon) * (point.lon - end.lon) +
    (point.lat - start.lat) * (point.lat - end.lat);
  return getSide(edge, point) === 0 && dotProduct <= 0;
}

function areEdgesIntersecting(first: Edge, second: Edge): boolean {
  const areEdgesCrossing =
    getSide(first, second.start) * getSide(first, second.end) < 0 &&
    getSide(second, first.start) * getSide(second, first.end) < 0;
  return (
    areEdgesCrossing ||
    isPointOnEdge(first.start, second) ||
    isPointOnEdge(first.end, second) ||
    isPointOnEdge(second.start, first) ||
    isPointOnEdge(second.end, first)
  );
}

/**
 * Tells whether two non-adjacent edges cross or touch, the closing edge included. Consecutive
 * `points` must be distinct.
 */
export function isSelfIntersecting(points: LatLon[]): boolean {
  const edges = points.map((start, index) => ({
    start,
    end: points[(index + 1) % points.length] ?? start,
  }));
  return edges.some((edge, index) => {
    // The last edge is adjacent to the first one.
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some((otherEdge) => areEdgesIntersecting(edge, otherEdge));
  });
}
