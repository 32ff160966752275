import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

type Props = { label: string; value: string };

/** A label on the left and its value on the right. */
export function DetailRow({ label, value }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable variant="secondaryStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 6 },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
