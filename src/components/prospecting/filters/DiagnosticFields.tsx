import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { toggleItem } from '../../../domain/collections';
import {
  BUILDING_TYPES,
  ENERGY_CLASSES,
  type BuildingType,
  type EnergyClass,
} from '../../../domain/diagnostic';
import { joinDetails } from '../../../domain/text';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeRowCount } from '../../../i18n/describeProspectingRows';
import { applyOpacity, colors, energyClassColors, radius, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import type { FieldProps } from './fieldProps';

const EXCLUDED_CLASS_OPACITY = 0.35;

const BUILDING_TYPE_ICONS: Record<BuildingType, IconName> = {
  house: 'home-outline',
  flat: 'bed-outline',
  building: 'business-outline',
};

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

export function BuildingTypeFields({ draft, onChange }: FieldProps): ReactNode {
  const { t } = useLocalization();
  const { buildingTypes = [] } = draft;

  function renderType(type: BuildingType): ReactNode {
    const isSelected = buildingTypes.includes(type);
    return (
      <Pressable
        key={type}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange({ buildingTypes: toggleItem(buildingTypes, type) })}
        style={({ pressed }) => [
          styles.buildingType,
          isSelected && styles.selectedBuildingType,
          pressed && styles.pressed,
        ]}
      >
        <IconTile icon={isSelected ? 'checkmark-circle' : BUILDING_TYPE_ICONS[type]} />
        <AppText variant="secondaryStrong" color={isSelected ? 'accent' : 'textSecondary'}>
          {t(`prospectingData.buildingTypes.${type}`)}
        </AppText>
      </Pressable>
    );
  }

  return <View style={styles.buildingTypes}>{BUILDING_TYPES.map(renderType)}</View>;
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
  buildingTypes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buildingType: {
    flexGrow: 1,
    minWidth: '29%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  selectedBuildingType: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
