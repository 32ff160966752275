import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { radius, sizes, spacing } from '../../theme';
import { RowGroup } from '../ui/Card';
import { Skeleton, SkeletonRow } from '../ui/Skeleton';

export function PlanningSkeleton(): ReactNode {
  const { t } = useLocalization();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="100%" height={sizes.touchTarget} borderRadius={radius.control} />
      <RowGroup>
        <SkeletonRow />
      </RowGroup>
      <Skeleton width={96} height={11} />
      <RowGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
