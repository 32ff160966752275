import type { Bounds, MultiPolygon, Position, Ring } from './geo';

/** The positions whose coordinate on `axis`, minus `limit`, has the sign of `direction`. */
type HalfPlane = { axis: 0 | 1; limit: number; direction: 1 | -1 };

/** One step of the Sutherland–Hodgman algorithm. */
function clipRing(ring: Ring, { axis, limit, direction }: HalfPlane): Ring {
  const clipped: Ring = [];
  let previous: Position | undefined;
  let wasInside = false;
  for (const position of ring) {
    const isInside = (position[axis] - limit) * direction >= 0;
    if (previous && isInside !== wasInside) {
      const ratio = (limit - previous[axis]) / (position[axis] - previous[axis]);
      clipped.push([
        previous[0] + ratio * (position[0] - previous[0]),
        previous[1] + ratio * (position[1] - previous[1]),
      ]);
    }
    if (isInside) clipped.push(position);
    previous = position;
    wasInside = isInside;
  }
  if (clipped[0] && !wasInside) clipped.push(clipped[0]);
  return clipped;
}

/**
 * Returns the part of `geometry` inside `bounds`, in linear time. A concave ring keeps zero-width
 * links along the bounds, so the result suits areas and fills but not outlines at the edge.
 */
export function clipToBounds(geometry: MultiPolygon, bounds: Bounds): MultiPolygon {
  const halfPlanes: HalfPlane[] = [
    { axis: 0, limit: bounds.west, direction: 1 },
    { axis: 0, limit: bounds.east, direction: -1 },
    { axis: 1, limit: bounds.south, direction: 1 },
    { axis: 1, limit: bounds.north, direction: -1 },
  ];
  let parts = geometry.coordinates;
  for (const halfPlane of halfPlanes) {
    parts = parts.map((part) =>
      part.map((ring) => clipRing(ring, halfPlane)).filter((ring) => ring.length > 0),
    );
  }
  return { type: 'MultiPolygon', coordinates: parts.filter((part) => part.length > 0) };
}
