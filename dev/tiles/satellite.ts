import { toLatLon, toRadians } from '../../src/domain/geo';
import { TILE_SIZE_PX } from '../../src/domain/webMercator';
import type { Fixture, LandUse, Plot, WayKind } from '../fixtures/fixture';
import { drawAerialDetails } from './aerialDetails';
import type { Canvas } from './canvas';
import { hashNumbers, isOverview, listCountrysidePatches, type Patch } from './countryside';
import { drawLandAndSea, drawMajorRivers, drawTerrain, traceLand } from './overview';
import { drawPlaceNames } from './placeNames';
import { fillImage, fillPath, strokePath, type Attributes } from './svg';
import { defineCanopy, defineFurrows, defineTrees, drawNoise } from './textures';
import { traceWays } from './ways';

const SEA = { deepColor: '#12304b', shallowColor: '#2f7088' };
const VERGE_COLOR = '#737c54';
const MIN_TEXTURE_ZOOM = 14;
const MIN_FURROW_ZOOM = 16;
/** Consecutive parcels of one field have the same colour. */
const PARCELS_PER_FIELD = 7;

const GROUND_COLORS: Record<LandUse, string[]> = {
  field: [
    '#b3a27c',
    '#a48f70',
    '#bfb08a',
    '#71834f',
    '#5e7849',
    '#87905c',
    '#978467',
    '#9c9b68',
    '#557046',
  ],
  meadow: ['#667e4a', '#70854f', '#5d7746', '#788954'],
  wood: ['#2c4429', '#314a2b', '#294027'],
  garden: ['#627a46', '#748350', '#7d7d55'],
  house: ['#687d4a', '#748553', '#5d7445', '#828a5c', '#8b8c66'],
  flats: ['#8d8b80', '#7f8470'],
  business: ['#93928b', '#a19d91'],
};

const GRAIN_FILTER =
  '<feColorMatrix values="0 0 0 0 .1  0 0 0 0 .12  0 0 0 0 .07  .5 0 0 0 -.13"/>';

function toPatch({ landUse, parcel }: Plot): Patch {
  const groupIndex = Math.floor(
    Number(parcel.number) / (landUse === 'field' ? PARCELS_PER_FIELD : 1),
  );
  return {
    landUse,
    tone: hashNumbers(groupIndex, parcel.section.charCodeAt(1)),
    geometry: parcel.geometry,
  };
}

/** Returns the direction of the longest edge, in whole degrees. */
function getFurrowAngle(canvas: Canvas, { geometry }: Patch): number {
  const pixels = (geometry.coordinates[0]?.[0] ?? []).map(toLatLon).map(canvas.projectPoint);
  let longest = { x: 0, y: 0 };
  pixels.forEach((end, index) => {
    const start = pixels[index - 1] ?? end;
    const edge = { x: end.x - start.x, y: end.y - start.y };
    if (Math.hypot(edge.x, edge.y) > Math.hypot(longest.x, longest.y)) longest = edge;
  });
  return Math.round(Math.atan2(longest.y, longest.x) / toRadians(1));
}

function drawPatch(canvas: Canvas, patch: Patch, id: string): string {
  const pathData = canvas.traceGeometry(patch.geometry);
  const palette = GROUND_COLORS[patch.landUse];
  const color = palette[Math.floor(patch.tone * palette.length)] ?? VERGE_COLOR;
  // The stroke covers the antialiasing gap between adjacent patches.
  const ground = fillPath(pathData, color, { stroke: color, 'stroke-width': 0.5 });
  if (patch.landUse !== 'field' || canvas.zoom < MIN_FURROW_ZOOM) return ground;
  return (
    ground +
    defineFurrows(canvas, id, getFurrowAngle(canvas, patch)) +
    fillPath(pathData, `url(#${id})`)
  );
}

function drawPatches(canvas: Canvas, patches: Patch[], idPrefix: string): string {
  const ground = patches.map((patch, index) => drawPatch(canvas, patch, idPrefix + index)).join('');
  const woods = patches.filter((patch) => patch.landUse === 'wood');
  if (woods.length === 0 || canvas.zoom < MIN_TEXTURE_ZOOM) return ground;
  const id = `${idPrefix}Canopy`;
  const pathData = woods.map((wood) => canvas.traceGeometry(wood.geometry)).join('');
  return ground + defineCanopy(canvas, id) + fillPath(pathData, `url(#${id})`);
}

function drawWays(canvas: Canvas, fixture: Fixture): string {
  const { pixelsPerMeter } = canvas;
  const strokeWays = (
    kind: WayKind,
    color: string,
    widthM: number,
    attributes?: Attributes,
  ): string =>
    strokePath(traceWays(canvas, fixture, kind), color, widthM * pixelsPerMeter, attributes);
  return [
    strokeWays('track', '#bdb397', 3),
    strokeWays('river', '#3a5230', 28),
    strokeWays('river', '#3f5d5c', 16),
    strokeWays('street', '#9b998e', 7.6),
    strokeWays('mainRoad', '#a3a196', 11.4),
    strokeWays('street', '#77787b', 5),
    strokeWays('mainRoad', '#6f7175', 7.6),
    strokeWays('mainRoad', '#e8e8e2', 0.2, { 'stroke-dasharray': 4 * pixelsPerMeter }),
  ].join('');
}

function drawLocalView(canvas: Canvas, fixture: Fixture): string[] {
  const plots = fixture.findPlots(canvas.paddedBounds);
  // A filter over a print image would be embedded in the PDF as a bitmap of several megabytes.
  const hasGrain = canvas.widthPx === TILE_SIZE_PX && canvas.zoom >= MIN_TEXTURE_ZOOM;
  return [
    defineTrees(),
    fillImage(VERGE_COLOR),
    drawPatches(canvas, listCountrysidePatches(canvas), 'countryside'),
    strokePath(traceWays(canvas, fixture, 'track'), VERGE_COLOR, 8 * canvas.pixelsPerMeter),
    drawPatches(canvas, plots.map(toPatch), 'plot'),
    hasGrain ? drawNoise(canvas, 'grain', 14, GRAIN_FILTER) : '',
    drawWays(canvas, fixture),
    drawAerialDetails(canvas, fixture, plots),
  ];
}

function drawCountryView(canvas: Canvas): string[] {
  return [
    drawTerrain(canvas),
    drawMajorRivers(canvas, '#4a7d96'),
    strokePath(traceLand(canvas, { isFranceOnly: true }), '#ffffffa6', 1),
  ];
}

export function drawSatellite(canvas: Canvas, fixture: Fixture): string {
  const land = isOverview(canvas) ? drawCountryView(canvas) : drawLocalView(canvas, fixture);
  return (
    drawLandAndSea(canvas, SEA, land) +
    drawPlaceNames(canvas, { color: '#fff', haloColor: '#0c1829b3' })
  );
}
