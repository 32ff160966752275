import type { Address, AddressLink } from '../../domain/address';
import {
  createAddressMatcher,
  NEARBY_ADDRESS_RADIUS_M,
  type AddressMatcher,
} from '../../domain/addressMatcher';
import { expandBounds } from '../../domain/bounds';
import { deduplicateRecords, EMPTY_RECORD_LIST, type RecordList } from '../../domain/collections';
import { ResultLimitError } from '../../domain/errors';
import type { Bounds } from '../../domain/geo';
import type { LocatedParcel } from '../../domain/parcel';
import { MAX_COUNTS } from '../../domain/prospecting/limits';
import { getParcelsBounds } from '../../domain/prospecting/parcelCandidates';
import { yieldToEventLoop } from '../../domain/scheduling';
import type { Verifiable } from '../../domain/verifiable';
import { settleSupplementary } from '../fetchSupplementary';
import type { SearchContext } from './searchContext';

type LoadedMatcher = {
  matchAddresses: AddressMatcher;
  addresses: Address[];
  skippedCount: number;
  /** False when the link layer was refused, so that some own addresses read as nearby. */
  hasLinks: boolean;
};

function getSearchBounds(parcels: LocatedParcel[]): Bounds {
  return expandBounds(getParcelsBounds(parcels), NEARBY_ADDRESS_RADIUS_M);
}

function getLinks(result: Verifiable<RecordList<AddressLink>>): RecordList<AddressLink> {
  return result.status === 'verified' ? result.value : EMPTY_RECORD_LIST;
}

async function buildMatcher(
  addresses: RecordList<Address>,
  linkResult: Verifiable<RecordList<AddressLink>>,
): Promise<LoadedMatcher> {
  const links = getLinks(linkResult);
  // Indexing cannot be interrupted, so it gets a turn of the event loop to itself.
  await yieldToEventLoop();
  const matchAddresses = createAddressMatcher(addresses.records, links.records);
  await yieldToEventLoop();
  return {
    matchAddresses,
    addresses: addresses.records,
    skippedCount: addresses.skippedCount + links.skippedCount,
    hasLinks: linkResult.status === 'verified',
  };
}

/** Loads the addresses linked to `parcels`, and the nearest address of each parcel without a link. */
export async function loadAddressMatcherById(
  { sources, signal }: SearchContext,
  parcels: LocatedParcel[],
): Promise<LoadedMatcher> {
  if (parcels.length === 0) {
    return buildMatcher(EMPTY_RECORD_LIST, { status: 'verified', value: EMPTY_RECORD_LIST });
  }
  const bounds = getSearchBounds(parcels);
  const parcelIds = parcels.map(({ parcel }) => parcel.id);
  const linkResult = await settleSupplementary(
    sources.addresses.listLinksByParcelId(parcelIds, bounds, signal),
  );
  const links = getLinks(linkResult);

  const addressIds = links.records.map((link) => link.addressId);
  const linkedParcelIds = new Set(links.records.map((link) => link.parcelId));
  const unlinkedPoints = parcels
    .filter(({ parcel }) => !linkedParcelIds.has(parcel.id))
    .map(({ point }) => point);
  const [linkedAddresses, nearestAddresses] = await Promise.all([
    sources.addresses.listAddressesById(addressIds, bounds, signal),
    sources.batchGeocoder.findNearestAddresses(unlinkedPoints, { signal }),
  ]);
  const records = linkedAddresses.records.concat(
    nearestAddresses.filter((address) => address !== null),
  );
  return buildMatcher(deduplicateRecords({ ...linkedAddresses, records }), linkResult);
}

/** Loads every address around `parcels`, or only theirs where a city has too many. */
export async function loadAddressMatcher(
  context: SearchContext,
  parcels: LocatedParcel[],
): Promise<LoadedMatcher> {
  const { sources, signal } = context;
  const bounds = getSearchBounds(parcels);
  try {
    const options = { maxCount: MAX_COUNTS.candidates, signal };
    const addresses = await sources.addresses.listAddresses(bounds, options);
    const links = await settleSupplementary(sources.addresses.listAddressLinks(bounds, options));
    return await buildMatcher(addresses, links);
  } catch (error) {
    if (error instanceof ResultLimitError) return loadAddressMatcherById(context, parcels);
    throw error;
  }
}
