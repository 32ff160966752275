import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getBoundsSize } from '../../domain/bounds';
import { chooseScaleBarLength } from '../../domain/scaleBar';
import { UNITS } from '../../domain/units';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { colors, radius } from '../../theme';
import { AppText } from '../ui/AppText';

const MAX_BAR_WIDTH = 110;

export function ScaleBar(): ReactNode {
  const { formatQuantity, lengthUnit } = useLocalization();
  const metersPerPoint = useStore(
    useServices().stores.map,
    ({ visibleBounds, viewportSize }) => getBoundsSize(visibleBounds).widthM / viewportSize.width,
  );
  const { lengthM, value, unit } = chooseScaleBarLength(MAX_BAR_WIDTH * metersPerPoint, lengthUnit);
  return (
    <View style={styles.label}>
      <AppText variant="caption" color="onDark">
        {formatQuantity(value, UNITS[unit].symbol)}
      </AppText>
      <View style={[styles.bar, { width: lengthM / metersPerPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 6,
    paddingTop: 1,
    paddingBottom: 5,
    borderRadius: radius.tag,
    backgroundColor: colors.darkLabel,
  },
  bar: { height: 3, borderRadius: radius.round, backgroundColor: colors.onDark },
});
