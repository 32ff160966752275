import type { PlanarPoint } from '../../domain/geo';
import { markup, type Markup } from '../markup';
import { renderHalo, renderText, type StyledText } from '../text';
import { measureText } from '../textMetrics';
import { TEXT_STYLES } from '../textStyles';
import { findLongestVisibleSegment, findVisibleCenter } from './labelPositions';
import type { FrameSize } from './mapFrame';
import type { MapOverlay } from './symbols';

/** Half the height of a digit with its halo, and a margin that keeps the boundary visible. */
const MIN_CLEARANCE_EM = 0.7;

type AreaLabel = StyledText & { color: string; haloColor: string };

function isNearOverlay({ x, y }: PlanarPoint, marginMm: number, overlay: MapOverlay): boolean {
  return (
    x > overlay.x - marginMm &&
    x < overlay.x + overlay.widthMm + marginMm &&
    y > overlay.y - marginMm &&
    y < overlay.y + overlay.heightMm + marginMm
  );
}

/**
 * Writes `label` in the visible part of an area, along its longest side when it is narrow.
 * Returns null when the label does not fit, or when an overlay would hide some of its characters.
 */
export function renderAreaLabel(
  parts: PlanarPoint[][][],
  { text, style, color, haloColor }: AreaLabel,
  size: FrameSize,
  overlays: MapOverlay[],
): Markup | null {
  const center = findVisibleCenter(parts, size);
  if (!center || center.clearanceMm < MIN_CLEARANCE_EM * TEXT_STYLES[style].sizeMm) return null;
  const widthMm = measureText(text, style);
  if (overlays.some((overlay) => isNearOverlay(center, widthMm / 2, overlay))) return null;

  let angleDegrees = 0;
  if (center.clearanceMm < widthMm / 2) {
    const side = findLongestVisibleSegment(parts.flat(), size);
    if (!side || side.lengthMm < widthMm) return null;
    angleDegrees = side.angleDegrees;
  }
  const content = renderText(text, style, { x: 0, y: 0, anchor: 'middle', color });
  return markup`<g transform="translate(${center.x} ${center.y}) rotate(${angleDegrees})">
    ${renderHalo(content, haloColor)}</g>`;
}
