import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, spacing } from '../../theme';
import { Skeleton } from '../ui/Skeleton';

const ROW_COUNT = 8;

export function PreviewSkeleton(): ReactNode {
  const { t } = useLocalization();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.table}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="55%" height={13} />
          <Skeleton width="14%" height={13} />
          <Skeleton width="20%" height={13} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  row: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
});
