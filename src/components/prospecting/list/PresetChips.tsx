import type { ReactNode } from 'react';
import type { ProspectingCriteria } from '../../../domain/prospecting/criteria';
import {
  isPresetActive,
  PRESETS,
  togglePreset,
  type Preset,
} from '../../../domain/prospecting/presets';
import { useCriteriaActions } from '../../../hooks/useCriteriaActions';
import { useLocalization } from '../../../hooks/useLocalization';
import { usePlatform } from '../../../hooks/usePlatform';
import { Chip, ChipRow } from '../../ui/Chip';

type Props = { criteria: ProspectingCriteria };

export function PresetChips({ criteria }: Props): ReactNode {
  const { t } = useLocalization();
  const platform = usePlatform();
  const { setFilters } = useCriteriaActions();
  const { dataset } = criteria;
  const { filters } = criteria[dataset];

  function handlePress(preset: Preset): void {
    platform.playHaptic('selection');
    setFilters(togglePreset(filters, preset));
  }

  return (
    <ChipRow key={dataset} overflow="scroll">
      {PRESETS[dataset].map((preset) => (
        <Chip
          key={preset}
          role="checkbox"
          label={t(`prospectingData.presets.${preset}`)}
          isSelected={isPresetActive(filters, preset)}
          onPress={() => handlePress(preset)}
        />
      ))}
    </ChipRow>
  );
}
