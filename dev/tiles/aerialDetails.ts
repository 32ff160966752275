import { expandBounds, isPointInBounds } from '../../src/domain/bounds';
import { toLatLon, type LatLon } from '../../src/domain/geo';
import { computeBoundaryDistance, isPointInGeometry } from '../../src/domain/geometry';
import type { Fixture, LandUse, Plot, Way } from '../fixtures/fixture';
import { interpolatePosition, METERS_PER_DEGREE } from '../fixtures/grid';
import { createRandom, type Random } from '../fixtures/random';
import type { Canvas } from './canvas';
import { drawBuildingShadows, drawRoof } from './roofs';
import { strokePath } from './svg';
import { drawTree, pickTreeVariant } from './textures';
import { listVisibleWays } from './ways';

const MIN_TREE_ZOOM = 15;
const MIN_GARDEN_ZOOM = 16;
const HOUSE_ROOF_COLORS = [
  '#a5674c',
  '#94604b',
  '#b27a5c',
  '#7f5a4b',
  '#666c76',
  '#565d68',
  '#8b7466',
];
const BUSINESS_ROOF_COLORS = ['#b9bcbc', '#8e959b', '#a39a8e'];
const MAX_TREE_COUNTS: Partial<Record<LandUse, number>> = {
  house: 8,
  garden: 7,
  meadow: 6,
  flats: 1,
};
const MIN_DRIVEWAY_LENGTH_M = 2.5;
const RIVER_BANK_OFFSET_M = 12;

type PlotPainter = (canvas: Canvas, plot: Plot, random: Random) => string;

function drawRandomTree(canvas: Canvas, point: LatLon, radiusM: number, random: Random): string {
  const radiusPx = radiusM * random.nextFloat(0.5, 1.2) * canvas.pixelsPerMeter;
  return drawTree(canvas.projectPoint(point), radiusPx, pickTreeVariant(random));
}

const drawDriveway: PlotPainter = (
  canvas,
  { addresses: [address], buildings: [house], parcel },
  random,
) => {
  const [frontStart, frontEnd] = house?.geometry.coordinates[0]?.[0] ?? [];
  if (!address || !house || !frontStart || !frontEnd) return '';
  if (!isPointInGeometry(address.point, parcel.geometry)) return '';
  const door = toLatLon(interpolatePosition(frontStart, frontEnd, 0.5));
  if (computeBoundaryDistance(door, parcel.geometry) < MIN_DRIVEWAY_LENGTH_M) return '';
  const pathData = canvas.traceLine([address.point, door]) + canvas.traceGeometry(house.geometry);
  const color = random.pickItem(['#b3ab98', '#9c9a90', '#c0b7a2']);
  return strokePath(pathData, color, 3 * canvas.pixelsPerMeter, {
    'stroke-linecap': 'square',
    'stroke-linejoin': 'miter',
  });
};

const drawHedge: PlotPainter = (canvas, { landUse, parcel }, random) => {
  if (!MAX_TREE_COUNTS[landUse]) return '';
  const dashesPx = [40, 14, 2, 3, 22, 26].map((lengthM) =>
    (lengthM * random.nextFloat(0.4, 1.4) * canvas.pixelsPerMeter).toFixed(1),
  );
  const widthPx = random.nextFloat(0.8, 1.8) * canvas.pixelsPerMeter;
  return strokePath(canvas.traceGeometry(parcel.geometry), '#2e4427d9', widthPx, {
    'stroke-dasharray': dashesPx.join(' '),
  });
};

const drawGardenTrees: PlotPainter = (canvas, { landUse, parcel, center }, random) => {
  const ring = parcel.geometry.coordinates[0]?.[0] ?? [];
  const treeCount = random.nextInteger(0, MAX_TREE_COUNTS[landUse] ?? 0);
  const isMeadow = landUse === 'meadow';
  return Array.from({ length: treeCount }, () => {
    const ratio = random.nextFloat(isMeadow ? 0.8 : 0.2, 0.92);
    const position = interpolatePosition([center.lon, center.lat], random.pickItem(ring), ratio);
    return drawRandomTree(canvas, toLatLon(position), isMeadow ? 6.5 : 3.6, random);
  }).join('');
};

const drawRoofs: PlotPainter = (canvas, { landUse, buildings }, random) => {
  const color = random.pickItem(landUse === 'business' ? BUSINESS_ROOF_COLORS : HOUSE_ROOF_COLORS);
  const hipRatio = landUse === 'house' ? random.pickItem([0, 0.26]) : 0;
  return buildings.map((building) => drawRoof(canvas, building, color, hipRatio)).join('');
};

function drawRiverTrees(canvas: Canvas, { points }: Way): string {
  const searchBounds = expandBounds(canvas.paddedBounds, 2 * RIVER_BANK_OFFSET_M);
  return points
    .filter((point) => isPointInBounds(point, searchBounds))
    .flatMap(({ lat, lon }) => {
      const random = createRandom(lon, 'riverTrees');
      return [-1.3, -1, 1, 1.3].map((side) => {
        const point = {
          lat: lat + (side * RIVER_BANK_OFFSET_M) / METERS_PER_DEGREE.y,
          lon: lon + random.nextFloat(-12, 12) / METERS_PER_DEGREE.x,
        };
        return drawRandomTree(canvas, point, 7, random);
      });
    })
    .join('');
}

/** Draws what stands on the ground: driveways, hedges, trees and buildings. */
export function drawAerialDetails(canvas: Canvas, fixture: Fixture, plots: Plot[]): string {
  // A generator per plot makes a plot look the same in every tile that it overlaps.
  const paintPlots = (paint: PlotPainter, streamName: string): string =>
    plots
      .filter(({ landUse }) => landUse !== 'field' && landUse !== 'wood')
      .map((plot) => paint(canvas, plot, createRandom(fixture.seed, plot.parcel.id + streamName)))
      .join('');

  const elements: string[] = [];
  if (canvas.zoom >= MIN_GARDEN_ZOOM) {
    elements.push(paintPlots(drawHedge, 'hedge'), paintPlots(drawDriveway, 'driveway'));
  }
  if (canvas.zoom >= MIN_TREE_ZOOM) {
    const rivers = listVisibleWays(canvas, fixture, 'river');
    elements.push(
      paintPlots(drawGardenTrees, 'trees'),
      ...rivers.map((river) => drawRiverTrees(canvas, river)),
    );
  }
  const buildings = plots.flatMap((plot) => plot.buildings);
  elements.push(drawBuildingShadows(canvas, buildings), paintPlots(drawRoofs, 'roofs'));
  return elements.join('');
}
