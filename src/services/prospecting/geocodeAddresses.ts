import type { AddressQuery } from '../../api/batchGeocoderSource';
import { formatStreetAddress, type Address } from '../../domain/address';
import type { GeocodedAddress } from '../../domain/prospecting/rowAddress';
import { mapInTimeSlices } from '../../domain/scheduling';
import type { SearchContext } from './searchContext';

type DeclaredAddress = Pick<Address, 'houseNumber' | 'street' | 'inseeCode'>;

function getAddressKey(address: DeclaredAddress): string {
  return `${address.inseeCode} ${formatStreetAddress(address)}`;
}

/** Geocodes each distinct address once, and returns a function that looks the results up. */
export async function geocodeAddresses(
  { sources, signal, reportStep }: SearchContext,
  addresses: DeclaredAddress[],
): Promise<(address: DeclaredAddress) => GeocodedAddress | null> {
  reportStep('geocoding');
  const queries: AddressQuery[] = [];
  const indexesByKey = new Map<string, number>();

  function addQuery(address: DeclaredAddress): void {
    const key = getAddressKey(address);
    if (address.street === '' || indexesByKey.has(key)) return;
    indexesByKey.set(key, queries.length);
    queries.push({ text: formatStreetAddress(address), inseeCode: address.inseeCode });
  }

  await mapInTimeSlices(addresses, addQuery, signal);
  const results = await sources.batchGeocoder.geocodeAddresses(queries, {
    signal,
    onProgress: (progress) => reportStep('geocoding', progress),
  });
  return (address) => {
    const index = indexesByKey.get(getAddressKey(address));
    return index === undefined ? null : (results[index] ?? null);
  };
}
