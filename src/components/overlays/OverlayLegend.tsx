import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Overlay } from '../../domain/mapLayers';
import { ZONE_TYPES } from '../../domain/zone';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/localization';
import { spacing, zoneColors } from '../../theme';
import { cropColors, droneColors } from '../../theme/overlayColors';
import { AppText } from '../ui/AppText';
import { ColorSwatch } from './ColorSwatch';

const DRONE_CEILINGS_M = [30, 50, 60, 100] as const;
const CROP_GROUPS = Object.keys(cropColors) as (keyof typeof cropColors)[];

type LegendItem = { label: string; color: string };

function listLegendItems(overlay: Overlay, { t, formatQuantity }: Localization): LegendItem[] {
  if (overlay === 'plu') {
    return ZONE_TYPES.map((type) => ({
      label: t(`overlays.legend.${type}`),
      color: zoneColors[type],
    }));
  }
  if (overlay === 'rpg') {
    return CROP_GROUPS.map((group) => ({
      label: t(`overlays.legend.${group}`),
      color: cropColors[group],
    }));
  }
  const ceilings = DRONE_CEILINGS_M.map((heightM) => ({
    label: formatQuantity(heightM, 'm'),
    color: droneColors[heightM],
  }));
  return [{ label: t('overlays.legend.prohibited'), color: droneColors.prohibited }, ...ceilings];
}

type Props = { overlay: Overlay };

export function OverlayLegend({ overlay }: Props): ReactNode {
  const items = listLegendItems(overlay, useLocalization());
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <ColorSwatch color={color} />
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
