import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dataset } from '../../../domain/prospecting/query';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useLocalization } from '../../../hooks/useLocalization';
import type { Translations } from '../../../i18n/en';
import { Section } from '../../ui/Section';
import { BuildingTypeFields } from './BuildingTypeFields';
import { DateRangeFields } from './DateRangeFields';
import { EnergyClassFields } from './EnergyClassFields';
import type { FieldProps } from './fieldProps';
import { AreaRangeFields } from './NumberFields';
import { FootprintFields, ZoneFields } from './ParcelFields';
import { PermitKindFields, PermitStatusFields, ProjectFields } from './PermitFields';

type SectionName = keyof Translations['prospecting']['filters']['sections'];

const SECTIONS: Record<Dataset, [SectionName, ComponentType<FieldProps>][]> = {
  parcels: [
    ['parcelArea', AreaRangeFields],
    ['zone', ZoneFields],
    ['footprint', FootprintFields],
  ],
  diagnostics: [
    ['energyClass', EnergyClassFields],
    ['diagnosticDate', DateRangeFields],
    ['buildingType', BuildingTypeFields],
    ['livingArea', AreaRangeFields],
  ],
  permits: [
    ['permitKind', PermitKindFields],
    ['grantDate', DateRangeFields],
    ['permitStatus', PermitStatusFields],
    ['project', ProjectFields],
  ],
};

type Props = FieldProps & { dataset: Dataset };

/**
 * While the keyboard is open, shows only the section being typed in: the sheet shrinks above the
 * keyboard, but does not scroll to the focused field.
 */
export function FilterSections({ dataset, ...fieldProps }: Props): ReactNode {
  const { t } = useLocalization();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [focusedSection, setFocusedSection] = useState<SectionName | null>(null);
  const isTyping = isKeyboardVisible && focusedSection !== null;
  return SECTIONS[dataset].map(([name, Fields]) => (
    <View
      key={name}
      onFocus={() => setFocusedSection(name)}
      style={isTyping && name !== focusedSection && styles.hidden}
    >
      <Section title={t(`prospecting.filters.sections.${name}`)}>
        <View style={styles.fields}>
          <Fields {...fieldProps} />
        </View>
      </Section>
    </View>
  ));
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  fields: { gap: 6 },
});
