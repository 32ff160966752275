import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

export type TextButtonProps = { label: string; onPress: () => void; color?: ColorName };

/** An inline action, such as the one beside a section title. */
export function TextButton({ label, onPress, color = 'accent' }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <AppText variant="secondaryStrong" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
