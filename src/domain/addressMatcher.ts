import Flatbush from 'flatbush';
import { compareAddresses, type Address, type AddressLink, type ParcelAddresses } from './address';
import { getGeometryBounds } from './bounds';
import { appendToGroup } from './collections';
import type { LatLon } from './geo';
import { computeBoundaryDistance, findInteriorPoint, isPointInGeometry } from './geometry';
import type { Parcel } from './parcel';
import { getMetersPerDegree } from './wgs84';

export const NEARBY_ADDRESS_RADIUS_M = 200;

/** A caller that has the parcel's `findInteriorPoint` passes it, which saves computing it again. */
export type AddressMatcher = (parcel: Parcel, interiorPoint?: LatLon) => ParcelAddresses;

function groupAddressesByParcelId(
  addresses: Address[],
  links: AddressLink[],
): Map<string, Address[]> {
  const addressesById = new Map<string, Address>();
  const groups = new Map<string, Address[]>();
  for (const address of addresses) {
    addressesById.set(address.id, address);
    for (const parcelId of address.parcelIds) appendToGroup(groups, parcelId, address);
  }
  for (const link of links) {
    const address = addressesById.get(link.addressId);
    if (address) appendToGroup(groups, link.parcelId, address);
  }
  return groups;
}

/**
 * Indexes `addresses` once. A parcel's own addresses are those declared for it, linked to it or
 * located inside it. Without any, it gets the address nearest to its interior point, within 200 m;
 * `distanceM` is then measured from that address to the parcel's boundary.
 */
export function createAddressMatcher(addresses: Address[], links: AddressLink[]): AddressMatcher {
  const [firstAddress] = addresses;
  if (!firstAddress) return () => ({ precision: 'municipality' });

  const addressesByParcelId = groupAddressesByParcelId(addresses, links);
  // The tree is in metres, so that its nearest-neighbour search weighs both axes equally.
  const scale = getMetersPerDegree(firstAddress.point.lat);
  const tree = new Flatbush(addresses.length);
  for (const { point } of addresses) tree.add(point.lon * scale.x, point.lat * scale.y);
  tree.finish();

  function findOwnAddresses(parcel: Parcel): Address[] {
    const ownAddresses = new Set(addressesByParcelId.get(parcel.id));
    const { west, south, east, north } = getGeometryBounds(parcel.geometry);
    const indexes = tree.search(west * scale.x, south * scale.y, east * scale.x, north * scale.y);
    for (const index of indexes) {
      const address = addresses[index];
      if (address && isPointInGeometry(address.point, parcel.geometry)) ownAddresses.add(address);
    }
    return [...ownAddresses].sort(compareAddresses);
  }

  function findNearestAddress({ lat, lon }: LatLon): Address | undefined {
    const [index] = tree.neighbors(lon * scale.x, lat * scale.y, 1, NEARBY_ADDRESS_RADIUS_M);
    return index === undefined ? undefined : addresses[index];
  }

  return (parcel, interiorPoint) => {
    const [ownAddress, ...otherAddresses] = findOwnAddresses(parcel);
    if (ownAddress) return { precision: 'exact', addresses: [ownAddress, ...otherAddresses] };

    const address = findNearestAddress(interiorPoint ?? findInteriorPoint(parcel.geometry));
    if (!address) return { precision: 'municipality' };
    const distanceM = Math.ceil(computeBoundaryDistance(address.point, parcel.geometry));
    return { precision: 'nearby', address, distanceM };
  };
}
