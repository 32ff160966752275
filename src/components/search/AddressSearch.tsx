import { useState, type ReactNode } from 'react';
import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import { formatFullReference, parseParcelReference } from '../../domain/parcelReference';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { SearchField } from '../common/SearchField';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { AddressSuggestions } from './AddressSuggestions';
import { ReferenceOutcome } from './ReferenceOutcome';
import { ReferenceSuggestion } from './ReferenceSuggestion';
import { SEARCH_ICONS } from './searchIcons';
import { useAddressSuggestions } from './useAddressSuggestions';
import { useReferenceSearch } from './useReferenceSearch';
import { useReturnToMap } from './useReturnToMap';

/** One field that accepts an address, a parcel reference or coordinates. */
export function AddressSearch(): ReactNode {
  const { t } = useLocalization();
  const { search } = useServices();
  const returnToMap = useReturnToMap();
  const referenceSearch = useReferenceSearch();
  const [text, setText] = useState('');
  const addressSuggestions = useAddressSuggestions(text);
  const reference = parseParcelReference(text);
  const point = parseCoordinates(text);

  function handleChangeText(newText: string): void {
    referenceSearch.reset();
    addressSuggestions.cancelSubmission();
    setText(newText);
  }

  function openFirstSuggestion(): void {
    if (reference) referenceSearch.run(reference);
    else if (point) returnToMap(search.openCoordinates(point));
    else addressSuggestions.submitText();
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
        <ReferenceSuggestion
          reference={reference}
          isSearching={referenceSearch.isRunning}
          onOpen={openFirstSuggestion}
          onChange={(newReference) => handleChangeText(formatFullReference(newReference))}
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
      {addressSuggestions.query && <AddressSuggestions query={addressSuggestions.query} />}
    </>
  );
}
