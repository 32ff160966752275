import type { ReactNode } from 'react';
import { Icon } from './Icon';

type Props = { isSelected: boolean };

/** The check circle of a radio or checkbox row. */
export function SelectionMark({ isSelected }: Props): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'accent' : 'textMuted'}
    />
  );
}
