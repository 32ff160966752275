import type { AddressSuggestion } from '../../domain/address';
import type { Municipality } from '../../domain/municipality';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

export function getAddressSuggestionsQuery(
  { sources }: ServiceContext,
  text: string,
): Query<AddressSuggestion[]> {
  return {
    queryKey: ['addressSuggestions', text],
    queryFn: ({ signal }) => sources.geocoder.suggestAddresses(text, signal),
  };
}

/** `text` is a name, a postcode or an INSEE code. */
export function getMunicipalitiesQuery(
  { sources }: ServiceContext,
  text: string,
): Query<Municipality[]> {
  return {
    queryKey: ['municipalities', text],
    queryFn: () => sources.municipalities.searchMunicipalities(text),
  };
}

/** A `placeholderData` that shows the last matches while the next load, but never "no match". */
export function keepPreviousMatches<Match>(matches: Match[] | undefined): Match[] | undefined {
  return matches?.length ? matches : undefined;
}
