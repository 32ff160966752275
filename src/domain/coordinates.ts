import type { LatLon } from './geo';

export type Axis = keyof LatLon;

export const MAX_DEGREES: Record<Axis, number> = { lat: 90, lon: 180 };

const NUMBER = '\\d+(?:[.,]\\d+)?';
const ANGLE = `${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
/** `O` is ouest (west). */
const HEMISPHERE = '[NSEWO]';
const COORDINATE_PATTERNS = [`[+-]?${ANGLE}`, `${ANGLE} ?${HEMISPHERE}`, `${HEMISPHERE} ?${ANGLE}`];
const COORDINATE_REGEX = new RegExp(`^(?:${COORDINATE_PATTERNS.join('|')})$`);
const PAIR_REGEXES = COORDINATE_PATTERNS.map(
  (pattern) => new RegExp(`^(${pattern})[ ,;/]+(${pattern})$`),
);
/** `48,85` is one number with a decimal comma, not a pair of integers. */
const SINGLE_NUMBER_REGEX = new RegExp(`^[+-]?${NUMBER} ?°?$`);

/** A map link has the pair after `@`. */
const MAP_LINK_REGEX = /^.*@(-?[\d.]+,-?[\d.]+).*$/;
/** Invisible marks, axis labels and a final full stop. */
const IGNORED_TEXT_REGEX =
  /[\u200b-\u200f]|\b(?:LATITUDE|LONGITUDE|LAT|LONG?|LNG)\b\s*[:=]?|\.\s*$/g;

/** `axis` is null without a hemisphere letter. */
type Coordinate = { degrees: number; axis: Axis | null };

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(MAP_LINK_REGEX, '$1')
    .replace(IGNORED_TEXT_REGEX, ' ')
    .replace(/[−–—‑]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\s]+/g, ' ')
    .trim();
}

function getAxis(text: string): Axis | null {
  if (/[NS]/.test(text)) return 'lat';
  return /[EWO]/.test(text) ? 'lon' : null;
}

function readCoordinate(text: string): Coordinate | null {
  if (!COORDINATE_REGEX.test(text)) return null;
  const numbers = text.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  if (minutes >= 60 || seconds >= 60) return null;
  const sign = /[-SWO]/.test(text) ? -1 : 1;
  return { degrees: sign * (degrees + minutes / 60 + seconds / 3600), axis: getAxis(text) };
}

/** Reads one coordinate of `axis` in degrees, without checking its range. */
export function parseDegrees(text: string, axis: Axis): number | null {
  const coordinate = readCoordinate(normalizeSymbols(text));
  if (!coordinate || (coordinate.axis ?? axis) !== axis) return null;
  return coordinate.degrees;
}

/** Reads a decimal or sexagesimal pair. The latitude is first unless letters say otherwise. */
export function parseCoordinates(text: string): LatLon | null {
  const normalizedText = normalizeSymbols(text);
  if (SINGLE_NUMBER_REGEX.test(normalizedText)) return null;
  for (const regex of PAIR_REGEXES) {
    const [, first, second] = regex.exec(normalizedText) ?? [];
    if (!first || !second) continue;
    const isLongitudeFirst = getAxis(first) === 'lon';
    const lat = parseDegrees(isLongitudeFirst ? second : first, 'lat');
    const lon = parseDegrees(isLongitudeFirst ? first : second, 'lon');
    if (lat === null || lon === null) return null;
    const isInRange = Math.abs(lat) <= MAX_DEGREES.lat && Math.abs(lon) <= MAX_DEGREES.lon;
    return isInRange ? { lat, lon } : null;
  }
  return null;
}

/** Returns `lat, lon` with 6 decimals, and decimal points in every language. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}
