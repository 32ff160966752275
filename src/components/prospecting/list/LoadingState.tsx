import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchProgress } from '../../../domain/prospecting/result';
import { useLocalization } from '../../../hooks/useLocalization';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { SkeletonRow } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';

const SKELETON_ROW_COUNT = 4;
/** Keeps the bar from looking empty during the first step. */
const MIN_DISPLAYED_PROGRESS = 0.05;

type Props = SearchProgress & { onCancel: () => void };

export function LoadingState({ step, progress, onCancel }: Props): ReactNode {
  const { t } = useLocalization();
  const stepName = t(`prospectingData.steps.${step}`);
  return (
    <View style={styles.container}>
      <View>
        <View style={styles.stepRow}>
          <AppText aria-live="polite" variant="rowTitle" style={styles.stepName}>
            {stepName}…
          </AppText>
          <TextButton label={t('common.cancel')} onPress={onCancel} />
        </View>
        <ProgressBar ratio={Math.max(progress, MIN_DISPLAYED_PROGRESS)} label={stepName} />
      </View>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <RowGroup key={index} aria-hidden style={styles.skeletonCard}>
          <SkeletonRow />
        </RowGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  stepRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepName: { flex: 1 },
  skeletonCard: { paddingVertical: spacing.md },
});
