import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/localization';
import type { DownloadProgress } from '../../platform/fileSystem';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';

type Props = {
  /** Null until the first bytes arrive. */
  progress: DownloadProgress | null;
  onCancel: () => void;
};

function describeProgress(
  progress: DownloadProgress | null,
  { t, formatFileSize }: Localization,
): string {
  if (!progress) return t('planningDocuments.download.connecting');
  const received = formatFileSize(progress.receivedBytes);
  if (!progress.totalBytes) return received;
  const total = formatFileSize(progress.totalBytes);
  return t('planningDocuments.download.progress', { received, total });
}

export function DownloadState({ progress, onCancel }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const title = t('planningDocuments.download.title');
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={title}
      message={t('planningDocuments.download.message')}
      secondaryAction={{ label: t('common.cancel'), onPress: onCancel }}
    >
      <View style={styles.progress}>
        {progress?.totalBytes ? (
          <ProgressBar
            label={title}
            ratio={Math.min(1, progress.receivedBytes / progress.totalBytes)}
          />
        ) : (
          <ActivityIndicator color={colors.accent} />
        )}
        <AppText variant="secondaryStrong" color="textSecondary" align="center" style={styles.size}>
          {describeProgress(progress, localization)}
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: 48,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  size: { fontVariant: ['tabular-nums'] },
});
