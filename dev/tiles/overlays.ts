import { getGeometryBounds } from '../../src/domain/bounds';
import type { Bounds, LatLon, MultiPolygon } from '../../src/domain/geo';
import { findLabelPosition } from '../../src/domain/geometry';
import type { Overlay } from '../../src/domain/mapLayers';
import { zoneColors } from '../../src/theme/dataColors';
import { createCropFields } from '../fixtures/crops';
import { createDroneZones } from '../fixtures/droneZones';
import type { Fixture } from '../fixtures/fixture';
import type { Canvas } from './canvas';
import { createElement, fillPath, getLabelAttributes } from './svg';

type Area = { geometry: MultiPolygon; color: string; label?: { text: string; point: LatLon } };
type BoundedArea = Area & { bounds: Bounds };

const MIN_LABEL_ZOOM = 14;
const LABEL_STYLE = { color: '#111827', haloColor: '#fff', sizePx: 14, weight: 700 };

const AREA_FACTORIES: Record<Overlay, (fixture: Fixture) => Area[]> = {
  plu: ({ zones }) =>
    zones.map(({ geometry, type, code }) => ({
      geometry,
      color: zoneColors[type ?? 'unknown'],
      label: { text: code, point: findLabelPosition(geometry).point },
    })),
  rpg: createCropFields,
  drone: createDroneZones,
};

const AREA_STYLES = {
  plu: { 'fill-opacity': 0.6, stroke: '#5b1111', 'stroke-width': 2 },
  rpg: { stroke: '#4b5320', 'stroke-width': 0.3 },
  drone: { stroke: '#9a3b3b', 'stroke-width': 0.5 },
};

const areaCache = new WeakMap<Fixture, Partial<Record<Overlay, BoundedArea[]>>>();

function listAreas(fixture: Fixture, overlay: Overlay): BoundedArea[] {
  const areas = areaCache.get(fixture) ?? {};
  areaCache.set(fixture, areas);
  areas[overlay] ??= AREA_FACTORIES[overlay](fixture).map((area) => ({
    ...area,
    bounds: getGeometryBounds(area.geometry),
  }));
  return areas[overlay];
}

export function drawOverlay(canvas: Canvas, fixture: Fixture, overlay: Overlay): string {
  const areas = listAreas(fixture, overlay).filter((area) => canvas.isVisible(area.bounds));
  const labels = canvas.zoom >= MIN_LABEL_ZOOM ? areas.flatMap((area) => area.label ?? []) : [];
  return [
    ...areas.map(({ geometry, color }) =>
      fillPath(canvas.traceGeometry(geometry), color, AREA_STYLES[overlay]),
    ),
    ...labels.map(({ text, point }) =>
      createElement('text', { ...canvas.projectPoint(point), ...getLabelAttributes(LABEL_STYLE) }, [
        text,
      ]),
    ),
  ].join('');
}
