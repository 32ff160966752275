import type { ReactNode } from 'react';
import { SELECTABLE_SCALES, type ScaleChoice } from '../../domain/documentRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { Chip, ChipRow } from '../ui/Chip';
import { Section } from '../ui/Section';

type Props = { scale: ScaleChoice; onChange: (scale: ScaleChoice) => void };

export function ScalePicker({ scale, onChange }: Props): ReactNode {
  const { t, formatScale } = useLocalization();
  const choices: ScaleChoice[] = ['auto', ...SELECTABLE_SCALES];
  return (
    <Section title={t('documents.generate.scale')}>
      <ChipRow>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice === 'auto' ? t('documents.generate.autoScale') : formatScale(choice)}
            isSelected={choice === scale}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
