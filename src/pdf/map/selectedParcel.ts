import { getBoundsCenter, getBoundsSize, getGeometryBounds } from '../../domain/bounds';
import type { Parcel } from '../../domain/parcel';
import { stripLeadingZeros } from '../../domain/parcelReference';
import { colors, selectionStyle } from '../../theme';
import { markup, type Markup } from '../markup';
import { renderAreaLabel } from './areaLabel';
import { renderFeature } from './mapFeatures';
import { toGroundLength, type MapFrame } from './mapFrame';
import { buildAreaPath, projectGeometry, renderPath, type PathStyle } from './paths';
import type { MapOverlay } from './symbols';

export const LOCATOR_RADIUS_MM = 7;
/** A parcel whose diagonal is shorter than this gets the locator ring. */
const MIN_DIAGONAL_MM = 11;

const OUTLINE_STYLE: PathStyle = {
  stroke: selectionStyle.color,
  strokeWidthMm: 0.55,
  casing: selectionStyle.casingColor,
};

/** Draws every part of `parcel` with its number, or inside a ring when it is hard to spot. */
export function renderSelectedParcel(
  parcel: Parcel,
  frame: MapFrame,
  {
    overlays,
    isFilled,
    isLabeled,
  }: { overlays: MapOverlay[]; isFilled: boolean; isLabeled: boolean },
): Markup {
  const parts = projectGeometry(parcel.geometry, frame);
  const path = buildAreaPath(parts.flat(), frame);
  const bounds = getGeometryBounds(parcel.geometry);
  const { widthM, heightM } = getBoundsSize(bounds);
  const radiusM = toGroundLength(LOCATOR_RADIUS_MM, frame.scale);
  const { color: fill, casingColor, fillOpacity } = selectionStyle;

  if (Math.hypot(widthM, heightM) < toGroundLength(MIN_DIAGONAL_MM, frame.scale)) {
    const center = getBoundsCenter(bounds);
    return markup`
      ${renderPath(path, { stroke: casingColor, strokeWidthMm: 0.25, fill })}
      ${renderFeature({ kind: 'circle', center, radiusM, style: OUTLINE_STYLE }, frame, overlays)}`;
  }

  const text = stripLeadingZeros(parcel.number);
  const label = { text, style: 'field', color: colors.text, haloColor: colors.surface } as const;
  return markup`
    ${isFilled && renderPath(path, { stroke: 'none', strokeWidthMm: 0, fill, fillOpacity })}
    ${renderPath(path, OUTLINE_STYLE)}
    ${isLabeled && renderAreaLabel(parts, label, frame, overlays)}`;
}
