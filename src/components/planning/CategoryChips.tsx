import type { ReactNode } from 'react';
import type { PlanningFileCategory } from '../../domain/planningDocument';
import type { PlanningFileGroup } from '../../domain/planningFileSearch';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { Chip, ChipRow } from '../ui/Chip';

type Props = {
  groups: PlanningFileGroup[];
  /** Null selects every category. */
  selectedCategory: PlanningFileCategory | null;
  onSelect: (category: PlanningFileCategory | null) => void;
};

export function CategoryChips({ groups, selectedCategory, onSelect }: Props): ReactNode {
  const { t, formatNumber } = useLocalization();
  const fileCount = groups.flatMap((group) => group.files).length;
  return (
    <ChipRow overflow="scroll">
      <Chip
        label={joinDetails([t('planningDocuments.allCategories'), formatNumber(fileCount)])}
        isSelected={selectedCategory === null}
        onPress={() => onSelect(null)}
      />
      {groups.map(({ category, files }) => (
        <Chip
          key={category}
          label={joinDetails([
            t(`planningDocuments.categories.${category}`),
            formatNumber(files.length),
          ])}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
