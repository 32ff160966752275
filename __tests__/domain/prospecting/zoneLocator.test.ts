import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { createZoneLocator } from '../../../src/domain/prospecting/zoneLocator';
import { buildGeometry, buildRing, offsetPoint } from '../../support/builders';

it('agrees with Turf on a zone with a slanted edge, a hole and two parts', () => {
  const geometry = buildGeometry({ width: 600, height: 900 }, { x: 700, width: 250, height: 800 });
  geometry.coordinates[0].push(buildRing({ x: 100, y: 100, width: 300, height: 400 }));
  geometry.coordinates[1][0].splice(2, 1);
  const findZone = createZoneLocator([{ geometry }]);
  const offsetM = fc.integer({ min: -50, max: 1000 });

  fc.assert(
    fc.property(offsetM, offsetM, (x, y) => {
      const point = offsetPoint(x + 0.5, y + 0.5);
      expect(findZone(point) !== null).toBe(
        booleanPointInPolygon([point.lon, point.lat], geometry),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
