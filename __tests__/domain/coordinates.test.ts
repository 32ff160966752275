import { formatCoordinates, parseCoordinates, parseDegrees } from '../../src/domain/coordinates';

describe('parseCoordinates', () => {
  it.each([
    '47.200000, -1.550000',
    '47.2,-1.55',
    '47,2 -1,55',
    '47,2 ; -1,55',
    '47,2, -1,55',
    '47,2\t-1,55',
    '(47.2, −1.55)',
    '\u200e47.2, -1.55.',
    'lat : 47.2 lon : -1.55',
    'https://maps.example/@47.2,-1.55,17z',
    '1.55 W 47.2 N',
    '47.2° N, 1.55° W',
    "N 47° 12.000' O 001° 33.000'",
    `47°12'00.0"N 1°33'00.0"W`,
    '47° 12′ 00″ N, 1° 33′ 00″ O',
  ])('reads %j as a point in Nantes', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 47.2, lon: -1.55 });
  });

  it('reads a southern latitude', () => {
    expect(parseCoordinates('-21.1151, 55.5364')).toEqual({ lat: -21.1151, lon: 55.5364 });
  });

  it('reads two positive numbers joined by a bare comma', () => {
    expect(parseCoordinates('48.8566,2.3522')).toEqual({ lat: 48.8566, lon: 2.3522 });
  });

  it.each([
    '95, 2',
    '45, 181',
    '48.85',
    '48,85',
    '48,85°',
    "47°61'N 1°33'W",
    '47 N 1 N',
    '8 boulevard du Port',
  ])('rejects %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('parseDegrees', () => {
  it('accepts a decimal comma', () => {
    expect(parseDegrees(' 48,8566 ', 'lat')).toBe(48.8566);
  });

  it('rejects the hemisphere letter of the other axis', () => {
    expect(parseDegrees('2.35 E', 'lat')).toBeNull();
  });
});

it('formats coordinates with six decimals', () => {
  expect(formatCoordinates({ lat: 47.2, lon: -1.5536214 })).toBe('47.200000, -1.553621');
});
