import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import { formatFullReference, parseParcelReference } from '../../domain/parcelReference';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import {
  getAddressSuggestionsQuery,
  keepPreviousMatches,
} from '../../services/search/searchQueries';
import { colors } from '../../theme';
import { SearchField } from '../common/SearchField';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { AddressSuggestions } from './AddressSuggestions';
import { InseeCodeStatus } from './InseeCodeStatus';
import { ReferenceOutcome } from './ReferenceOutcome';
import { SEARCH_ICONS } from './searchIcons';
import { useReferenceSearch } from './useReferenceSearch';
import { useReturnToMap } from './useReturnToMap';

const MIN_TEXT_LENGTH = 3;

/** References and coordinates are recognised on the device, and never sent to the geocoder. */
function isAddressText(text: string): boolean {
  return text.length >= MIN_TEXT_LENGTH && !parseParcelReference(text) && !parseCoordinates(text);
}

export function AddressSearch(): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const isOnline = useIsOnline();
  const returnToMap = useReturnToMap();
  const referenceSearch = useReferenceSearch();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    ...getAddressSuggestionsQuery(services, searchText),
    enabled: isOnline && isAddressText(searchText),
    placeholderData: keepPreviousMatches,
  });
  const submission = useMutation({
    mutationFn: () =>
      services.queryClient.fetchQuery(getAddressSuggestionsQuery(services, text.trim())),
  });
  const reference = parseParcelReference(text);
  const point = parseCoordinates(text);

  function handleChangeText(newText: string): void {
    referenceSearch.reset();
    submission.reset();
    setText(newText);
  }

  /** Does not wait for the debounce delay. The callback is dropped when the text changes. */
  function openFirstAddress(): void {
    submission.mutate(undefined, {
      onSuccess([suggestion]) {
        if (suggestion) returnToMap(services.search.openAddress(suggestion));
      },
    });
  }

  function openFirstSuggestion(): void {
    if (reference) referenceSearch.run(reference);
    else if (point) returnToMap(services.search.openCoordinates(point));
    else openFirstAddress();
  }

  return (
    <>
      <SearchField
        autoFocus
        label={t('search.address.label')}
        submitBehavior="submit"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={openFirstSuggestion}
      />
      {reference && (
        <RowGroup>
          <ListRow
            {...SEARCH_ICONS.reference}
            title={formatFullReference(reference)}
            subtitle={t('search.address.openReference')}
            trailing={
              referenceSearch.isRunning ? <ActivityIndicator color={colors.accent} /> : undefined
            }
            onPress={openFirstSuggestion}
          />
        </RowGroup>
      )}
      {reference && (
        <InseeCodeStatus
          code={reference.inseeCode}
          onSelectCode={(inseeCode) =>
            handleChangeText(formatFullReference({ ...reference, inseeCode }))
          }
        />
      )}
      <ReferenceOutcome
        search={referenceSearch}
        onAcceptSuggestion={(suggestion) => setText(formatFullReference(suggestion))}
      />
      {point && (
        <RowGroup>
          <ListRow
            {...SEARCH_ICONS.coords}
            title={formatCoordinates(point)}
            subtitle={t('search.address.openCoordinates')}
            onPress={openFirstSuggestion}
          />
        </RowGroup>
      )}
      {isOnline && isAddressText(text.trim()) && <AddressSuggestions query={query} />}
    </>
  );
}
