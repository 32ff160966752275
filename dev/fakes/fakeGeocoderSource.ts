import type { GeocoderSource } from '../../src/api/geocoderSource';
import {
  compareAddresses,
  formatStreetAddress,
  type AddressSuggestion,
} from '../../src/domain/address';
import { deduplicateByKey } from '../../src/domain/collections';
import { normalizeText } from '../../src/domain/text';
import type { Fixture } from '../fixtures/fixture';
import { NEIGHBOR_MUNICIPALITIES, VALMERY } from '../fixtures/municipalities';
import { simulateRequest, type FakeContext } from './fakeContext';

const MIN_QUERY_LENGTH = 3;
const SUGGESTION_COUNT = 5;

type IndexEntry = { suggestion: AddressSuggestion; words: string[] };

/** Municipalities rank first, then streets, then house numbers. */
function buildIndex({ municipality, plots }: Fixture): IndexEntry[] {
  const municipalities = [municipality, ...Object.values(NEIGHBOR_MUNICIPALITIES)];
  const addresses = plots.flatMap((plot) => plot.addresses).sort(compareAddresses);
  const context = `${VALMERY.postcode} ${VALMERY.name}`;
  const suggestions: AddressSuggestion[] = [];
  for (const { inseeCode, name, center } of municipalities) {
    suggestions.push({
      id: inseeCode,
      kind: 'municipality',
      name,
      context: '10, Aube, Grand Est',
      point: center,
    });
  }
  for (const { street, point } of deduplicateByKey(addresses, (address) => address.street)) {
    suggestions.push({ id: street, kind: 'street', name: street, context, point });
  }
  for (const address of addresses) {
    const { id, point } = address;
    suggestions.push({
      id,
      kind: 'housenumber',
      name: formatStreetAddress(address),
      context,
      point,
    });
  }
  return suggestions.map((suggestion) => ({
    suggestion,
    words: normalizeText(`${suggestion.name} ${suggestion.context}`).split(' '),
  }));
}

/** A number must match in full; any other query word can be the start of a word. */
function hasQueryWord({ words }: IndexEntry, queryWord: string): boolean {
  if (/^\d+$/.test(queryWord)) return words.includes(queryWord);
  return words.some((word) => word.startsWith(queryWord));
}

export function createFakeGeocoderSource(context: FakeContext): GeocoderSource {
  let index: IndexEntry[] | undefined;

  function findSuggestions(query: string): AddressSuggestion[] {
    index ??= buildIndex(context.fixture);
    const queryWords = query.split(' ');
    return index
      .filter((entry) => queryWords.every((queryWord) => hasQueryWord(entry, queryWord)))
      .slice(0, SUGGESTION_COUNT)
      .map((entry) => entry.suggestion);
  }

  return {
    async suggestAddresses(text, signal) {
      const query = normalizeText(text);
      if (query.length < MIN_QUERY_LENGTH) return [];
      return simulateRequest(
        context,
        'geocoder',
        { getRecords: () => findSuggestions(query), empty: [] },
        signal,
      );
    },
  };
}
