import type { ReactNode } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalization } from '../../hooks/useLocalization';
import { SearchField } from '../common/SearchField';

type Props = { text: string; onChangeText: (text: string) => void; onClose: () => void };

/** Searches within the listed rows. It replaces the `CriteriaBar` while mounted. */
export function ResultSearchField({ text, onChangeText, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  useBackHandler(onClose);
  return (
    <SearchField
      autoFocus
      label={t('prospecting.search.label')}
      value={text}
      onChangeText={onChangeText}
    />
  );
}
