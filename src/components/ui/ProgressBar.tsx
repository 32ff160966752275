import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

type Props = {
  /** From 0 to 1. */
  ratio: number;
  /** Read by screen readers. */
  label: string;
};

export function ProgressBar({ ratio, label }: Props): ReactNode {
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: radius.round, backgroundColor: colors.accent },
});
