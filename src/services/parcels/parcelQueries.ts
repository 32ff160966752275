import type { ParcelAddresses } from '../../domain/address';
import { createAddressMatcher, NEARBY_ADDRESS_RADIUS_M } from '../../domain/addressMatcher';
import { expandBounds, getGeometryBounds } from '../../domain/bounds';
import type { Parcel } from '../../domain/parcel';
import type { ParcelReference } from '../../domain/parcelReference';
import { getTileBounds, type TileCoordinate } from '../../domain/webMercator';
import { createCachedQuery } from '../cachedQuery';
import { settleSupplementary } from '../fetchSupplementary';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

/** Parcels load by cells of this tile grid, about 400 m wide, so no request names an exact point. */
export const PARCEL_CELL_ZOOM = 16;

export function getParcelCellQuery(context: ServiceContext, cell: TileCoordinate): Query<Parcel[]> {
  return createCachedQuery(context, ['parcelCell', cell.x, cell.y], async () => {
    const { records } = await context.sources.parcels.listParcelsInBounds(getTileBounds(cell));
    return records;
  });
}

/** Returns the parcels with the section and number of `reference`, under every prefix. */
export function getParcelsByNumberQuery(
  { sources }: ServiceContext,
  { inseeCode, section, number }: ParcelReference,
): Query<Parcel[]> {
  return {
    queryKey: ['parcelsByNumber', inseeCode, section, number],
    queryFn: () => sources.parcels.findParcelsByNumber({ inseeCode, section, number }),
  };
}

/** Bypasses the file cache, for a document that prints its retrieval date. */
export function getCurrentAddressesQuery(
  { sources }: ServiceContext,
  parcel: Parcel,
): Query<ParcelAddresses> {
  return {
    queryKey: ['currentAddresses', parcel.id],
    async queryFn() {
      const bounds = expandBounds(getGeometryBounds(parcel.geometry), NEARBY_ADDRESS_RADIUS_M);
      const [addresses, links] = await Promise.all([
        sources.addresses.listAddresses(bounds),
        settleSupplementary(sources.addresses.listAddressLinks(bounds)),
      ]);
      // Without the links, an address whose point is in the road is reported as nearby.
      const linkRecords = links.status === 'verified' ? links.value.records : [];
      return createAddressMatcher(addresses.records, linkRecords)(parcel);
    },
  };
}

/** A cached list is always refreshed: it can date from a failure of the link layer. */
export function getParcelAddressesQuery(
  context: ServiceContext,
  parcel: Parcel,
): Query<ParcelAddresses> {
  const fetchAddresses = (): Promise<ParcelAddresses> =>
    context.queryClient.fetchQuery(getCurrentAddressesQuery(context, parcel));
  return createCachedQuery(context, ['parcelAddresses', parcel.id], fetchAddresses, {
    maxAgeMs: 0,
  });
}
