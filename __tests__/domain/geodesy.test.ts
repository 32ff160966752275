import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { computeLineLength, computePolygonArea } from '../../src/domain/geodesy';
import { buildCorners } from '../support/builders';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };

function measureWithGeographicLib(points, isLine) {
  const polygon = Geodesic.WGS84.Polygon(isLine);
  for (const { lat, lon } of points) polygon.AddPoint(lat, lon);
  const { area, perimeter } = polygon.Compute(false, true);
  return isLine ? perimeter : Math.abs(area);
}

function generateNumber(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

/** Generates vertices around a centre anywhere between the polar circles. */
function generateShape(maxRadiusM) {
  const radii = fc.array(generateNumber(0, 1), { minLength: 3, maxLength: 12 });
  return fc
    .tuple(generateNumber(-66, 66), generateNumber(-180, 180), radii)
    .map(([lat, lon, ratios]) =>
      ratios.map((ratio, index) => {
        const azimuth = (360 * index) / ratios.length;
        const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lon, azimuth, ratio * maxRadiusM);
        return { lat: lat2, lon: lon2 };
      }),
    );
}

describe.each([
  { size: '20 m', maxRadiusM: 10, relativeTolerance: 1e-6 },
  { size: '10 km', maxRadiusM: 5000, relativeTolerance: 1e-6 },
  { size: '1,000 km', maxRadiusM: 500_000, relativeTolerance: 1e-3 },
])('shapes up to $size across', ({ maxRadiusM, relativeTolerance }) => {
  it('have the area that GeographicLib computes', () => {
    const property = fc.property(generateShape(maxRadiusM), (points) => {
      const expected = measureWithGeographicLib(points, false);
      const error = Math.abs(computePolygonArea(points) - expected);
      expect(error).toBeLessThanOrEqual(Math.max(0.01, expected * relativeTolerance));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('have the length that GeographicLib computes', () => {
    const property = fc.property(generateShape(maxRadiusM), (points) => {
      const expected = measureWithGeographicLib(points, true);
      const error = Math.abs(computeLineLength(points) - expected);
      expect(error).toBeLessThanOrEqual(Math.max(0.001, expected * relativeTolerance));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

it('stays finite for poles, antipodes and repeated points', () => {
  const point = fc.record({
    lat: fc.oneof(fc.constantFrom(-90, 0, 90), generateNumber(-90, 90)),
    lon: fc.oneof(fc.constantFrom(-180, 0, 179.9, 180), generateNumber(-180, 180)),
  });
  const property = fc.property(fc.array(point), (points) => {
    expect(Number.isFinite(computePolygonArea(points) + computeLineLength(points))).toBe(true);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('measures a clockwise polygon as a positive area', () => {
  const clockwiseCorners = buildCorners({ width: 20, height: 10 }).reverse();

  expect(computePolygonArea(clockwiseCorners)).toBeCloseTo(200, 2);
});
