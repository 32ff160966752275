import type { AddressSource } from '../../src/api/addressSource';
import type { Address, AddressLink } from '../../src/domain/address';
import { expandBounds, isPointInBounds } from '../../src/domain/bounds';
import type { Bounds } from '../../src/domain/geo';
import { simulateListRequest, type FakeContext } from './fakeContext';

/** An address point on the road is at most this far from its parcel. */
const MAX_ADDRESS_OFFSET_M = 5;

export function createFakeAddressSource(context: FakeContext): AddressSource {
  function findAddresses(bounds: Bounds): Address[] {
    return context.fixture
      .findPlots(expandBounds(bounds, MAX_ADDRESS_OFFSET_M))
      .flatMap((plot) => plot.addresses)
      .filter((address) => isPointInBounds(address.point, bounds));
  }

  function findLinks(bounds: Bounds): AddressLink[] {
    const parcelIds = new Set(context.fixture.findPlots(bounds).map((plot) => plot.parcel.id));
    return context.fixture.addressLinks.filter((link) => parcelIds.has(link.parcelId));
  }

  return {
    listAddresses: (bounds, options) =>
      simulateListRequest(context, 'addresses', () => findAddresses(bounds), options),

    listAddressLinks: (bounds, options) =>
      simulateListRequest(context, 'addresses', () => findLinks(bounds), options),

    listAddressesById(addressIds, bounds, signal) {
      const ids = new Set(addressIds);
      const findRecords = (): Address[] => findAddresses(bounds).filter(({ id }) => ids.has(id));
      return simulateListRequest(context, 'addresses', findRecords, { signal });
    },

    listLinksByParcelId(parcelIds, bounds, signal) {
      const ids = new Set(parcelIds);
      const findRecords = (): AddressLink[] =>
        findLinks(bounds).filter(({ parcelId }) => ids.has(parcelId));
      return simulateListRequest(context, 'addresses', findRecords, { signal });
    },
  };
}
