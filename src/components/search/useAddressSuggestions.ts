import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AddressSuggestion } from '../../domain/address';
import { parseCoordinates } from '../../domain/coordinates';
import { parseParcelReference } from '../../domain/parcelReference';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import {
  getAddressSuggestionsQuery,
  keepPreviousMatches,
} from '../../services/search/searchQueries';
import { useReturnToMap } from './useReturnToMap';

const MIN_TEXT_LENGTH = 3;

type AddressSuggestionsState = {
  /** Null offline, and when the text is not an address. */
  query: UseQueryResult<AddressSuggestion[]> | null;
  /** Opens the first suggestion on the map, without waiting for the debounce delay. */
  submitText: () => void;
  /** Keeps a pending `submitText` from opening its result. */
  cancelSubmission: () => void;
};

/** References and coordinates are recognised on the device, and never sent to the geocoder. */
function isAddressText(text: string): boolean {
  return text.length >= MIN_TEXT_LENGTH && !parseParcelReference(text) && !parseCoordinates(text);
}

export function useAddressSuggestions(typedText: string): AddressSuggestionsState {
  const services = useServices();
  const isOnline = useIsOnline();
  const returnToMap = useReturnToMap();
  const text = typedText.trim();
  const debouncedText = useDebouncedValue(text);
  const query = useQuery({
    ...getAddressSuggestionsQuery(services, debouncedText),
    enabled: isOnline && isAddressText(debouncedText),
    placeholderData: keepPreviousMatches,
  });
  const submission = useMutation({
    mutationFn: () => services.queryClient.fetchQuery(getAddressSuggestionsQuery(services, text)),
  });

  function submitText(): void {
    submission.mutate(undefined, {
      onSuccess([suggestion]) {
        if (suggestion) returnToMap(services.search.openAddress(suggestion));
      },
    });
  }

  return {
    query: isOnline && isAddressText(text) ? query : null,
    submitText,
    cancelSubmission: submission.reset,
  };
}
