import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SORTS, type ProspectingQuery, type Sort } from '../../domain/prospecting/query';
import { useCriteriaActions } from '../../hooks/useCriteriaActions';
import { useLocalization } from '../../hooks/useLocalization';
import { Sheet } from '../layout/Sheet';
import { ListRow } from '../ui/ListRow';
import { SelectionMark } from '../ui/SelectionMark';

type Props = { query: ProspectingQuery; onClose: () => void };

export function SortSheet({ query, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const { setSort } = useCriteriaActions();

  function handleSelect(sort: Sort): void {
    setSort(sort);
    onClose();
  }

  return (
    <Sheet title={t('prospecting.sort.title')} onClose={onClose}>
      <View role="radiogroup">
        {SORTS[query.dataset].map((sort) => (
          <ListRow
            key={sort}
            isFlush
            role="radio"
            aria-checked={sort === query.sort}
            title={t(`prospectingData.sorts.${sort}`)}
            trailing={<SelectionMark isSelected={sort === query.sort} />}
            onPress={() => handleSelect(sort)}
          />
        ))}
      </View>
    </Sheet>
  );
}
