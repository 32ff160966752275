import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

type Props = { title: string; action?: TextButtonProps; children?: ReactNode };

/** A small uppercase title above its content. Without children, it is a list's section header. */
export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
