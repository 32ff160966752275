import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { SearchField } from '../common/SearchField';

type Props = { onClose: () => void };

/** Searches within the listed rows. It replaces the `CriteriaBar` while mounted. */
export function ResultSearchField({ onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const store = useServices().stores.resultSearchText;
  const text = useStore(store) ?? '';
  useBackHandler(onClose);
  return (
    <SearchField
      autoFocus={text === ''}
      label={t('prospecting.search.label')}
      value={text}
      onChangeText={(newText) => store.setState(newText, true)}
    />
  );
}
