import { isPointInBounds } from '../../src/domain/bounds';
import { toLatLon, toRadians, type Bounds } from '../../src/domain/geo';
import { TILE_SIZE_PX, WORLD_WIDTH_M } from '../../src/domain/webMercator';
import { listLandmasses } from '../fixtures/countries';
import type { Canvas } from './canvas';
import { LAND_COVERS, MOUNTAINS, RIVERS, type Region } from './geography';
import { createElement, fillImage, fillPath, strokePath } from './svg';
import { drawNoise } from './textures';

/** No coast lies within these bounds, so their images omit its path. */
const INLAND_BOUNDS: Bounds = { west: 2, south: 45, east: 7, north: 50 };

const LOWLAND_FILTER = `
  <feColorMatrix values="1.3 0 0 0 -.13  1.3 0 0 0 -.13  1.3 0 0 0 -.13  0 0 0 0 1"/>
  <feComponentTransfer>
    <feFuncR type="table" tableValues=".16 .2 .33 .39 .52 .6"/>
    <feFuncG type="table" tableValues=".27 .32 .43 .46 .53 .57"/>
    <feFuncB type="table" tableValues=".17 .19 .25 .28 .35 .41"/>
  </feComponentTransfer>`;

const RELIEF_FILTER = `
  <feDiffuseLighting surfaceScale="9"><feDistantLight azimuth="225" elevation="35"/></feDiffuseLighting>
  <feComponentTransfer>
    <feFuncR type="table" tableValues=".12 .22 .38 .58 .97"/>
    <feFuncG type="table" tableValues=".2 .31 .43 .58 .97"/>
    <feFuncB type="table" tableValues=".16 .22 .32 .5 .97"/>
  </feComponentTransfer>`;

function drawRegion(canvas: Canvas, region: Region, id: string, color: string): string {
  const center = toLatLon(region.center);
  const { x, y } = canvas.projectPoint(center);
  const pixelsPerKm =
    (1000 * TILE_SIZE_PX * 2 ** canvas.zoom) / (WORLD_WIDTH_M * Math.cos(toRadians(center.lat)));
  const [rx, ry] = region.radiiKm.map((radiusKm) => radiusKm * pixelsPerKm);
  const transform = `translate(${x} ${y}) rotate(${region.angleDegrees ?? 0})`;
  const gradient = createElement('radialGradient', { id }, [
    createElement('stop', { offset: 0.45, 'stop-color': color, 'stop-opacity': 0.85 }),
    createElement('stop', { offset: 1, 'stop-color': color, 'stop-opacity': 0 }),
  ]);
  return gradient + createElement('ellipse', { rx, ry, transform, fill: `url(#${id})` });
}

export function drawMountainAreas(canvas: Canvas, color: string): string {
  return MOUNTAINS.map((region, index) =>
    drawRegion(canvas, region, `mountain${index}`, color),
  ).join('');
}

/** Draws the land cover and the relief of the satellite layer at low zoom. */
export function drawTerrain(canvas: Canvas): string {
  return [
    drawNoise(canvas, 'lowland', 12, LOWLAND_FILTER),
    ...LAND_COVERS.map((cover, index) => drawRegion(canvas, cover, `cover${index}`, cover.color)),
    createElement('mask', { id: 'mountains' }, [drawMountainAreas(canvas, '#fff')]),
    createElement('g', { mask: 'url(#mountains)' }, [
      drawNoise(canvas, 'relief', 14, RELIEF_FILTER),
    ]),
  ].join('');
}

export function drawMajorRivers(canvas: Canvas, color: string): string {
  return strokePath(
    RIVERS.map((river) => canvas.traceLine(river.map(toLatLon))).join(''),
    color,
    canvas.zoom / 5,
  );
}

export function traceLand(canvas: Canvas, { isFranceOnly = false } = {}): string {
  return listLandmasses()
    .filter(({ isFrench, bounds }) => (isFrench || !isFranceOnly) && canvas.isVisible(bounds))
    .map(({ geometry }) => canvas.traceGeometry(geometry))
    .join('');
}

function isInland({ west, south, east, north }: Bounds): boolean {
  return (
    isPointInBounds({ lat: south, lon: west }, INLAND_BOUNDS) &&
    isPointInBounds({ lat: north, lon: east }, INLAND_BOUNDS)
  );
}

/** Draws the sea, then `landContent` clipped to the coast. */
export function drawLandAndSea(
  canvas: Canvas,
  sea: { deepColor: string; shallowColor: string },
  landContent: string[],
): string {
  if (isInland(canvas.bounds)) return landContent.join('');
  const drawShallows = (widthPx: number): string =>
    createElement('use', {
      href: '#coast',
      stroke: sea.shallowColor,
      'stroke-width': widthPx,
      'stroke-opacity': 0.16,
    });
  return [
    fillImage(sea.deepColor),
    createElement('clipPath', { id: 'land' }, [
      fillPath(traceLand(canvas), 'none', { id: 'coast' }),
    ]),
    ...[22, 12, 5].map(drawShallows),
    createElement('g', { 'clip-path': 'url(#land)' }, landContent),
  ].join('');
}
