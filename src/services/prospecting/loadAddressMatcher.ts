import type { Address, AddressLink } from '../../domain/address';
import {
  createAddressMatcher,
  NEARBY_ADDRESS_RADIUS_M,
  type AddressMatcher,
} from '../../domain/addressMatcher';
import { deduplicateRecords, EMPTY_RECORD_LIST } from '../../domain/batches';
import { expandBounds } from '../../domain/bounds';
import type { RecordList } from '../../domain/collections';
import { ResultLimitError } from '../../domain/errors';
import type { Bounds } from '../../domain/geo';
import type { LocatedParcel } from '../../domain/parcel';
import { MAX_COUNTS } from '../../domain/prospecting/limits';
import { getParcelsBounds } from '../../domain/prospecting/parcelCandidates';
import { yieldToEventLoop } from '../../domain/scheduling';
import type { SearchContext } from './searchContext';

type LoadedMatcher = { matchAddresses: AddressMatcher; addresses: Address[]; skippedCount: number };

function getSearchBounds(parcels: LocatedParcel[]): Bounds {
  return expandBounds(getParcelsBounds(parcels), NEARBY_ADDRESS_RADIUS_M);
}

async function buildMatcher(
  addresses: RecordList<Address>,
  links: RecordList<AddressLink>,
): Promise<LoadedMatcher> {
  // Indexing cannot be interrupted, so it gets a turn of the event loop to itself.
  await yieldToEventLoop();
  const matchAddresses = createAddressMatcher(addresses.records, links.records);
  await yieldToEventLoop();
  return {
    matchAddresses,
    addresses: addresses.records,
    skippedCount: addresses.skippedCount + links.skippedCount,
  };
}

/** Loads the addresses linked to `parcels`, and the nearest address of each parcel without a link. */
export async function loadAddressMatcherById(
  { sources, signal }: SearchContext,
  parcels: LocatedParcel[],
): Promise<LoadedMatcher> {
  if (parcels.length === 0) return buildMatcher(EMPTY_RECORD_LIST, EMPTY_RECORD_LIST);
  const bounds = getSearchBounds(parcels);
  const parcelIds = parcels.map(({ parcel }) => parcel.id);
  const links = await sources.addresses.listLinksByParcelId(parcelIds, bounds, signal);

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
  return buildMatcher(deduplicateRecords({ ...linkedAddresses, records }), links);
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
    const links = await sources.addresses.listAddressLinks(bounds, options);
    return await buildMatcher(addresses, links);
  } catch (error) {
    if (error instanceof ResultLimitError) return loadAddressMatcherById(context, parcels);
    throw error;
  }
}
