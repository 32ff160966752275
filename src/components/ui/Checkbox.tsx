import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';

type Props = { label: string; isChecked: boolean; onPress: () => void };

export function Checkbox({ label, isChecked, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <SelectionMark isSelected={isChecked} />
      <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
