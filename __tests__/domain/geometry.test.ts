import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Ring } from '../../src/domain/geo';
import { findInteriorPoint } from '../../src/domain/geometry';
import { offsetPoint } from '../support/builders';

/** `path` lists `east,north` offsets in metres. */
function buildPolygon(path: string): MultiPolygon {
  const ring: Ring = path.split(' ').map((offset) => {
    const [eastM, northM] = offset.split(',').map(Number);
    const { lat, lon } = offsetPoint(eastM, northM);
    return [lon, lat];
  });
  return { type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]] };
}

it.each([
  ['a plot with an access strip', '0,0 100,0 100,2 40,2 40,40 0,40'],
  ['a U-shaped plot', '0,0 40,0 40,40 35,40 35,5 5,5 5,40 0,40'],
])('finds a point inside %s', (_name, path) => {
  const geometry = buildPolygon(path);

  const { lat, lon } = findInteriorPoint(geometry);

  expect(booleanPointInPolygon([lon, lat], geometry, { ignoreBoundary: true })).toBe(true);
});
