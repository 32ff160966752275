import { z } from 'zod';
import { getBoundsSize, getPointBounds, isPointInBounds } from '../bounds';
import { boundsSchema, latLonSchema, type Bounds, type LatLon } from '../geo';
import { municipalitySchema } from '../municipality';
import { getMetersPerDegree } from '../wgs84';

export const NEARBY_RADIUS_M = 500;

/** About twice what a phone shows at zoom 13. */
export const MAX_VIEW_AREA_KM2 = 100;

export const searchExtentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('view'), bounds: boundsSchema }),
  z.object({ kind: z.literal('municipality'), municipality: municipalitySchema }),
  // The circle of NEARBY_RADIUS_M around an interior point of a parcel.
  z.object({
    kind: z.literal('nearby'),
    center: latLonSchema,
    parcelLabel: z.string(),
    municipalityName: z.string(),
  }),
]);
export type SearchExtent = z.infer<typeof searchExtentSchema>;

/** An extent defined by geometry rather than by an INSEE code. */
export type SpatialExtent = Exclude<SearchExtent, { kind: 'municipality' }>;

export function getExtentBounds(extent: SpatialExtent): Bounds {
  return extent.kind === 'view' ? extent.bounds : getPointBounds(extent.center, NEARBY_RADIUS_M);
}

export function isExtentTooLarge(extent: SearchExtent): boolean {
  if (extent.kind !== 'view') return false;
  const { widthM, heightM } = getBoundsSize(extent.bounds);
  // The width is negative for a view across the antimeridian.
  return Math.abs(widthM * heightM) > MAX_VIEW_AREA_KM2 * 1_000_000;
}

export function isPointInExtent(point: LatLon, extent: SpatialExtent): boolean {
  if (extent.kind === 'view') return isPointInBounds(point, extent.bounds);
  const { lat, lon } = extent.center;
  const scale = getMetersPerDegree(lat);
  return Math.hypot((point.lon - lon) * scale.x, (point.lat - lat) * scale.y) <= NEARBY_RADIUS_M;
}
