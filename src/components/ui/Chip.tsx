import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, role = 'radio' }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        <AppText variant="secondaryStrong" color={isSelected ? 'onDark' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

type ChipRowProps = {
  children: ReactNode;
  /** `scroll` keeps one line, which extends under its parent's 16-point side padding. */
  overflow?: 'wrap' | 'scroll';
};

export function ChipRow({ children, overflow = 'wrap' }: ChipRowProps): ReactNode {
  if (overflow === 'wrap') return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  face: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
