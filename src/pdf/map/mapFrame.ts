import { toRadians, type Bounds, type LatLon, type PlanarPoint } from '../../domain/geo';
import { projectToMercator, unprojectExtent, type MercatorExtent } from '../../domain/webMercator';
import { getMetersPerDegree, SEMI_MAJOR_AXIS_M } from '../../domain/wgs84';

const MM_PER_METER = 1000;

export type FrameSize = { widthMm: number; heightMm: number };

/** The ground that a figure shows. `scale` is the denominator, such as 1000 for 1:1,000. */
export type MapFrame = FrameSize & { scale: number; extent: MercatorExtent; bounds: Bounds };

export function toPaperLength(groundLengthM: number, scale: number): number {
  return (groundLengthM * MM_PER_METER) / scale;
}

export function toGroundLength(paperLengthMm: number, scale: number): number {
  return (paperLengthMm * scale) / MM_PER_METER;
}

/**
 * Web Mercator projects the ellipsoid as if it were a sphere, so each axis needs its own factor:
 * with cos(latitude) on both, north–south lengths are 0.7 % too long near the equator.
 */
export function createMapFrame(center: LatLon, scale: number, size: FrameSize): MapFrame {
  const groundPerDegree = getMetersPerDegree(center.lat);
  const mercatorPerDegreeX = toRadians(1) * SEMI_MAJOR_AXIS_M;
  const mercatorPerDegreeY = mercatorPerDegreeX / Math.cos(toRadians(center.lat));
  const halfWidth =
    (toGroundLength(size.widthMm / 2, scale) * mercatorPerDegreeX) / groundPerDegree.x;
  const halfHeight =
    (toGroundLength(size.heightMm / 2, scale) * mercatorPerDegreeY) / groundPerDegree.y;
  const { x, y } = projectToMercator(center);
  const extent = {
    minX: x - halfWidth,
    minY: y - halfHeight,
    maxX: x + halfWidth,
    maxY: y + halfHeight,
  };
  return { ...size, scale, extent, bounds: unprojectExtent(extent) };
}

/** Returns millimetres from the top-left corner of the figure. */
export function projectToFrame(
  point: LatLon,
  { extent, widthMm, heightMm }: MapFrame,
): PlanarPoint {
  const { x, y } = projectToMercator(point);
  return {
    x: ((x - extent.minX) / (extent.maxX - extent.minX)) * widthMm,
    y: ((extent.maxY - y) / (extent.maxY - extent.minY)) * heightMm,
  };
}

export function areBoundsInFrame(inner: Bounds, { bounds }: MapFrame): boolean {
  return (
    inner.west >= bounds.west &&
    inner.east <= bounds.east &&
    inner.south >= bounds.south &&
    inner.north <= bounds.north
  );
}
