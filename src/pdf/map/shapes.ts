import { isPointInBounds } from '../../domain/bounds';
import type { PlanarPoint } from '../../domain/geo';
import type { Shape } from '../../domain/shape';
import { joinDetails } from '../../domain/text';
import type { Localization } from '../../i18n/localization';
import { colors, shapeColors } from '../../theme';
import type { LegendItem } from '../blocks/legend';
import type { Markup } from '../markup';
import { findLongestVisibleSegment, findVisibleCenter } from './labelPositions';
import { projectToFrame, type MapFrame } from './mapFrame';
import { buildAreaPath, buildLinePath, renderPath } from './paths';
import { MARKER_RADIUS_MM, renderMarker, type MarkerStyle } from './symbols';

const MARKER_OFFSET_MM = 2 * MARKER_RADIUS_MM;

function projectShape(shape: Shape, frame: MapFrame): PlanarPoint[] {
  return shape.points.map((point) => projectToFrame(point, frame));
}

/**
 * Returns a point on the longest visible side, which leaves the number of a traced parcel
 * uncovered, or beside a side too short to carry a marker. Null when the shape is not visible.
 */
function findMarkerPosition(shape: Shape, frame: MapFrame): PlanarPoint | null {
  const points = projectShape(shape, frame);
  const isPolygon = shape.kind === 'polygon';
  const outline = isPolygon ? [...points, ...points.slice(0, 1)] : points;
  const side = findLongestVisibleSegment([outline], frame);
  // A polygon without a visible side can still enclose the whole frame.
  if (!side) return isPolygon ? findVisibleCenter([[points]], frame) : null;

  const offsetMm = side.lengthMm < 2 * MARKER_OFFSET_MM ? MARKER_OFFSET_MM : 0;
  const clampToFrame = (value: number, sizeMm: number): number =>
    Math.min(sizeMm - MARKER_OFFSET_MM, Math.max(MARKER_OFFSET_MM, value));
  return {
    x: clampToFrame(side.midpoint.x, frame.widthMm),
    y: clampToFrame(side.midpoint.y - offsetMm, frame.heightMm),
  };
}

export function renderShape(shape: Shape, frame: MapFrame): Markup {
  const points = projectShape(shape, frame);
  const color = shapeColors[shape.color];
  const style = { stroke: color, strokeWidthMm: 0.5, casing: colors.surface };
  if (shape.kind === 'line') return renderPath(buildLinePath(points, frame), style);
  return renderPath(buildAreaPath([points], frame), { ...style, fill: color, fillOpacity: 0.28 });
}

function getMarkerStyle(shape: Shape, index: number): MarkerStyle {
  return { label: String(index + 1), color: shapeColors[shape.color], isSquare: true };
}

export function renderShapeMarker(shape: Shape, index: number, frame: MapFrame): Markup | null {
  const position = findMarkerPosition(shape, frame);
  return position && renderMarker(position, getMarkerStyle(shape, index));
}

function describeVisibility(shape: Shape, frame: MapFrame, { t }: Localization): string | null {
  if (shape.points.every((point) => isPointInBounds(point, frame.bounds))) return null;
  return t(findMarkerPosition(shape, frame) ? 'pdf.shapes.partlyOutside' : 'pdf.shapes.outside');
}

export function listShapeLegendItems(
  shapes: Shape[],
  frame: MapFrame,
  localization: Localization,
): LegendItem[] {
  return shapes.map((shape, index) => ({
    symbol: { kind: 'marker', ...getMarkerStyle(shape, index) },
    text: joinDetails([
      shape.legend || localization.t(`pdf.shapes.${shape.kind}`),
      localization.formatShapeValue(shape),
      describeVisibility(shape, frame, localization),
    ]),
  }));
}
