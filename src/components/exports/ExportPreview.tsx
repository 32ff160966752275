import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import { toFailure } from '../../domain/failure';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { describeExtentInDetail } from '../../i18n/describeProspectingQuery';
import { describeRowCount } from '../../i18n/describeProspectingRows';
import { useAppNavigation } from '../../navigation/routes';
import { FailureState } from '../common/FailureState';
import { FileActions } from '../common/FileActions';
import { Screen } from '../layout/Screen';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { DeleteExportDialog } from './DeleteExportDialog';
import { ExportRows } from './ExportRows';
import { ExportSummary } from './ExportSummary';
import { PreviewSkeleton } from './PreviewSkeleton';
import { RerunDialog } from './RerunDialog';
import { useRerunExport } from './useRerunExport';

type Props = { record: ExportRecord };

/** A whole screen that shows `record` from its files, without any request. */
export function ExportPreview({ record }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const services = useServices();
  const navigation = useAppNavigation();
  const rerun = useRerunExport();
  const [isDeleting, setIsDeleting] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['export', record.id],
    queryFn: () => services.exports.openExport(record),
    // A table is large, and its files can disappear between two visits.
    gcTime: 0,
  });
  const handleRerun = (): void => rerun.startRerun(record);
  const handleDelete = (): void => setIsDeleting(true);

  function renderBody(): ReactNode {
    if (error) {
      return (
        <ScreenScrollView>
          <FailureState failure={toFailure(error)} onRetry={() => void refetch()} />
        </ScreenScrollView>
      );
    }
    if (data && (!data.csvUri || !data.table)) {
      return (
        <ScreenScrollView>
          <EmptyState
            tone="warning"
            icon="alert-circle-outline"
            title={t('failures.missingFile.title')}
            message={t('exports.preview.missingMessage')}
            action={{ label: t('exports.rerun.action'), icon: 'refresh', onPress: handleRerun }}
            secondaryAction={{ label: t('common.delete'), onPress: handleDelete }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <>
        <ExportSummary record={record} onRerun={handleRerun} />
        {data?.table ? (
          <ExportRows table={data.table} comparison={record.comparison} />
        ) : (
          <PreviewSkeleton />
        )}
      </>
    );
  }

  return (
    <Screen
      title={describeRowCount(record.query.dataset, record.rowCount, localization)}
      subtitle={describeExtentInDetail(record.query.extent, localization)}
      headerAction={
        <IconButton
          variant="onDark"
          icon="trash-outline"
          label={t('exports.preview.delete')}
          onPress={handleDelete}
        />
      }
      footer={data?.csvUri && <FileActions file={{ uri: data.csvUri, mimeType: 'text/csv' }} />}
    >
      {renderBody()}
      <RerunDialog rerun={rerun} />
      {isDeleting && (
        <DeleteExportDialog
          record={record}
          onDeleted={navigation.goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
