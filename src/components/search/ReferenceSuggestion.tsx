import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatFullReference, type ParcelReference } from '../../domain/parcelReference';
import { useLocalization } from '../../hooks/useLocalization';
import { colors } from '../../theme';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { InseeCodeStatus } from './InseeCodeStatus';
import { SEARCH_ICONS } from './searchIcons';

type Props = {
  reference: ParcelReference;
  isSearching: boolean;
  onOpen: () => void;
  /** Called when the user replaces a postcode with an INSEE code. */
  onChange: (reference: ParcelReference) => void;
};

/** The suggestion for a parcel reference typed in the address field. */
export function ReferenceSuggestion({
  reference,
  isSearching,
  onOpen,
  onChange,
}: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <RowGroup>
        <ListRow
          {...SEARCH_ICONS.reference}
          title={formatFullReference(reference)}
          subtitle={t('search.address.openReference')}
          trailing={isSearching ? <ActivityIndicator color={colors.accent} /> : undefined}
          onPress={onOpen}
        />
      </RowGroup>
      <InseeCodeStatus
        code={reference.inseeCode}
        onSelectCode={(inseeCode) => onChange({ ...reference, inseeCode })}
      />
    </>
  );
}
