import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = { label: string; onPress: () => void };

/** The header field that shows the chosen area and opens the `MunicipalityPicker`. */
export function MunicipalityButton({ label, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name="location" size={18} color="accent" />
      <AppText variant="rowTitle" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { flex: 1 },
});
