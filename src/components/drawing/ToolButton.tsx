import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

type Props = {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress: () => void;
};

export function ToolButton({
  icon,
  label,
  accessibilityLabel,
  disabled,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: 0.35 },
});
