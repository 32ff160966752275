import type { ReactNode } from 'react';
import { AREA_UNITS, LENGTH_UNITS, UNITS } from '../../domain/units';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { PickerField } from '../common/PickerField';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChoiceRow } from './ChoiceRow';

const EXAMPLE_LENGTH_M = 1250;
const EXAMPLE_AREA_M2 = 2500;

export function UnitSettings(): ReactNode {
  const { t, lengthUnit, areaUnit, formatLength, formatArea } = useLocalization();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.units')}>
      <RowGroup>
        <ChoiceRow
          icon="resize-outline"
          iconColor="information"
          title={t('settings.lengthUnit')}
          subtitle={t('settings.example', { value: formatLength(EXAMPLE_LENGTH_M) })}
        >
          <SegmentedControl
            segments={LENGTH_UNITS.map((unit) => ({ value: unit, label: UNITS[unit].symbol }))}
            value={lengthUnit}
            onChange={(unit) => updateSettings({ lengthUnit: unit })}
          />
        </ChoiceRow>
        <ChoiceRow
          icon="scan-outline"
          iconColor="information"
          title={t('settings.areaUnit')}
          subtitle={t('settings.example', { value: formatArea(EXAMPLE_AREA_M2) })}
        >
          <PickerField
            label={t('settings.areaUnit')}
            options={AREA_UNITS.map((unit) => ({
              value: unit,
              label: t(`settings.areaUnits.${unit}`),
            }))}
            value={areaUnit}
            onChange={(unit) => updateSettings({ areaUnit: unit })}
          />
        </ChoiceRow>
      </RowGroup>
    </Section>
  );
}
