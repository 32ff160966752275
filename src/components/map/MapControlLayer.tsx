import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../theme';

type Props = {
  top: ReactNode;
  bottom: ReactNode;
  /** The height of a sheet that the bottom controls must clear. */
  bottomOffset?: number;
};

/** Lays controls out along the safe edges of the map. Touches between them reach the map. */
export function MapControlLayer({ top, bottom, bottomOffset = 0 }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, bottomOffset) + spacing.sm,
  };
  return (
    <View style={[styles.layer, padding]}>
      <View style={styles.group}>{top}</View>
      <View style={styles.group}>{bottom}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  group: { ...contentColumn, gap: spacing.sm, pointerEvents: 'box-none' },
});
