/**
 * Builds CQL filters from escaped values. Every geometry names its CRS, which makes the WFS read
 * longitude first; without it the axes swap and the reply is silently empty.
 */
import type { Bounds, LatLon, MultiPolygon, Position } from '../domain/geo';

function quoteText(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

function formatNumber(value: number): string {
  if (!Number.isFinite(value)) throw new RangeError(`value must be finite, received ${value}`);
  return value.toFixed(8).replace(/\.?0+$/, '');
}

function formatPosition([lon, lat]: Position): string {
  return `${formatNumber(lon)} ${formatNumber(lat)}`;
}

function formatList(items: string[]): string {
  return `(${items.join(',')})`;
}

export function matchAll(filters: string[]): string {
  return filters.join(' AND ');
}

export function matchAny(filters: string[]): string {
  return `(${filters.map((filter) => `(${filter})`).join(' OR ')})`;
}

export function matchEqual(column: string, value: string): string {
  return `${column}=${quoteText(value)}`;
}

export function matchOneOf(column: string, values: string[]): string {
  return `${column} IN ${formatList(values.map(quoteText))}`;
}

export function matchAtLeast(column: string, value: number): string {
  return `${column}>=${formatNumber(value)}`;
}

export function matchAtMost(column: string, value: number): string {
  return `${column}<=${formatNumber(value)}`;
}

export function matchNull(column: string): string {
  return `${column} IS NULL`;
}

export function matchBounds(column: string, { west, south, east, north }: Bounds): string {
  return `BBOX(${column},${[west, south, east, north].map(formatNumber).join(',')},'EPSG:4326')`;
}

export function matchPoint(column: string, { lat, lon }: LatLon): string {
  return `INTERSECTS(${column},SRID=4326;POINT(${formatPosition([lon, lat])}))`;
}

export function matchGeometry(column: string, geometry: MultiPolygon): string {
  const parts = geometry.coordinates.map((part) =>
    formatList(part.map((ring) => formatList(ring.map(formatPosition)))),
  );
  return `INTERSECTS(${column},SRID=4326;MULTIPOLYGON${formatList(parts)})`;
}
