import type { LatLon } from './geo';
import { compareText, normalizeText } from './text';

export type Address = {
  id: string;
  /** With its suffix, such as `3 bis`. Empty for an unnumbered locality. */
  houseNumber: string;
  street: string;
  postcode: string;
  municipality: string;
  inseeCode: string;
  point: LatLon;
  /** The parcels that the municipality declared for this address. */
  parcelIds: string[];
};

export type AddressLink = { addressId: string; parcelId: string };

/** A `nearby` address belongs to a neighbour, and is never presented as the parcel's. */
export type ParcelAddresses =
  | { precision: 'exact'; addresses: [Address, ...Address[]] }
  | { precision: 'nearby'; address: Address; distanceM: number }
  | { precision: 'municipality' };

export const ADDRESS_KINDS = ['housenumber', 'street', 'locality', 'municipality'] as const;

export type AddressSuggestion = {
  id: string;
  /** Only a `housenumber` identifies a parcel. */
  kind: (typeof ADDRESS_KINDS)[number];
  name: string;
  /** The postcode and municipality, or the department for a municipality. */
  context: string;
  point: LatLon;
};

export type StreetAddress = Pick<Address, 'houseNumber' | 'street'>;

export function formatStreetAddress({ houseNumber, street }: StreetAddress): string {
  return `${houseNumber} ${street}`.trim();
}

export function formatPostalAddress(address: Address): string {
  const locality = `${address.postcode} ${address.municipality}`.trim();
  return `${formatStreetAddress(address)}, ${locality}`;
}

/** Returns a key that orders addresses by street, then by the numeric value of the number. */
export function getStreetSortKey({ houseNumber, street }: StreetAddress): string {
  const paddedNumber = houseNumber.replace(/^\d+/, (digits) => digits.padStart(5, '0'));
  return `${normalizeText(street)}\t${paddedNumber.toLowerCase()}`;
}

export function compareAddresses(first: StreetAddress, second: StreetAddress): number {
  return compareText(getStreetSortKey(first), getStreetSortKey(second));
}
