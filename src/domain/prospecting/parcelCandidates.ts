/** The stages of the parcel pipeline that run on the device. Each yields to the event loop. */
import { getGeometryBounds, mergeBounds } from '../bounds';
import { computeBuiltFootprint, type Building } from '../building';
import type { Bounds } from '../geo';
import { getParcelArea, locateParcel, type LocatedParcel, type Parcel } from '../parcel';
import { mapInTimeSlices } from '../scheduling';
import { createSpatialIndexInTimeSlices } from '../spatialIndex';
import type { Sector, Zone } from '../zone';
import { splitZoneCodes, type ParcelFilters } from './filters';
import type { Footprint, ParcelCandidate } from './rows';
import { createZoneLocator } from './zoneLocator';

function createCandidate(parcel: Parcel): ParcelCandidate {
  const { bounds, point } = locateParcel(parcel);
  return { parcel, bounds, point, area: getParcelArea(parcel), zone: null, footprint: null };
}

export function createCandidates(
  parcels: Parcel[],
  signal?: AbortSignal,
): Promise<ParcelCandidate[]> {
  return mapInTimeSlices(parcels, createCandidate, signal);
}

export function assignZones(
  candidates: ParcelCandidate[],
  zones: (Zone | Sector)[],
  signal?: AbortSignal,
): Promise<ParcelCandidate[]> {
  const findZone = createZoneLocator(zones);
  return mapInTimeSlices(
    candidates,
    (candidate) => ({ ...candidate, zone: findZone(candidate.point) }),
    signal,
  );
}

export async function assignFootprints(
  candidates: ParcelCandidate[],
  buildings: Building[],
  signal?: AbortSignal,
): Promise<ParcelCandidate[]> {
  const index = await createSpatialIndexInTimeSlices(
    buildings,
    ({ geometry }) => getGeometryBounds(geometry),
    signal,
  );

  function computeFootprint({ parcel, bounds, area }: ParcelCandidate): Footprint {
    const builtAreaM2 = computeBuiltFootprint(parcel.geometry, index.findOverlapping(bounds));
    // The registered area can be smaller than the drawn parcel, and so than its footprint.
    return {
      builtAreaM2,
      builtRatio: builtAreaM2 === 0 ? 0 : Math.min(1, builtAreaM2 / area.areaM2),
      unbuiltAreaM2: Math.max(0, area.areaM2 - builtAreaM2),
    };
  }

  return mapInTimeSlices(
    candidates,
    (candidate) => ({ ...candidate, footprint: computeFootprint(candidate) }),
    signal,
  );
}

export function hasZoneFilter({ zoneTypes, zoneCode }: ParcelFilters): boolean {
  return zoneTypes !== undefined || zoneCode !== undefined;
}

function normalizeZoneCode(code: string): string {
  return code.replace(/\s/g, '').toUpperCase();
}

export function filterByZone(
  candidates: ParcelCandidate[],
  filters: ParcelFilters,
): ParcelCandidate[] {
  if (!hasZoneFilter(filters)) return candidates;
  const codes = splitZoneCodes(filters.zoneCode).map(normalizeZoneCode);
  return candidates.filter(({ zone }) => {
    if (!zone) return false;
    if (filters.zoneTypes && !filters.zoneTypes.some((type) => type === zone.type)) return false;
    return codes.length === 0 || codes.includes(normalizeZoneCode(zone.code));
  });
}

export function getParcelsBounds(parcels: LocatedParcel[]): Bounds {
  return mergeBounds(parcels.map(({ bounds }) => bounds));
}
