import type { Building } from '../../src/domain/building';
import { toLatLon, type PlanarPoint } from '../../src/domain/geo';
import { tracePixels, type Canvas } from './canvas';
import { fillPath } from './svg';

const MIN_SLOPE_ZOOM = 16;
const SHADOW_LENGTH_M = 1.3;

function interpolatePoint(start: PlanarPoint, end: PlanarPoint, ratio: number): PlanarPoint {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** Lightens a slope that descends to the north-west, and darkens the opposite one. */
function shadeSlope(corners: PlanarPoint[], top: PlanarPoint, bottom: PlanarPoint): string {
  const [deltaX, deltaY] = [bottom.x - top.x, bottom.y - top.y];
  const exposure = -(0.6 * deltaX + 0.8 * deltaY) / Math.hypot(deltaX, deltaY);
  return fillPath(tracePixels(corners), exposure > 0 ? '#fff3e0' : '#10141c', {
    'fill-opacity': 0.06 + 0.24 * Math.abs(exposure),
  });
}

/** `hipRatio` is the share of the length that each end slope takes; 0 gives a gable roof. */
export function drawRoof(
  canvas: Canvas,
  { geometry }: Building,
  color: string,
  hipRatio: number,
): string {
  const surface = fillPath(canvas.traceGeometry(geometry), color);
  const ring = geometry.coordinates[0]?.[0] ?? [];
  const [frontStart, frontEnd, backEnd, backStart] = ring.map(toLatLon).map(canvas.projectPoint);
  if (canvas.zoom < MIN_SLOPE_ZOOM || !frontStart || !frontEnd || !backEnd || !backStart) {
    return surface;
  }

  const start = interpolatePoint(frontStart, backStart, 0.5);
  const end = interpolatePoint(frontEnd, backEnd, 0.5);
  const ridgeStart = interpolatePoint(start, end, hipRatio);
  const ridgeEnd = interpolatePoint(end, start, hipRatio);
  return [
    surface,
    shadeSlope([frontStart, frontEnd, ridgeEnd, ridgeStart], start, frontStart),
    shadeSlope([backStart, backEnd, ridgeEnd, ridgeStart], start, backStart),
    shadeSlope([frontStart, backStart, ridgeStart], end, start),
    shadeSlope([frontEnd, backEnd, ridgeEnd], start, end),
  ].join('');
}

export function drawBuildingShadows(canvas: Canvas, buildings: Building[]): string {
  const lengthPx = SHADOW_LENGTH_M * canvas.pixelsPerMeter;
  const color = '#0e1618';
  return fillPath(buildings.map(({ geometry }) => canvas.traceGeometry(geometry)).join(''), color, {
    stroke: color,
    'stroke-width': lengthPx,
    opacity: 0.6,
    transform: `translate(${0.8 * lengthPx} ${lengthPx})`,
  });
}
