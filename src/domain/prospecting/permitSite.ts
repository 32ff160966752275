import { expandBounds, isPointInBounds } from '../bounds';
import { groupByKey } from '../collections';
import type { LatLon } from '../geo';
import { computeBoundaryDistance, findInteriorPoint } from '../geometry';
import { getCityCode, isArrondissementCode } from '../inseeCode';
import type { Parcel } from '../parcel';
import { DEFAULT_PREFIX } from '../parcelReference';
import type { CitedParcel, Permit } from '../permit';
import {
  buildRowAddress,
  type GeocodedAddress,
  type PostalLocality,
  type RowAddress,
} from './rowAddress';
import type { RowPosition } from './rows';
import { getExtentBounds, type SearchExtent } from './searchExtent';

/** Farther from the declared address, a parcel only shares its number with the cited one. */
const MAX_PARCEL_DISTANCE_M = 500;
/** From this score, a geocoder match is taken to be on the declared street. */
const MIN_RELIABLE_SCORE = 0.65;

export type PermitSite = {
  permit: Permit;
  geocodedAddress: GeocodedAddress | null;
  /** The cited parcels that still exist. */
  parcels: Parcel[];
  position: RowPosition | null;
  /** The parcel or the address can name the arrondissement that the permit does not. */
  inseeCode: string;
};

function getCitationKey(inseeCode: string, { section, number }: CitedParcel): string {
  return `${getCityCode(inseeCode)}${section}${number}`;
}

/** A citation has no prefix, so `candidates` can lie in several districts or former communes. */
function selectParcels(candidates: Parcel[], addressPoint: LatLon | undefined): Parcel[] {
  const groups = groupByKey(candidates, ({ inseeCode, prefix }) => `${inseeCode}${prefix}`);
  if (!addressPoint) return groups.size === 1 ? candidates : [];
  if (groups.size === 1 && candidates[0]?.prefix === DEFAULT_PREFIX) return candidates;

  let nearestGroup: Parcel[] = [];
  let nearestDistanceM = MAX_PARCEL_DISTANCE_M;
  for (const group of groups.values()) {
    for (const { geometry } of group) {
      const distanceM = computeBoundaryDistance(addressPoint, geometry);
      if (distanceM > nearestDistanceM) continue;
      nearestGroup = group;
      nearestDistanceM = distanceM;
    }
  }
  return nearestGroup;
}

function getPosition(
  parcel: Parcel | undefined,
  addressPoint: LatLon | undefined,
): RowPosition | null {
  if (parcel) return { point: findInteriorPoint(parcel.geometry), isApproximate: false };
  return addressPoint ? { point: addressPoint, isApproximate: true } : null;
}

/** Drops the permits whose address is far outside `extent`, so that their parcels are not requested. */
export function filterPermitsByAddress(
  extent: SearchExtent,
  permits: Permit[],
  findMatch: (permit: Permit) => GeocodedAddress | null,
): Permit[] {
  if (extent.kind === 'municipality') return permits;
  const bounds = expandBounds(getExtentBounds(extent), MAX_PARCEL_DISTANCE_M);
  return permits.filter((permit) => {
    const match = findMatch(permit);
    // The point of a whole street, or of a weak match, can be far from the site.
    const isReliable = match && match.houseNumber !== '' && match.score >= MIN_RELIABLE_SCORE;
    return !isReliable || isPointInBounds(match.point, bounds);
  });
}

/** Returns a function that positions a permit by its parcels among `parcels`, then by its address. */
export function createSiteLocator(
  parcels: Parcel[],
): (permit: Permit, geocodedAddress: GeocodedAddress | null) => PermitSite {
  const parcelsByCitation = groupByKey(parcels, (parcel) =>
    getCitationKey(parcel.inseeCode, parcel),
  );

  return (permit, geocodedAddress) => {
    const candidates = permit.citedParcels
      .flatMap((cited) => parcelsByCitation.get(getCitationKey(permit.inseeCode, cited)) ?? [])
      .filter(
        ({ inseeCode }) =>
          inseeCode === permit.inseeCode || !isArrondissementCode(permit.inseeCode),
      );
    const siteParcels = selectParcels(candidates, geocodedAddress?.point);
    return {
      permit,
      geocodedAddress,
      parcels: siteParcels,
      position: getPosition(siteParcels[0], geocodedAddress?.point),
      inseeCode: (siteParcels[0] ?? geocodedAddress ?? permit).inseeCode,
    };
  };
}

/** The house number is always the declared one: the geocoder can match a neighbour's. */
export function getDeclaredAddress(
  { permit, geocodedAddress }: PermitSite,
  locality: PostalLocality,
): RowAddress {
  // Applicants sometimes declare the INSEE code as the postcode.
  const declaredPostcode = permit.postcode === permit.inseeCode ? '' : permit.postcode;
  // The geocoder's spelling replaces the declared street, which is often truncated.
  const match =
    geocodedAddress && geocodedAddress.score >= MIN_RELIABLE_SCORE ? geocodedAddress : null;
  return buildRowAddress(
    { houseNumber: permit.houseNumber, street: match?.street ?? permit.street },
    { ...locality, postcode: match?.postcode || declaredPostcode || locality.postcode },
  );
}
