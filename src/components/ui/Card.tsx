import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, spacing } from '../../theme';
import { DividedList } from './DividedList';

/** A padded white surface. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.surface, styles.padded, style]} {...viewProps} />;
}

/** A card of rows, with a divider between consecutive children. */
export function RowGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <DividedList style={[styles.surface, styles.clipped, style]} {...viewProps} />;
}

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a `RowGroup`, for virtualized lists, which render each row separately. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  return (
    <View style={[styles.item, styles.clipped, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
