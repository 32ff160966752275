import type { Address, ParcelAddresses, StreetAddress } from '../address';

/** `postcode` is empty when unknown. */
export type PostalLocality = Pick<Address, 'postcode' | 'municipality' | 'inseeCode'>;

/**
 * A `nearby` address is a neighbour's, `distanceM` from the parcel's boundary. With `municipality`,
 * `houseNumber` and `street` are empty.
 */
export type RowAddress = StreetAddress &
  PostalLocality &
  ({ precision: 'exact' | 'street' | 'municipality' } | { precision: 'nearby'; distanceM: number });

/** A geocoder match. `score` goes from 0 to 1, and `houseNumber` is empty for a street. */
export type GeocodedAddress = Address & { score: number };

/** A number or a range, with its suffix. A separate `R` abbreviates "rue" and is not a suffix. */
const NUMBERED_STREET_REGEX =
  /^(\d+(?: ?[-/] ?\d+)?(?: ?(?:bis|ter|quater)|[a-z]| [a-h])?)[ ,][ ,-]*(.+)$/i;

export function splitStreetAddress(text: string): StreetAddress {
  const line = text.replace(/\s+/g, ' ').trim();
  const [, houseNumber = '', street = line] = NUMBERED_STREET_REGEX.exec(line) ?? [];
  return { houseNumber, street };
}

/** The precision follows from which of `houseNumber` and `street` are known. */
export function buildRowAddress(
  { houseNumber, street }: StreetAddress,
  { postcode, municipality, inseeCode }: PostalLocality,
): RowAddress {
  if (street === '') {
    return {
      precision: 'municipality',
      houseNumber: '',
      street,
      postcode,
      municipality,
      inseeCode,
    };
  }
  const precision = houseNumber === '' ? 'street' : 'exact';
  return { precision, houseNumber, street, postcode, municipality, inseeCode };
}

/** `locality` is the parcel's own: a neighbour's address can be across the commune boundary. */
export function toRowAddress(addresses: ParcelAddresses, locality: PostalLocality): RowAddress {
  if (addresses.precision === 'municipality') {
    return buildRowAddress({ houseNumber: '', street: '' }, locality);
  }
  if (addresses.precision === 'exact') {
    const address = addresses.addresses[0];
    return buildRowAddress(address, address);
  }
  const { address, distanceM } = addresses;
  const rowAddress =
    address.inseeCode === locality.inseeCode
      ? buildRowAddress(address, address)
      : buildRowAddress(
          { ...address, street: `${address.street} (${address.municipality})` },
          locality,
        );
  return { ...rowAddress, precision: 'nearby', distanceM };
}
