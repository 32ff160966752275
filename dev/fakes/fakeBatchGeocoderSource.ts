import type { AddressQuery, BatchGeocoderSource } from '../../src/api/batchGeocoderSource';
import { formatStreetAddress, type Address } from '../../src/domain/address';
import { NEARBY_ADDRESS_RADIUS_M } from '../../src/domain/addressMatcher';
import { getPointBounds } from '../../src/domain/bounds';
import type { LatLon } from '../../src/domain/geo';
import { computeDistance } from '../../src/domain/geodesy';
import type { GeocodedAddress } from '../../src/domain/prospecting/rowAddress';
import { normalizeText } from '../../src/domain/text';
import { simulateRequest, type FakeContext } from './fakeContext';

const EXACT_MATCH_SCORE = 0.96;

function getQueryKey({ text, inseeCode }: AddressQuery): string {
  return `${inseeCode} ${normalizeText(text)}`;
}

export function createFakeBatchGeocoderSource(context: FakeContext): BatchGeocoderSource {
  function findMatches(queries: AddressQuery[]): (GeocodedAddress | null)[] {
    const matchesByKey = new Map<string, GeocodedAddress>();
    for (const address of context.fixture.plots.flatMap((plot) => plot.addresses)) {
      const key = getQueryKey({ text: formatStreetAddress(address), inseeCode: address.inseeCode });
      matchesByKey.set(key, { ...address, score: EXACT_MATCH_SCORE });
    }
    return queries.map((query) => matchesByKey.get(getQueryKey(query)) ?? null);
  }

  function findNearestAddress(point: LatLon): Address | null {
    let nearestAddress: Address | null = null;
    let nearestDistanceM = NEARBY_ADDRESS_RADIUS_M;
    const plots = context.fixture.findPlots(getPointBounds(point, NEARBY_ADDRESS_RADIUS_M));
    for (const address of plots.flatMap((plot) => plot.addresses)) {
      const distanceM = computeDistance(point, address.point);
      if (distanceM > nearestDistanceM) continue;
      nearestAddress = address;
      nearestDistanceM = distanceM;
    }
    return nearestAddress;
  }

  return {
    geocodeAddresses: (queries, options) =>
      simulateRequest(
        context,
        'geocoder',
        { getRecords: () => findMatches(queries), empty: queries.map(() => null) },
        options?.signal,
      ),

    findNearestAddresses: (points, options) =>
      simulateRequest(
        context,
        'geocoder',
        { getRecords: () => points.map(findNearestAddress), empty: points.map(() => null) },
        options?.signal,
      ),
  };
}
