import { getBoundsSize, getGeometryBounds } from '../../src/domain/bounds';
import type { MultiPolygon, Position } from '../../src/domain/geo';
import type { LandUse } from '../fixtures/fixture';
import { interpolatePosition, METERS_PER_DEGREE } from '../fixtures/grid';
import type { Canvas } from './canvas';

/** A surface of one colour. `tone`, from 0 to 1, picks that colour among those of `landUse`. */
export type Patch = { landUse: LandUse; tone: number; geometry: MultiPolygon };

const CELL_SIZE_M = 380;
const CELL_LON = CELL_SIZE_M / METERS_PER_DEGREE.x;
const CELL_LAT = CELL_SIZE_M / METERS_PER_DEGREE.y;
/** The largest displacement of a cell corner, in cells. */
const MAX_DISPLACEMENT = 2;
const MAX_DETAILED_WIDTH_M = 20_000;

/** Tells whether the image is too wide to show single fields. */
export function isOverview({ bounds }: Canvas): boolean {
  return getBoundsSize(bounds).widthM > MAX_DETAILED_WIDTH_M;
}

/** Returns a pseudo-random number from 0 to 1 that depends only on the arguments. */
export function hashNumbers(first: number, second: number, third = 0): number {
  return Math.abs(Math.sin(first * 12.9898 + second * 78.233 + third * 37.719) * 43_758.5453) % 1;
}

function getCellCorner(column: number, row: number): Position {
  const columnOffset =
    1.6 * Math.sin(row / 4.3 + column / 11) + 0.6 * hashNumbers(column, row, 1) - 0.3;
  const rowOffset =
    1.6 * Math.sin(row / 13 - column / 4.9) + 0.6 * hashNumbers(column, row, 2) - 0.3;
  return [(column + columnOffset) * CELL_LON, (row + rowOffset) * CELL_LAT];
}

/** Woods form clusters, with meadows on their edges. */
function chooseLandUse(column: number, row: number): LandUse {
  const woodDensity =
    Math.sin(column / 3.1 + 2 * Math.sin(row / 5.3)) *
      Math.sin(row / 2.7 + 2 * Math.sin(column / 7.1)) +
    0.6 * hashNumbers(column, row, 3);
  if (woodDensity > 0.85) return 'wood';
  return woodDensity > 0.68 ? 'meadow' : 'field';
}

function createCellPatches(column: number, row: number): Patch[] {
  const isTransposed = hashNumbers(column, row, 4) < 0.5;
  const start = getCellCorner(column, row);
  const end = getCellCorner(column + 1, row + 1);
  const east = getCellCorner(column + 1, row);
  const north = getCellCorner(column, row + 1);
  const getFront = (ratio: number): Position =>
    interpolatePosition(start, isTransposed ? north : east, ratio);
  const getBack = (ratio: number): Position =>
    interpolatePosition(isTransposed ? east : north, end, ratio);

  const landUse = chooseLandUse(column, row);
  const patchCount = landUse === 'wood' ? 1 : 2 + Math.floor(3 * hashNumbers(column, row, 5));
  return Array.from({ length: patchCount }, (_, index) => {
    const [from, to] = [index / patchCount, (index + 1) / patchCount];
    const ring = [getFront(from), getFront(to), getBack(to), getBack(from), getFront(from)];
    return {
      landUse,
      tone: hashNumbers(column, row, 6 + index),
      geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
    };
  });
}

/** Returns the visible part of an unbounded grid of fields, meadows and woods. */
export function listCountrysidePatches(canvas: Canvas): Patch[] {
  const { west, south, east, north } = canvas.bounds;
  const patches: Patch[] = [];
  const firstRow = Math.floor(south / CELL_LAT) - MAX_DISPLACEMENT;
  const lastRow = north / CELL_LAT + MAX_DISPLACEMENT;
  const firstColumn = Math.floor(west / CELL_LON) - MAX_DISPLACEMENT;
  const lastColumn = east / CELL_LON + MAX_DISPLACEMENT;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      patches.push(...createCellPatches(column, row));
    }
  }
  return patches.filter((patch) => canvas.isVisible(getGeometryBounds(patch.geometry)));
}
