import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportProgress } from '../../domain/exports/exportRequest';
import { useLocalization } from '../../hooks/useLocalization';
import { describeExportProgress } from '../../i18n/describeExport';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

type Props = {
  /** Null until the first step starts. */
  progress: ExportProgress | null;
};

export function ExportProgressBar({ progress }: Props): ReactNode {
  const localization = useLocalization();
  const label = progress
    ? describeExportProgress(progress, localization)
    : localization.t('common.loading');
  return (
    <View style={styles.container}>
      <AppText aria-live="polite" variant="secondaryStrong" color="accent">
        {label}…
      </AppText>
      <ProgressBar label={label} ratio={progress?.ratio ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
