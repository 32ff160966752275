import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radius, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

export type TagProps = { label: string; color?: ColorName };

export function Tag({ label, color = 'textSecondary' }: TagProps): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: applyOpacity(colors[color], 0.07) }]}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
});
