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
  const { visibleBounds, viewportSize, activeBaseMap } = useStore(useServices().stores.map);
  const metersPerPoint = getBoundsSize(visibleBounds).widthM / viewportSize.width;
  const { lengthM, value, unit } = chooseScaleBarLength(MAX_BAR_WIDTH * metersPerPoint, lengthUnit);
  const isMapDark = activeBaseMap === 'satellite';
  const color = isMapDark ? 'onDark' : 'navy';
  const outlineColor = isMapDark ? colors.navy : colors.surface;

  return (
    <View>
      <AppText
        variant="caption"
        color={color}
        style={[styles.label, { textShadowColor: outlineColor }]}
      >
        {formatQuantity(value, UNITS[unit].symbol)}
      </AppText>
      <View
        style={[
          styles.bar,
          { width: lengthM / metersPerPoint, backgroundColor: colors[color] },
          { boxShadow: `0 0 2px ${outlineColor}` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 3 },
  bar: { height: 3, borderRadius: radius.round },
});
