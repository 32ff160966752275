import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, typography, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';

export type StatTileProps = {
  label: string;
  /** The figure. The tile shows a placeholder while both `value` and `caption` are absent. */
  value?: string;
  valueColor?: ColorName;
  /** A line of small text under the figure, or in place of it. */
  caption?: string;
  onPress?: () => void;
};

export function StatTile({ label, value, valueColor, caption, onPress }: StatTileProps): ReactNode {
  const isLoading = value === undefined && caption === undefined;
  return (
    <Pressable
      role={onPress ? 'button' : 'summary'}
      aria-busy={isLoading}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && onPress && styles.pressed]}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        {isLoading && <Skeleton width={44} height={16} />}
        <View style={styles.texts}>
          {value !== undefined && (
            <AppText variant="figure" color={valueColor}>
              {value}
            </AppText>
          )}
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={14} color="textMuted" />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  valueRow: { minHeight: typography.figure.lineHeight, flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
