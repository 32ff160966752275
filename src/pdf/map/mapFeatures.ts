import type { LatLon, MultiPolygon, PlanarPoint } from '../../domain/geo';
import { markup, type Markup } from '../markup';
import type { TextStyleName } from '../textStyles';
import { renderAreaLabel } from './areaLabel';
import { projectToFrame, toPaperLength, type MapFrame } from './mapFrame';
import { buildAreaPath, buildLinePath, projectGeometry, renderPath, type PathStyle } from './paths';
import { renderDots, renderMarker, type MapOverlay } from './symbols';

/** A vector element that a document adds to its figure. */
export type MapFeature =
  | { kind: 'area'; geometry: MultiPolygon; style: PathStyle }
  /** `positions` and `position` are on paper, as `projectToFrame` returns them. */
  | { kind: 'line'; positions: PlanarPoint[]; style: PathStyle }
  | { kind: 'dots'; positions: PlanarPoint[]; color: string }
  | { kind: 'circle'; center: LatLon; radiusM: number; style: PathStyle }
  /** Omitted where it does not fit in `geometry`. */
  | {
      kind: 'label';
      geometry: MultiPolygon;
      text: string;
      style: TextStyleName;
      color: string;
      haloColor: string;
    }
  /** Drawn above the parcel and the shapes; the other kinds are drawn below them, in order. */
  | { kind: 'marker'; position: PlanarPoint; label: string; color: string };

export function renderFeature(
  feature: MapFeature,
  frame: MapFrame,
  overlays: MapOverlay[],
): Markup {
  switch (feature.kind) {
    case 'area': {
      const rings = projectGeometry(feature.geometry, frame).flat();
      return renderPath(buildAreaPath(rings, frame), feature.style);
    }
    case 'line':
      return renderPath(buildLinePath(feature.positions, frame), feature.style);
    case 'dots':
      return renderDots(feature.positions, feature.color);
    case 'circle': {
      const { x, y } = projectToFrame(feature.center, frame);
      const radiusMm = toPaperLength(feature.radiusM, frame.scale);
      const arc = markup`A${radiusMm} ${radiusMm} 0 0 1`;
      const path = markup`M${x - radiusMm} ${y} ${arc} ${x} ${y - radiusMm}
        ${arc} ${x + radiusMm} ${y} ${arc} ${x} ${y + radiusMm} ${arc} ${x - radiusMm} ${y}Z`;
      return renderPath(path, feature.style);
    }
    case 'label': {
      const parts = projectGeometry(feature.geometry, frame);
      return renderAreaLabel(parts, feature, frame, overlays) ?? markup``;
    }
    case 'marker':
      return renderMarker(feature.position, feature);
  }
}
