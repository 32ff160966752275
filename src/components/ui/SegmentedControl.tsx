import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Segment<Value> = { value: Value; label: string; icon?: IconName };

type Props<Value> = {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `onDark` is the tab bar of a header; `light` is a choice among options. */
  variant?: 'light' | 'onDark';
  /** Labels remain available to screen readers. */
  showsIconsOnly?: boolean;
};

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  variant = 'light',
  showsIconsOnly = false,
}: Props<Value>): ReactNode {
  const isTabBar = variant === 'onDark';
  const unselectedColor = isTabBar ? 'onDark' : 'textSecondary';
  return (
    <View role={isTabBar ? 'tablist' : 'radiogroup'} style={[styles.track, styles[variant]]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : unselectedColor;
        return (
          <Pressable
            key={segment.value}
            role={isTabBar ? 'tab' : 'radio'}
            aria-label={segment.label}
            aria-selected={isTabBar ? isSelected : undefined}
            aria-checked={isTabBar ? undefined : isSelected}
            onPress={() => onChange(segment.value)}
            style={({ pressed }) => [
              styles.target,
              !showsIconsOnly && styles.stretched,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              {segment.icon && <Icon name={segment.icon} size={18} color={color} />}
              {!showsIconsOnly && (
                <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
                  {segment.label}
                </AppText>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  light: { backgroundColor: colors.border },
  onDark: { backgroundColor: colors.onDarkSurface },
  // On the phone, a growing segment also stretches a track that has no set width.
  stretched: { flexGrow: 1, flexShrink: 1 },
  target: {
    minWidth: sizes.mapControl,
    minHeight: sizes.touchTarget,
    padding: TRACK_PADDING,
  },
  pressed: { opacity: 0.7 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
