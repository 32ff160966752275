import {
  matchAll,
  matchAny,
  matchAtLeast,
  matchAtMost,
  matchBounds,
  matchEqual,
  matchOneOf,
  matchPoint,
} from '../../src/api/cql';

it('keeps a quote inside its text value', () => {
  expect(matchOneOf('nom', ["L'Isle", "x' OR '1'='1"])).toBe(
    "nom IN ('L''Isle','x'' OR ''1''=''1')",
  );
});

it.each([
  [0, '0'],
  [2000, '2000'],
  [1e-7, '0.0000001'],
  [-1.5, '-1.5'],
])('writes %d as the plain decimal %s', (value, expectedText) => {
  expect(matchAtLeast('area', value)).toBe(`area>=${expectedText}`);
});

it('rejects a number that is not finite', () => {
  expect(() => matchAtMost('area', NaN)).toThrow(RangeError);
});

it('writes a bounding box longitude first, with its CRS', () => {
  expect(matchBounds('geom', { west: 2, south: 48, east: 2.5, north: 48.5 })).toBe(
    "BBOX(geom,2,48,2.5,48.5,'EPSG:4326')",
  );
});

it('writes a point longitude first, with its CRS', () => {
  expect(matchPoint('geom', { lat: 48.5, lon: 2 })).toBe(
    'INTERSECTS(geom,SRID=4326;POINT(2 48.5))',
  );
});

it('keeps alternatives together inside a conjunction', () => {
  const filter = matchAll([
    matchEqual('a', '1'),
    matchAny([matchEqual('b', '2'), matchEqual('c', '3')]),
  ]);

  expect(filter).toBe("a='1' AND ((b='2') OR (c='3'))");
});
