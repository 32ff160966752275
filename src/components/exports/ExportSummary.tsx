import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import { joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { describeDay } from '../../i18n/describeDay';
import { describeExportFilters, getExportName } from '../../i18n/describeExport';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

type Props = { record: ExportRecord; onRerun: () => void };

/** The filters and date of an export, with its secondary actions. */
export function ExportSummary({ record, onRerun }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const services = useServices();
  const navigation = useAppNavigation();
  const { id, query, format, pdfFilePath, createdAt } = record;
  const openPdfAction = useAsyncAction(async (filePath: string) => {
    navigation.navigate('PdfViewer', {
      uri: await services.exports.getFileUri(id, filePath),
      title: t('exports.preview.openPdf'),
      subtitle: getExportName(query, localization),
    });
  });

  return (
    <View style={styles.summary}>
      <AppText variant="control" numberOfLines={2}>
        {describeExportFilters(record, localization)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {joinDetails([
          `${describeDay(createdAt, localization)}, ${formatDate(createdAt, 'time')}`,
          t(`exports.formats.${format}.fileKind`),
        ])}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('exports.rerun.action')}
          onPress={onRerun}
          style={styles.button}
        />
        {pdfFilePath !== null && (
          <Button
            variant="secondary"
            icon="document-text-outline"
            label={t('exports.preview.openPdf')}
            onPress={() => openPdfAction.run(pdfFilePath)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
});
