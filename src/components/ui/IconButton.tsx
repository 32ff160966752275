import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` sits on the map, `onDark` on the header, and `muted` closes a sheet. */
  variant?: 'plain' | 'floating' | 'onDark' | 'muted';
  color?: ColorName;
  disabled?: boolean;
  isBusy?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'onDark' ? 'onDark' : 'text',
  disabled = false,
  isBusy = false,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.face, variant !== 'plain' && styles[variant]]}>
        {isBusy ? (
          <ActivityIndicator size="small" color={colors[color]} />
        ) : (
          <Icon name={icon} size={variant === 'muted' ? 18 : 22} color={color} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7, transform: [{ scale: 0.95 }] },
  disabled: { opacity: 0.35 },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  floating: {
    width: sizes.mapControl,
    height: sizes.mapControl,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  onDark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkSurface,
  },
  muted: { width: 32, height: 32, backgroundColor: colors.surfacePressed },
});
