import Flatbush from 'flatbush';
import { compareAddresses, type Address, type AddressLink, type ParcelAddresses } from './address';
import { appendToGroup, isNonEmpty, memoize } from './collections';
import type { LatLon } from './geo';
import { computeBoundaryDistance, isPointInGeometry } from './geometry';
import { locateParcel, type LocatedParcel, type Parcel } from './parcel';
import { TREE_NODE_SIZE } from './spatialIndex';
import { getMetersPerDegree } from './wgs84';

export const NEARBY_ADDRESS_RADIUS_M = 200;

/** A caller that has `locateParcel(parcel)` passes it, which saves computing it again. */
export type AddressMatcher = (parcel: Parcel, location?: LocatedParcel) => ParcelAddresses;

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
  const tree = new Flatbush(addresses.length, TREE_NODE_SIZE);
  for (const { point } of addresses) tree.add(point.lon * scale.x, point.lat * scale.y);
  tree.finish();

  function findOwnAddresses({ parcel, bounds }: LocatedParcel): Address[] {
    const ownAddresses = addressesByParcelId.get(parcel.id)?.slice() ?? [];
    const { west, south, east, north } = bounds;
    const indexes = tree.search(west * scale.x, south * scale.y, east * scale.x, north * scale.y);
    for (const index of indexes) {
      const address = addresses[index];
      if (!address || ownAddresses.includes(address)) continue;
      if (isPointInGeometry(address.point, parcel.geometry)) ownAddresses.push(address);
    }
    // An address can be both declared and linked.
    return ownAddresses.length > 1
      ? [...new Set(ownAddresses)].sort(compareAddresses)
      : ownAddresses;
  }

  // Addresses can share a point, and the tree's choice among them depends on its other items.
  const findFirstAddressAt = memoize(({ lat, lon }: LatLon): Address | undefined => {
    const indexes = tree.search(lon * scale.x, lat * scale.y, lon * scale.x, lat * scale.y);
    return indexes.flatMap((index) => addresses[index] ?? []).sort(compareAddresses)[0];
  });

  function findNearestAddress({ lat, lon }: LatLon): Address | undefined {
    const index = tree.neighbors(lon * scale.x, lat * scale.y, 1, NEARBY_ADDRESS_RADIUS_M)[0];
    const address = index === undefined ? undefined : addresses[index];
    return address && findFirstAddressAt(address.point);
  }

  return (parcel, location = locateParcel(parcel)) => {
    const ownAddresses = findOwnAddresses(location);
    if (isNonEmpty(ownAddresses)) return { precision: 'exact', addresses: ownAddresses };

    const address = findNearestAddress(location.point);
    if (!address) return { precision: 'municipality' };
    const distanceM = Math.ceil(computeBoundaryDistance(address.point, parcel.geometry));
    return { precision: 'nearby', address, distanceM };
  };
}
