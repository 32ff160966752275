import type { TileLayerId } from '../../src/domain/mapLayers';
import type { Fixture } from '../fixtures/fixture';
import { drawCadastre } from './cadastre';
import { createCanvas, type Canvas, type MapFrame } from './canvas';
import { drawOverlay } from './overlays';
import { drawSatellite } from './satellite';
import { drawStreetPlan } from './streetPlan';
import { createElement } from './svg';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

const LAYER_PAINTERS: Record<TileLayerId, (canvas: Canvas, fixture: Fixture) => string> = {
  satellite: drawSatellite,
  plan: drawStreetPlan,
  cadastreFull: (canvas, fixture) =>
    drawCadastre(canvas, fixture, { hasNumbers: true, hasBuildings: true }),
  cadastreNumbers: (canvas, fixture) => drawCadastre(canvas, fixture, { hasNumbers: true }),
  cadastreBuildings: (canvas, fixture) => drawCadastre(canvas, fixture, { hasBuildings: true }),
  cadastreOutlines: drawCadastre,
  plu: (canvas, fixture) => drawOverlay(canvas, fixture, 'plu'),
  drone: (canvas, fixture) => drawOverlay(canvas, fixture, 'drone'),
  rpg: (canvas, fixture) => drawOverlay(canvas, fixture, 'rpg'),
};

export function drawBlankImage({ widthPx, heightPx }: MapFrame): string {
  return createElement('svg', { xmlns: SVG_NAMESPACE, width: widthPx, height: heightPx });
}

/** Returns an SVG document. Its `data-layer` attribute tells a test which layer it shows. */
export function drawLayer(fixture: Fixture, layer: TileLayerId, frame: MapFrame): string {
  const attributes = {
    xmlns: SVG_NAMESPACE,
    'data-layer': layer,
    width: frame.widthPx,
    height: frame.heightPx,
    viewBox: `0 0 ${frame.widthPx} ${frame.heightPx}`,
    preserveAspectRatio: 'none',
    'fill-rule': 'evenodd',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    'font-family': 'Inter, Helvetica, Arial, sans-serif',
  };
  return createElement('svg', attributes, [LAYER_PAINTERS[layer](createCanvas(frame), fixture)]);
}
