import { formatPostalAddress, type ParcelAddresses } from '../domain/address';
import type { Parcel } from '../domain/parcel';
import { formatParcelLabel, type ParcelReference } from '../domain/parcelReference';
import type { Localization } from './localization';

/** Returns a title such as "Parcel AB 123". */
export function describeParcel(reference: ParcelReference, { t }: Localization): string {
  return t('parcel.title', { label: formatParcelLabel(reference) });
}

/** Returns one line that locates the parcel. A neighbour's address is marked as nearby. */
export function describeParcelAddress(
  parcel: Parcel,
  addresses: ParcelAddresses | undefined,
  { t, formatDistance }: Localization,
): string {
  if (addresses?.precision === 'exact') return formatPostalAddress(addresses.addresses[0]);
  if (addresses?.precision !== 'nearby') return parcel.municipality;
  return t('parcel.nearbyAddress', {
    address: formatPostalAddress(addresses.address),
    distance: formatDistance(addresses.distanceM),
  });
}
