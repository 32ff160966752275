import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radius, shadows, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onDark',
  secondary: 'accent',
  plain: 'textSecondary',
  danger: 'onDark',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'danger';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        styles[variant],
        disabled && variant !== 'plain' && styles.disabled,
        pressed && styles.pressed,
        style,
      ]}
    >
      {variant === 'primary' && !disabled && <Gradient name="button" style={styles.gradient} />}
      {isBusy && <ActivityIndicator size="small" color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={labelColor} />}
      <AppText
        variant={isFilled ? 'button' : 'control'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { minHeight: sizes.button, backgroundColor: colors.accent, boxShadow: shadows.button },
  secondary: { backgroundColor: colors.accentTint },
  plain: { backgroundColor: colors.transparent },
  danger: { minHeight: sizes.button, backgroundColor: colors.error },
  disabled: { backgroundColor: colors.border, boxShadow: 'none' },
  pressed: { opacity: 0.75 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.control },
  label: { flexShrink: 1 },
});
