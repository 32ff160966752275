import fc from 'fast-check';
import { getPointBounds } from '../../src/domain/bounds';
import { computeCoveredShare } from '../../src/domain/clipping';
import { clipToBounds } from '../../src/domain/clipToBounds';
import type { MultiPolygon, Position } from '../../src/domain/geo';
import { buildGeometry, offsetPoint, ORIGIN } from '../support/builders';

const BOUNDS = getPointBounds(ORIGIN, 51);

/** A concave polygon with one vertex per radius, around a centre `eastM` from the origin. */
function buildStarPolygon(eastM: number, radiiM: number[]): MultiPolygon {
  const ring = radiiM.map((radiusM, index): Position => {
    const angle = (2 * Math.PI * index) / radiiM.length;
    const { lat, lon } = offsetPoint(eastM + radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    return [lon, lat];
  });
  return { type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]] };
}

describe('clipToBounds', () => {
  it('preserves the overlap with any shape inside the bounds', () => {
    const square = buildGeometry({ x: -50, y: -50, width: 100, height: 100 });
    const radii = fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 4, maxLength: 20 });

    fc.assert(
      fc.property(fc.integer({ min: -150, max: 150 }), radii, (eastM, radiiM) => {
        const polygon = buildStarPolygon(eastM, radiiM);
        const share = computeCoveredShare(square, [clipToBounds(polygon, BOUNDS)]);
        expect(share).toBeCloseTo(computeCoveredShare(square, [polygon]), 2);
      }),
    );
  });

  it('drops a part outside the bounds', () => {
    const geometry = buildGeometry({ x: 200, width: 10, height: 10 });

    expect(clipToBounds(geometry, BOUNDS).coordinates).toEqual([]);
  });
});
