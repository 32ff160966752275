import { useQuery } from '@tanstack/react-query';
import type { Parcel } from '../domain/parcel';
import { describeParcelAddress } from '../i18n/describeParcel';
import { getParcelAddressesQuery } from '../services/parcels/parcelQueries';
import { useLocalization } from './useLocalization';
import { useServices } from './useServices';

/** Returns the parcel's main address, and its municipality until that has loaded. */
export function useParcelAddressLine(parcel: Parcel): string {
  const { data: addresses } = useQuery(getParcelAddressesQuery(useServices(), parcel));
  return describeParcelAddress(parcel, addresses, useLocalization());
}
