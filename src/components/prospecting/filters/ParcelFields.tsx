import type { ReactNode } from 'react';
import { joinDetails } from '../../../domain/text';
import { ZONE_TYPES } from '../../../domain/zone';
import { useLocalization } from '../../../hooks/useLocalization';
import { Chip, ChipRow } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import { ChoiceChips } from './ChoiceChips';
import type { FieldProps } from './fieldProps';
import { NumberInput } from './NumberFields';

const MAX_ZONE_CODE_LENGTH = 80;

export function ZoneFields({ draft, onChange }: FieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <ChoiceChips
        options={ZONE_TYPES}
        selection={draft.zoneTypes}
        getLabel={(type) => joinDetails([type, t(`prospecting.filters.zoneTypes.${type}`)])}
        onChange={(zoneTypes) => onChange({ zoneTypes })}
      />
      <TextField
        isInSheet
        label={t('prospecting.filters.zoneCode')}
        placeholder={t('prospecting.filters.zoneCodeExample')}
        autoCapitalize="characters"
        returnKeyType="done"
        maxLength={MAX_ZONE_CODE_LENGTH}
        value={draft.zoneCode ?? ''}
        onChangeText={(zoneCode) => onChange({ zoneCode })}
      />
    </>
  );
}

export function FootprintFields(form: FieldProps): ReactNode {
  const { t, formatPercent } = useLocalization();
  const shortcuts = [
    { maxBuiltPercent: '', label: t('prospecting.filters.any') },
    { maxBuiltPercent: '0', label: t('prospectingData.filters.unbuilt') },
    { maxBuiltPercent: '15', label: `≤ ${formatPercent(0.15)}` },
  ];
  return (
    <>
      <ChipRow>
        {shortcuts.map(({ maxBuiltPercent, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={form.draft.maxBuiltPercent === maxBuiltPercent}
            onPress={() => form.onChange({ maxBuiltPercent })}
          />
        ))}
      </ChipRow>
      <NumberInput form={form} field="maxBuiltPercent" unit="%" />
    </>
  );
}
