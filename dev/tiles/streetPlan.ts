import type { Fixture, LandUse, WayKind } from '../fixtures/fixture';
import type { Canvas } from './canvas';
import { isOverview, listCountrysidePatches, type Patch } from './countryside';
import { drawLandAndSea, drawMajorRivers, drawMountainAreas, traceLand } from './overview';
import { drawPlaceNames } from './placeNames';
import { fillImage, fillPath, strokePath } from './svg';
import { drawNoise } from './textures';
import { drawWayNames, traceWays } from './ways';

const SEA = { deepColor: '#b4d6ea', shallowColor: '#e3f2fa' };
const WATER_COLOR = '#9fcbe6';
const MIN_BOUNDARY_ZOOM = 14;
const MIN_STREET_NAME_ZOOM = 16;

const GROUND_COLORS: Record<LandUse, string> = {
  field: '#f5f4e8',
  meadow: '#e6efd6',
  wood: '#cbe0b8',
  garden: '#e9f0da',
  house: '#eff0e2',
  flats: '#efebe1',
  business: '#ebe7e6',
};

const WOODLAND_FILTER =
  '<feColorMatrix values="0 0 0 0 .8  0 0 0 0 .88  0 0 0 0 .72  7 0 0 0 -3.7"/>';

function drawGround(canvas: Canvas, patches: Omit<Patch, 'tone'>[]): string {
  return Object.entries(GROUND_COLORS)
    .map(([landUse, color]) => {
      const pathData = patches
        .filter((patch) => patch.landUse === landUse)
        .map((patch) => canvas.traceGeometry(patch.geometry))
        .join('');
      return fillPath(pathData, color, {
        stroke: canvas.zoom >= MIN_BOUNDARY_ZOOM ? '#8a866033' : color,
        'stroke-width': 0.5,
      });
    })
    .join('');
}

function drawWays(canvas: Canvas, fixture: Fixture): string {
  const strokeWays = (kind: WayKind, color: string, widthM: number, extraWidthPx: number): string =>
    strokePath(
      traceWays(canvas, fixture, kind),
      color,
      widthM * canvas.pixelsPerMeter + extraWidthPx,
    );
  return [
    strokeWays('track', '#e0dbc6', 6, 0.1),
    strokeWays('track', '#fbfaf3', 4, 0),
    strokeWays('river', GROUND_COLORS.meadow, 36, 0),
    strokeWays('river', WATER_COLOR, 18, 1),
    strokeWays('street', '#c9c6b4', 7.5, 1),
    strokeWays('mainRoad', '#d6bd82', 11, 2.4),
    strokeWays('street', '#fff', 7.5, 0),
    strokeWays('mainRoad', '#fff4cf', 11, 1),
  ].join('');
}

function drawLocalPlan(canvas: Canvas, fixture: Fixture): string[] {
  const plots = fixture.findPlots(canvas.paddedBounds);
  const patches = plots.map(({ landUse, parcel }) => ({ landUse, geometry: parcel.geometry }));
  const buildings = plots
    .flatMap((plot) => plot.buildings)
    .map(({ geometry }) => canvas.traceGeometry(geometry));
  return [
    fillImage(GROUND_COLORS.field),
    drawGround(canvas, listCountrysidePatches(canvas)),
    drawGround(canvas, patches),
    drawWays(canvas, fixture),
    fillPath(buildings.join(''), '#dfcbb8', { stroke: '#c2a88f', 'stroke-width': 0.6 }),
    canvas.zoom >= MIN_STREET_NAME_ZOOM ? drawWayNames(canvas, fixture) : '',
  ];
}

function drawCountryPlan(canvas: Canvas): string[] {
  const france = traceLand(canvas, { isFranceOnly: true });
  return [
    fillImage('#e6e6df'),
    fillPath(france, '#f9f7ec'),
    drawNoise(canvas, 'woodland', 26, WOODLAND_FILTER),
    drawMountainAreas(canvas, '#d8cdb8'),
    drawMajorRivers(canvas, '#84b9dc'),
    strokePath(traceLand(canvas), '#b4b3bd', 0.6),
    strokePath(france, '#8f89a8', 1),
  ];
}

export function drawStreetPlan(canvas: Canvas, fixture: Fixture): string {
  const land = isOverview(canvas) ? drawCountryPlan(canvas) : drawLocalPlan(canvas, fixture);
  return (
    drawLandAndSea(canvas, SEA, land) +
    drawPlaceNames(canvas, { color: '#334155', haloColor: '#ffffffd9' })
  );
}
