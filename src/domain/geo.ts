import { z } from 'zod';

/** A WGS84 point, in degrees. */
export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

export const boundsSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

export type Position = [lon: number, lat: number];

/** A closed ring: the last position repeats the first. */
export type Ring = Position[];

/** GeoJSON. Each part lists its outer ring, then its holes. */
export type MultiPolygon = { type: 'MultiPolygon'; coordinates: Ring[][] };

/** A point of a plane; the function that returns it states the unit. */
export type PlanarPoint = { x: number; y: number };

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
