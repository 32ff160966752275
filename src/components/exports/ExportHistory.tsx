import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getExportName } from '../../i18n/describeExport';
import { useAppNavigation } from '../../navigation/routes';
import { RecordHistory } from '../common/RecordHistory';
import { IconButton } from '../ui/IconButton';
import { ExportHistoryRow } from './ExportHistoryRow';

type Props = {
  records: ExportRecord[];
  isEditing: boolean;
  onRerun: (record: ExportRecord) => void;
  onDelete: (record: ExportRecord) => void;
};

export function ExportHistory({ records, isEditing, onRerun, onDelete }: Props): ReactNode {
  const localization = useLocalization();
  const services = useServices();
  const navigation = useAppNavigation();
  const missingFiles = useStore(services.exports.missingFiles);
  // One action for the whole list, so that two rows cannot open two share sheets.
  const shareAction = useAsyncAction(async ({ id, filePath }: ExportRecord) => {
    const uri = await services.exports.getFileUri(id, filePath);
    await services.platform.sharing.shareFile({ uri, mimeType: 'text/csv' });
  });

  function getActionLabel(action: 'share' | 'rerun' | 'delete', { query }: ExportRecord): string {
    return localization.t(`exports.history.${action}`, {
      name: getExportName(query, localization),
    });
  }

  function renderButton(record: ExportRecord): ReactNode {
    const isFileMissing = missingFiles[record.id];
    return (
      <IconButton
        icon={isFileMissing ? 'refresh' : 'share-outline'}
        color="accent"
        label={getActionLabel(isFileMissing ? 'rerun' : 'share', record)}
        onPress={() => (isFileMissing ? onRerun(record) : shareAction.run(record))}
      />
    );
  }

  return (
    <RecordHistory
      records={records}
      isEditing={isEditing}
      getDeleteLabel={(record) => getActionLabel('delete', record)}
      onDelete={onDelete}
      renderRow={(record, deleteButton) => (
        <ExportHistoryRow
          record={record}
          isFileMissing={missingFiles[record.id] ?? false}
          button={deleteButton ?? renderButton(record)}
          onPress={() => navigation.navigate('ExportPreview', { exportId: record.id })}
        />
      )}
    />
  );
}
