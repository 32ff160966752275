import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CSV_FORMATS, DEFAULT_CSV_FORMAT } from '../../domain/csv';
import type { ExportedList } from '../../domain/exports/exportRequest';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useMatchingRows } from '../../hooks/useMatchingRows';
import { useServices } from '../../hooks/useServices';
import { describeExtent } from '../../i18n/describeProspectingQuery';
import { describeRowCount } from '../../i18n/describeProspectingRows';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { FailureNotice } from '../common/FailureNotice';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SelectionMark } from '../ui/SelectionMark';
import { SwitchRow } from '../ui/SwitchRow';
import { TextButton } from '../ui/TextButton';
import { ExportProgressBar } from './ExportProgressBar';
import { useExportTask } from './useExportTask';

const FORMAT_ICONS = { spreadsheet: 'grid-outline', standard: 'server-outline' } as const;

type Props = Pick<ExportedList, 'query' | 'retrievedAt'> & {
  allRows: ExportedList['rows'];
  onClose: () => void;
};

/** Exports the listed rows, then opens the preview. Closing the sheet cancels a running export. */
export function ExportSheet({ query, retrievedAt, allRows, onClose }: Props): ReactNode {
  const { rows, searchText } = useMatchingRows(allRows);
  const localization = useLocalization();
  const { t } = localization;
  const services = useServices();
  const navigation = useAppNavigation();
  const [format, setFormat] = useState(DEFAULT_CSV_FORMAT);
  const [includesPdf, setIncludesPdf] = useState(false);
  const { state, startTask, resetTask } = useExportTask(({ id }) => {
    onClose();
    navigation.navigate('ExportPreview', { exportId: id });
  });
  const isRunning = state.status === 'running';

  function handleSubmit(): void {
    const request = { query, retrievedAt, rows, searchText, format, includesPdf };
    startTask(async (options) => ({
      status: 'saved',
      record: await services.exports.createExport(request, options),
    }));
  }

  return (
    <Sheet
      title={t('exports.sheet.title')}
      subtitle={joinDetails([
        describeRowCount(query.dataset, rows.length, localization),
        describeExtent(query.extent, localization),
      ])}
      onClose={onClose}
    >
      <View aria-hidden={isRunning} style={[styles.options, isRunning && styles.disabled]}>
        <RowGroup role="radiogroup" aria-label={t('exports.sheet.format')}>
          {CSV_FORMATS.map((option) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === format}
              icon={FORMAT_ICONS[option]}
              title={t(`exports.formats.${option}.title`)}
              subtitle={t(`exports.formats.${option}.subtitle`)}
              trailing={<SelectionMark isSelected={option === format} />}
              onPress={() => setFormat(option)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <SwitchRow
            icon="document-text-outline"
            iconColor="information"
            title={t('exports.sheet.pdfTitle')}
            subtitle={t('exports.sheet.pdfSubtitle')}
            value={includesPdf}
            onValueChange={setIncludesPdf}
          />
        </RowGroup>
      </View>
      {state.status === 'failed' && <FailureNotice failure={state.failure} />}
      {state.status === 'running' && (
        <View style={styles.progress}>
          <ExportProgressBar progress={state.progress} />
          <TextButton label={t('common.cancel')} onPress={resetTask} />
        </View>
      )}
      <Button
        icon="download-outline"
        label={t(state.status === 'failed' ? 'common.retry' : 'exports.sheet.submit')}
        disabled={rows.length === 0}
        isBusy={isRunning}
        onPress={handleSubmit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
