import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Municipality } from '../../domain/municipality';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLocalization } from '../../hooks/useLocalization';
import { useSelectedMunicipality } from '../../hooks/useSelectedMunicipality';
import { useServices } from '../../hooks/useServices';
import { getMunicipalitiesQuery, keepPreviousMatches } from '../../services/search/searchQueries';
import { Sheet } from '../layout/Sheet';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { MunicipalityRow } from './MunicipalityRow';
import { QueryBlock } from './QueryBlock';
import { SearchField } from './SearchField';

const SNAP_POINTS = ['100%'];

type Props = {
  /** The default is "Municipality". */
  title?: string;
  /** The caller closes the picker. */
  onSelect: (municipality: Municipality) => void;
  onClose: () => void;
  /** Other choices, offered until the user types. */
  children?: ReactNode;
};

/** A sheet that finds a municipality by name, postcode or INSEE code. */
export function MunicipalityPicker({ title, onSelect, onClose, children }: Props): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const selectedMunicipality = useSelectedMunicipality();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    ...getMunicipalitiesQuery(services, searchText),
    enabled: searchText !== '',
    placeholderData: keepPreviousMatches,
  });

  function renderRow(municipality: Municipality): ReactNode {
    return (
      <MunicipalityRow
        key={municipality.inseeCode}
        isFlush
        municipality={municipality}
        onPress={() => onSelect(municipality)}
      />
    );
  }

  function renderResults(municipalities: Municipality[]): ReactNode {
    if (municipalities.length > 0) return <View>{municipalities.map(renderRow)}</View>;
    return (
      <Notice title={t('municipalities.notFound')} message={t('municipalities.notFoundHint')} />
    );
  }

  return (
    <Sheet title={title ?? t('municipalities.title')} snapPoints={SNAP_POINTS} onClose={onClose}>
      <SearchField
        isInSheet
        autoFocus={!selectedMunicipality && !children}
        label={t('municipalities.searchLabel')}
        value={text}
        onChangeText={setText}
      />
      {text.trim() === '' ? (
        <>
          {selectedMunicipality && (
            <Section title={t('municipalities.ofSelectedParcel')}>
              {renderRow(selectedMunicipality)}
            </Section>
          )}
          {children}
          <Notice message={t('municipalities.hint')} />
        </>
      ) : (
        <QueryBlock query={query}>{renderResults}</QueryBlock>
      )}
    </Sheet>
  );
}
