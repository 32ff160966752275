import { groupByKey } from './collections';
import type { MultiPolygon } from './geo';
import { computeOverlap, isSliver, type Overlap } from './overlap';
import { mapInTimeSlices } from './scheduling';
import type { Sector, Zone } from './zone';

/** A smaller remainder comes from discarded slivers and from gaps between zones. */
const MIN_UNZONED_SHARE = 0.03;

export type ZoneShare = Overlap & { zone: Zone | Sector };

export type ParcelZoning =
  | {
      /** `localPlan` is a PLU or a similar plan. The largest share decides. */
      status: 'localPlan' | 'carteCommunale';
      /** Largest first. */
      shares: [ZoneShare, ...ZoneShare[]];
      /** The share of the parcel outside every published zone; 0 when negligible. */
      unzonedShare: number;
    }
  | { status: 'nationalRules' }
  | { status: 'nothingPublished' };

/** Largest first; empty for a parcel without a published zone. */
export function listZoneShares(zoning: ParcelZoning): ZoneShare[] {
  return 'shares' in zoning ? zoning.shares : [];
}

/** `polygons` are the features of one zone. */
function buildZoneShare(
  parcelGeometry: MultiPolygon,
  polygons: (Zone | Sector)[],
): ZoneShare | null {
  const geometries = polygons.map((polygon) => polygon.geometry);
  const overlap = computeOverlap(parcelGeometry, geometries);
  if (!polygons[0] || isSliver(overlap)) return null;
  const coordinates = geometries.flatMap((geometry) => geometry.coordinates);
  return { ...overlap, zone: { ...polygons[0], geometry: { type: 'MultiPolygon', coordinates } } };
}

/** Returns null when none of `zones` covers more than a sliver of the parcel. */
export async function computeParcelZoning(
  parcelGeometry: MultiPolygon,
  zones: (Zone | Sector)[],
): Promise<ParcelZoning | null> {
  const polygonsByZone = groupByKey(zones, (zone) => `${zone.planId}:${zone.code}`);
  const candidates = await mapInTimeSlices([...polygonsByZone.values()], (polygons) =>
    buildZoneShare(parcelGeometry, polygons),
  );
  const [mainShare, ...otherShares] = candidates
    .filter((candidate) => candidate !== null)
    .sort((first, second) => second.share - first.share);
  if (!mainShare) return null;

  let remainingShare = 1 - mainShare.share;
  for (const { share } of otherShares) remainingShare -= share;
  return {
    status: mainShare.zone.kind === 'zone' ? 'localPlan' : 'carteCommunale',
    shares: [mainShare, ...otherShares],
    unzonedShare: remainingShare < MIN_UNZONED_SHARE ? 0 : remainingShare,
  };
}
