import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { toggleItem } from '../../../domain/collections';
import { ENERGY_CLASSES, type EnergyClass } from '../../../domain/diagnostic';
import { joinDetails } from '../../../domain/text';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeRowCount } from '../../../i18n/describeProspectingRows';
import { applyOpacity, colors, energyClassColors, radius } from '../../../theme';
import { AppText } from '../../ui/AppText';
import type { FieldProps } from './fieldProps';

const EXCLUDED_CLASS_OPACITY = 0.35;

export function EnergyClassFields({ draft, classCounts, onChange }: FieldProps): ReactNode {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const { energyClasses = [] } = draft;

  function renderClass(energyClass: EnergyClass): ReactNode {
    const isSelected = energyClasses.includes(energyClass);
    const isExcluded = energyClasses.length > 0 && !isSelected;
    const { background, text } = energyClassColors[energyClass];
    const backgroundColor = applyOpacity(background, isExcluded ? EXCLUDED_CLASS_OPACITY : 1);
    return (
      <Pressable
        key={energyClass}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={joinDetails([
          t('prospectingData.filters.energyClasses', { count: 1, list: energyClass }),
          classCounts && describeRowCount('diagnostics', classCounts[energyClass], localization),
        ])}
        onPress={() => onChange({ energyClasses: toggleItem(energyClasses, energyClass) })}
        style={({ pressed }) => [styles.energyClass, pressed && styles.pressed]}
      >
        <View style={[styles.classRing, isSelected && styles.selectedClassRing]}>
          <View style={[styles.classFace, { backgroundColor }]}>
            <AppText variant="figure" style={{ color: isExcluded ? colors.textSecondary : text }}>
              {energyClass}
            </AppText>
          </View>
        </View>
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {classCounts ? formatNumber(classCounts[energyClass]) : '–'}
        </AppText>
      </Pressable>
    );
  }

  return <View style={styles.energyClasses}>{ENERGY_CLASSES.map(renderClass)}</View>;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  // The negative margin gives seven 44-point targets on a 320-point screen.
  energyClasses: { flexDirection: 'row', marginHorizontal: -10 },
  energyClass: { flex: 1, gap: 2, paddingHorizontal: 1 },
  classRing: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.transparent,
  },
  selectedClassRing: { borderColor: colors.text },
  classFace: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
