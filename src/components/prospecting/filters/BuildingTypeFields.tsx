import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { toggleItem } from '../../../domain/collections';
import { BUILDING_TYPES, type BuildingType } from '../../../domain/diagnostic';
import { useLocalization } from '../../../hooks/useLocalization';
import { colors, radius, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import type { FieldProps } from './fieldProps';

const BUILDING_TYPE_ICONS: Record<BuildingType, IconName> = {
  house: 'home-outline',
  flat: 'bed-outline',
  building: 'business-outline',
};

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
