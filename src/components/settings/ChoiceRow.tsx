import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ListRow, type ListRowProps } from '../ui/ListRow';

type Props = Pick<ListRowProps, 'icon' | 'iconColor' | 'title' | 'subtitle'> & {
  /** The control, which takes the width of the card. */
  children: ReactNode;
};

export function ChoiceRow({ children, ...rowProps }: Props): ReactNode {
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
