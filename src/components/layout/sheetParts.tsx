import { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radius, shadows, spacing } from '../../theme';

/** Replaces the library's background, which screen readers announce in English. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

/** A sheet scrolls only once expanded, so screen-reader users need a way to do so without a drag. */
export function SheetHandle(): ReactNode {
  const { t } = useLocalization();
  const { expand } = useBottomSheet();
  return (
    <View
      accessible
      aria-label={t('common.expandSheet')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => expand()}
      onAccessibilityTap={() => expand()}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
});
