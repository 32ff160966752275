import type { PlanarPoint } from '../../domain/geo';
import { chooseScaleBarLength } from '../../domain/scaleBar';
import { UNITS } from '../../domain/units';
import type { Localization } from '../../i18n/localization';
import { colors, selectionStyle } from '../../theme';
import { markup, type Markup } from '../markup';
import { renderText } from '../text';
import { measureText } from '../textMetrics';
import { toGroundLength, toPaperLength, type FrameSize, type MapFrame } from './mapFrame';

export const MARKER_RADIUS_MM = 2.3;

const DOT_DIAMETER_MM = 0.9;
const INSET_MM = 3.4;
const NORTH_ARROW_RADIUS_MM = 5;
const MAX_SCALE_BAR_MM = 50;
const SCALE_PANEL = { heightMm: 7, paddingMm: 2.2 };

/** A symbol drawn over the map, with the rectangle that it hides. */
export type MapOverlay = PlanarPoint & FrameSize & { content: Markup };

/** The user's shapes have square markers, so that their numbers are not read as those of sales. */
export type MarkerStyle = { label: string; color: string; isSquare?: boolean };

export function getMarkerRadius(label: string): number {
  return Math.max(MARKER_RADIUS_MM, measureText(label, 'strongSmall') / 2 + 0.6);
}

/** Draws thousands of dots as the round caps of one path. */
export function renderDots(points: PlanarPoint[], color: string): Markup {
  const path = markup`${points.map(({ x, y }) => markup`M${x} ${y}h0.01`)}`;
  return markup`
    <g stroke-linecap="round">
      <path d="${path}" stroke="${colors.surface}" stroke-width="${1.4 * DOT_DIAMETER_MM}" />
      <path d="${path}" stroke="${color}" stroke-width="${DOT_DIAMETER_MM}" />
    </g>`;
}

/** The label is white, except on the gold of the selection. */
export function renderMarker(
  { x, y }: PlanarPoint,
  { label, color, isSquare }: MarkerStyle,
): Markup {
  const contrastColor = color === selectionStyle.color ? selectionStyle.casingColor : colors.onDark;
  const radiusMm = getMarkerRadius(label);
  return markup`
    <rect x="${x - radiusMm}" y="${y - radiusMm}" width="${2 * radiusMm}" height="${2 * radiusMm}"
      rx="${isSquare ? 0.9 : radiusMm}" fill="${color}"
      stroke="${contrastColor}" stroke-width="0.35" />
    ${renderText(label, 'strongSmall', { x, y, anchor: 'middle', color: contrastColor })}`;
}

export function layOutNorthArrow({ widthMm }: FrameSize): MapOverlay {
  const radiusMm = NORTH_ARROW_RADIUS_MM;
  const x = widthMm - INSET_MM - 2 * radiusMm;
  const content = markup`
    <g transform="translate(${x + radiusMm} ${INSET_MM + radiusMm})">
      <circle r="${radiusMm}" fill="${colors.surface}" stroke="${colors.navy}" stroke-width="0.25" />
      <path d="M0 -3.7L1.5 -0.5H-1.5Z" fill="${colors.navy}" />
      ${renderText('N', 'strongCell', { x: 0, y: 1.8, anchor: 'middle' })}
    </g>`;
  return { x, y: INSET_MM, widthMm: 2 * radiusMm, heightMm: 2 * radiusMm, content };
}

export function layOutScaleBar(frame: MapFrame, localization: Localization): MapOverlay {
  const maxLengthM = toGroundLength(MAX_SCALE_BAR_MM, frame.scale);
  const { lengthM, value, unit } = chooseScaleBarLength(maxLengthM, localization.lengthUnit);
  const label = localization.formatQuantity(value, UNITS[unit].symbol);
  const lengthMm = toPaperLength(lengthM, frame.scale);
  const { heightMm, paddingMm } = SCALE_PANEL;
  const labelX = 2 * paddingMm + lengthMm;
  const widthMm = labelX + measureText(label, 'strongCell') + paddingMm;
  const y = frame.heightMm - INSET_MM - heightMm;
  const content = markup`
    <g transform="translate(${INSET_MM} ${y})">
      <rect width="${widthMm}" height="${heightMm}" rx="1.2" fill="${colors.surface}" />
      <g transform="translate(${paddingMm} ${heightMm / 2 - 0.65})">
        <rect width="${lengthMm / 2}" height="1.3" fill="${colors.navy}" />
        <rect width="${lengthMm}" height="1.3" stroke="${colors.navy}" stroke-width="0.2" />
      </g>
      ${renderText(label, 'strongCell', { x: labelX, y: heightMm / 2 })}
    </g>`;
  return { x: INSET_MM, y, widthMm, heightMm, content };
}
