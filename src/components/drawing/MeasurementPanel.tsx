import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_POINT_COUNT } from '../../domain/shape';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radius, shadows, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { useDrawing } from './useDrawing';

type PanelTexts = { label: string; value?: string; detail: string };

/** The live area and perimeter, or length. */
export function MeasurementPanel(): ReactNode {
  const { t, formatArea, formatLength } = useLocalization();
  const { kind, points, measurement } = useDrawing();

  function getTexts(): PanelTexts {
    const label = t(`drawing.quantity.${kind}`);
    const pointCount = t('drawing.pointCount', { count: points.length });
    switch (measurement.status) {
      case 'incomplete':
        return { label, detail: t('drawing.instruction', { minCount: MIN_POINT_COUNT[kind] }) };
      case 'selfIntersecting':
        return { label: t('drawing.crossing.title'), detail: t('drawing.crossing.hint') };
      case 'line':
        return { label, value: formatLength(measurement.lengthM), detail: pointCount };
      case 'polygon': {
        const perimeter = t('drawing.perimeter', { length: formatLength(measurement.perimeterM) });
        const detail = joinDetails([perimeter, pointCount]);
        return { label, value: formatArea(measurement.areaM2), detail };
      }
    }
  }

  const { label, value, detail } = getTexts();
  const labelColor = measurement.status === 'selfIntersecting' ? 'onDarkError' : 'gold';
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <AppText variant="label" color={labelColor} align="center">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="display" color="onDark" align="center">
          {value}
        </AppText>
      )}
      <AppText variant="secondary" color="onDarkMuted" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    minWidth: 240,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.darkPanel,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
