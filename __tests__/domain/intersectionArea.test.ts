import { array, assert, boolean, integer, property, record } from 'fast-check';
import polygonClipping from 'polygon-clipping';
import type { MultiPolygon, Ring } from '../../src/domain/geo';
import { computeGeometryArea } from '../../src/domain/geometry';
import { computeIntersectionArea } from '../../src/domain/intersectionArea';
import { buildGeometry, buildRing, offsetPoint } from '../support/builders';

const parcel = buildGeometry({ width: 30, height: 20 });

/** A simple polygon, often concave, of either winding. */
const anyPolygon = record({
  centerX: integer({ min: 0, max: 30 }),
  radiiM: array(integer({ min: 2, max: 30 }), { minLength: 3, maxLength: 12 }),
  isClockwise: boolean(),
}).map(({ centerX, radiiM, isClockwise }): MultiPolygon => {
  const ring: Ring = radiiM.map((radiusM, index) => {
    const angle = ((isClockwise ? -2 : 2) * Math.PI * index) / radiiM.length;
    const { lat, lon } = offsetPoint(
      centerX + radiusM * Math.cos(angle),
      radiusM * Math.sin(angle),
    );
    return [lon, lat];
  });
  return { type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]] };
});

it.each([
  ['inside', { x: 5, y: 5, width: 10, height: 10 }, 100],
  ['across a corner', { x: 25, y: 16, width: 10, height: 10 }, 20],
  ['identical', { width: 30, height: 20 }, 600],
  ['outside, along an edge', { y: 20, width: 30, height: 10 }, 0],
  ['outside, to the south', { y: -50, width: 10, height: 10 }, 0],
])('measures a rectangle that is %s', (_name, rectangle, expectedM2) => {
  expect(computeIntersectionArea(buildGeometry(rectangle), parcel)).toBeCloseTo(expectedM2, 1);
});

it('adds up the parts of a geometry', () => {
  const parts = buildGeometry({ width: 5, height: 4 }, { x: 10, width: 5, height: 6 });

  expect(computeIntersectionArea(parts, parcel)).toBeCloseTo(50, 1);
});

it('subtracts overlapping holes once', () => {
  const [first, second] = [5, 10].map((x): MultiPolygon => ({
    type: 'MultiPolygon',
    coordinates: [
      [buildRing({ width: 30, height: 20 }), buildRing({ x, y: 5, width: 10, height: 10 })],
    ],
  }));

  expect(computeIntersectionArea(first, second)).toBeCloseTo(450, 1);
});

it('agrees with polygon-clipping on any two polygons', () => {
  assert(
    property(anyPolygon, anyPolygon, (first, second) => {
      const coordinates = polygonClipping.intersection(first.coordinates, second.coordinates);
      const expectedM2 = computeGeometryArea({ type: 'MultiPolygon', coordinates });

      expect(computeIntersectionArea(first, second)).toBeCloseTo(expectedM2, 1);
    }),
    { seed: 5, numRuns: 300 },
  );
});
