import type { ReactNode } from 'react';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getExportName } from '../../i18n/describeExport';
import { DeleteDialog } from '../common/DeleteDialog';

type Props = { record: ExportRecord; onDeleted?: () => void; onClose: () => void };

export function DeleteExportDialog({ record, onDeleted, onClose }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const services = useServices();
  return (
    <DeleteDialog
      title={t('exports.deleteDialog.title')}
      message={t('exports.deleteDialog.message', {
        name: getExportName(record.query, localization),
      })}
      onConfirm={() => services.exports.deleteExport(record.id).then(onDeleted)}
      onClose={onClose}
    />
  );
}
