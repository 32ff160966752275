import type { ReactNode } from 'react';
import { toggleItem } from '../../../domain/collections';
import { Chip, ChipRow } from '../../ui/Chip';

type Props<Option> = {
  options: readonly Option[];
  selection: Option[] | undefined;
  getLabel: (option: Option) => string;
  onChange: (selection: Option[]) => void;
};

/** Chips of which any number can be selected. */
export function ChoiceChips<Option extends string>({
  options,
  selection = [],
  getLabel,
  onChange,
}: Props<Option>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          isSelected={selection.includes(option)}
          onPress={() => onChange(toggleItem(selection, option))}
        />
      ))}
    </ChipRow>
  );
}
