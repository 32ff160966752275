import { stripLeadingZeros } from '../../src/domain/parcelReference';
import { getParcelArea } from '../../src/domain/parcel';
import type { Fixture, Plot } from '../fixtures/fixture';
import type { Canvas } from './canvas';
import { createElement, fillPath, getLabelAttributes, strokePath } from './svg';

const OUTLINE_COLOR = '#f0932b';
const MIN_NUMBER_ZOOM = 17;
const MIN_NUMBERED_AREA_PX2 = 900;
const NUMBER_STYLE = { color: '#3b4656', haloColor: '#ffffffd9', sizePx: 9 };

function drawNumbers(canvas: Canvas, plots: Plot[]): string {
  if (canvas.zoom < MIN_NUMBER_ZOOM) return '';
  const minAreaM2 = MIN_NUMBERED_AREA_PX2 / canvas.pixelsPerMeter ** 2;
  const labels = plots
    .filter(({ parcel }) => getParcelArea(parcel).areaM2 >= minAreaM2)
    .map(({ parcel, center }) =>
      createElement('text', canvas.projectPoint(center), [stripLeadingZeros(parcel.number)]),
    );
  return createElement('g', getLabelAttributes(NUMBER_STYLE), labels);
}

export function drawCadastre(
  canvas: Canvas,
  fixture: Fixture,
  { hasNumbers = false, hasBuildings = false } = {},
): string {
  const plots = fixture.findPlots(canvas.paddedBounds);
  const buildings = hasBuildings ? plots.flatMap((plot) => plot.buildings) : [];
  const widthPx = Math.min(1.1, 0.2 + 0.45 * canvas.pixelsPerMeter);
  const buildingPath = buildings.map(({ geometry }) => canvas.traceGeometry(geometry)).join('');
  const parcelPath = plots.map(({ parcel }) => canvas.traceGeometry(parcel.geometry)).join('');
  return [
    fillPath(buildingPath, `${OUTLINE_COLOR}14`, {
      stroke: OUTLINE_COLOR,
      'stroke-width': widthPx / 2,
    }),
    strokePath(parcelPath, OUTLINE_COLOR, widthPx),
    hasNumbers ? drawNumbers(canvas, plots) : '',
  ].join('');
}
