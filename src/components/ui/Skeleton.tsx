import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, spacing } from '../../theme';

const PULSE_DURATION_MS = 800;

type Props = { width: DimensionValue; height: number; borderRadius?: number };

/** A pulsing placeholder. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ width, height, borderRadius = radius.tag }: Props): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.block, { width, height, borderRadius }, pulseStyle]} />;
}

type SkeletonRowProps = { isFlush?: boolean };

/** The placeholder of a `ListRow`. */
export function SkeletonRow({ isFlush = false }: SkeletonRowProps): ReactNode {
  return (
    <View style={[styles.row, isFlush && styles.flush]}>
      <Skeleton width={40} height={40} borderRadius={radius.control} />
      <View style={styles.lines}>
        <Skeleton width="65%" height={13} />
        <Skeleton width="40%" height={11} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
  },
  flush: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
