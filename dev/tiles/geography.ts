/** Approximate positions of the features that the map of France shows at low zoom. */
import type { Position } from '../../src/domain/geo';
import { interpolatePosition } from '../fixtures/grid';

/** An ellipse, rotated clockwise by `angleDegrees`. */
export type Region = { center: Position; radiiKm: [number, number]; angleDegrees?: number };

export const CITIES: Record<string, Position> = {
  Paris: [2.35, 48.86],
  Lille: [3.06, 50.63],
  Strasbourg: [7.75, 48.58],
  Lyon: [4.84, 45.76],
  Marseille: [5.37, 43.3],
  Toulouse: [1.44, 43.6],
  Bordeaux: [-0.58, 44.84],
  Nantes: [-1.55, 47.22],
  Rennes: [-1.68, 48.11],
  Nice: [7.26, 43.71],
  Ajaccio: [8.74, 41.93],
  Limoges: [1.26, 45.83],
};

export const TOWNS: Record<string, Position> = {
  Troyes: [4.08, 48.3],
  Reims: [4.03, 49.26],
  Épernay: [3.96, 49.04],
  Sens: [3.28, 48.2],
  Provins: [3.3, 48.56],
  Auxerre: [3.57, 47.8],
  Laon: [3.62, 49.56],
  Dijon: [5.04, 47.32],
  Orléans: [1.91, 47.9],
  Nancy: [6.18, 48.69],
};

/** Inserts a point beside the middle of each segment, `depth` times over. */
function addMeanders(positions: Position[], depth: number): Position[] {
  if (depth === 0) return positions;
  const refinedPositions = positions.flatMap((end, index): Position[] => {
    const start = positions[index - 1];
    if (!start) return [end];
    const offsetRatio = 0.2 * Math.sin(2.4 * index + depth);
    const [lon, lat] = interpolatePosition(start, end, 0.5);
    return [
      [lon + offsetRatio * (end[1] - start[1]), lat - (offsetRatio * (end[0] - start[0])) / 2],
      end,
    ];
  });
  return addMeanders(refinedPositions, depth - 1);
}

function parsePositions(text: string): Position[] {
  return text.split(' ').map((pair) => {
    const [lon, lat] = pair.split(',');
    return [Number(lon), Number(lat)];
  });
}

/** The Seine, the Loire, the Garonne, the Rhône and the Rhine. */
export const RIVERS = [
  '4.7,47.5 4.1,48.3 3.7,48.55 2.9,48.4 2.35,48.86 1.7,49 1.1,49.4 0.4,49.45',
  '4.2,44.8 4.1,46 3.1,47 2.8,47.55 1.9,47.9 0.7,47.4 0,47.25 -0.8,47.4 -1.55,47.2 -2,47.3',
  '0.7,42.8 0.6,43.1 1.1,43.2 1.44,43.6 1.1,44.05 0.3,44.3 -0.3,44.6 -0.55,44.85 -0.6,45.1',
  '6.15,46.2 5.8,46 5.65,45.6 5.3,45.85 4.84,45.76 4.87,44.9 4.65,44.3 4.8,43.95 4.6,43.45',
  '9,47.65 7.6,47.56 7.8,48.58 8.45,49.4 8.25,50 7.6,50.35 6.95,50.95 6.4,51.75 4.5,51.9',
].map((text) => addMeanders(parsePositions(text), 4));

/** The western and eastern Alps, the Pyrenees and Corsica. */
export const MOUNTAINS: Region[] = [
  { center: [6.8, 45.1], radiiKm: [115, 200], angleDegrees: 12 },
  { center: [10.6, 46.6], radiiKm: [400, 125], angleDegrees: -12 },
  { center: [0.6, 42.7], radiiKm: [230, 55], angleDegrees: 10 },
  { center: [9.05, 42.2], radiiKm: [28, 65] },
];

const DESERT_COLOR = '#cfb183';
const DRY_COLOR = '#a8946ad9';
const CROPLAND_COLOR = '#99966a90';
const FOREST_COLOR = '#25422bcc';

export const LAND_COVERS: (Region & { color: string })[] = [
  { center: [12, 26], radiiKm: [4200, 1900], color: DESERT_COLOR },
  { center: [-3, 39.6], radiiKm: [560, 420], color: DRY_COLOR },
  { center: [1.8, 48.4], radiiKm: [130, 95], color: CROPLAND_COLOR },
  { center: [4, 48.9], radiiKm: [75, 130], color: CROPLAND_COLOR },
  { center: [1, 43.8], radiiKm: [120, 70], color: CROPLAND_COLOR },
  { center: [-0.3, 46.3], radiiKm: [90, 100], color: CROPLAND_COLOR },
  { center: [4.4, 43.7], radiiKm: [150, 55], color: CROPLAND_COLOR },
  { center: [-0.7, 44.3], radiiKm: [75, 100], color: FOREST_COLOR },
  { center: [3, 45.1], radiiKm: [150, 170], color: FOREST_COLOR },
  { center: [5.4, 50], radiiKm: [110, 60], color: FOREST_COLOR },
  { center: [6.6, 47.5], radiiKm: [50, 210], angleDegrees: 22, color: FOREST_COLOR },
];
