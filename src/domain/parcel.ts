import { getGeometryBounds } from './bounds';
import type { Bounds, LatLon, MultiPolygon } from './geo';
import { computeGeometryArea, findInteriorPoint } from './geometry';
import type { ParcelReference } from './parcelReference';

export type Parcel = ParcelReference & {
  /** The 14-character reference. */
  id: string;
  /** The city's name, also in an arrondissement. */
  municipality: string;
  sheetNumber: number | null;
  /** The contenance. Null where the cadastre has none, or has 0. */
  registeredAreaM2: number | null;
  geometry: MultiPolygon;
};

/** A parcel with what every spatial join needs, computed once. `point` is inside it. */
export type LocatedParcel = { parcel: Parcel; bounds: Bounds; point: LatLon };

export function locateParcel(parcel: Parcel): LocatedParcel {
  const bounds = getGeometryBounds(parcel.geometry);
  return { parcel, bounds, point: findInteriorPoint(parcel.geometry, bounds) };
}

export type ParcelArea = { areaM2: number; origin: 'registered' | 'measured' };

/** Returns the registered area, or the area measured on the plan when none is registered. */
export function getParcelArea(parcel: Parcel): ParcelArea {
  if (parcel.registeredAreaM2 !== null) {
    return { areaM2: parcel.registeredAreaM2, origin: 'registered' };
  }
  return { areaM2: computeGeometryArea(parcel.geometry), origin: 'measured' };
}
