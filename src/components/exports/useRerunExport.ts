import { useState } from 'react';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppNavigation } from '../../navigation/routes';
import { useExportTask, type ExportTaskState } from './useExportTask';

export type ExportRerun = {
  /** The export that was last run again. */
  record: ExportRecord | null;
  state: ExportTaskState;
  startRerun: (record: ExportRecord) => void;
  dismissRerun: () => void;
};

/** Runs an export again, and opens the new one. Pass the result to `RerunDialog`. */
export function useRerunExport(): ExportRerun {
  const { t } = useLocalization();
  const services = useServices();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [record, setRecord] = useState<ExportRecord | null>(null);
  const { state, startTask, resetTask } = useExportTask(({ id, comparison }) => {
    if (comparison) showToast(t('exports.rerun.saved'));
    else showToast(t('exports.comparison.unavailable'), 'information');
    navigation.navigate('ExportPreview', { exportId: id });
  });

  function startRerun(previousRecord: ExportRecord): void {
    setRecord(previousRecord);
    startTask((options) => services.exports.rerunExport(previousRecord, options));
  }

  return { record, state, startRerun, dismissRerun: resetTask };
}
