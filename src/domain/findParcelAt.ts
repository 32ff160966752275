import { areBoundsOverlapping, getGeometryBounds, getPointBounds } from './bounds';
import type { LatLon } from './geo';
import { computeBoundaryDistance, isPointInGeometry } from './geometry';
import type { Parcel } from './parcel';

/** Returns the parcel that contains `point`, or else the nearest boundary within `snapRadiusM`. */
export function findParcelAt(parcels: Parcel[], point: LatLon, snapRadiusM: number): Parcel | null {
  const searchBounds = getPointBounds(point, snapRadiusM);
  let nearestParcel: Parcel | null = null;
  let nearestDistanceM = snapRadiusM;
  for (const parcel of parcels) {
    if (!areBoundsOverlapping(getGeometryBounds(parcel.geometry), searchBounds)) continue;
    if (isPointInGeometry(point, parcel.geometry)) return parcel;
    const distanceM = computeBoundaryDistance(point, parcel.geometry);
    if (distanceM <= nearestDistanceM) {
      nearestParcel = parcel;
      nearestDistanceM = distanceM;
    }
  }
  return nearestParcel;
}
