import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DeleteExportDialog } from '../components/exports/DeleteExportDialog';
import { ExportHistory } from '../components/exports/ExportHistory';
import { RerunDialog } from '../components/exports/RerunDialog';
import { useRerunExport } from '../components/exports/useRerunExport';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import type { ExportRecord } from '../domain/exports/exportRecord';
import { useLocalization } from '../hooks/useLocalization';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';

export function SavedExportsScreen({ navigation }: ScreenProps<'SavedExports'>): ReactNode {
  const { t } = useLocalization();
  const records = useStore(useServices().stores.exports);
  const rerun = useRerunExport();
  const [isEditing, setIsEditing] = useState(false);
  const [recordToDelete, setRecordToDelete] = useState<ExportRecord | null>(null);

  if (records.length === 0) {
    return (
      <Screen title={t('exports.history.title')} subtitle={t('exports.history.countNone')}>
        <ScreenScrollView>
          <EmptyState
            icon="download-outline"
            title={t('exports.history.emptyTitle')}
            message={t('exports.history.emptyMessage')}
            action={{
              label: t('exports.history.startProspecting'),
              icon: 'funnel-outline',
              onPress: () => navigation.navigate('Prospecting'),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('exports.history.title')}
      subtitle={t('exports.history.count', { count: records.length })}
      headerAction={
        <IconButton
          variant="onDark"
          icon={isEditing ? 'checkmark' : 'trash-outline'}
          label={t(isEditing ? 'exports.history.finishEditing' : 'exports.history.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
    >
      <ExportHistory
        records={records}
        isEditing={isEditing}
        onRerun={rerun.startRerun}
        onDelete={setRecordToDelete}
      />
      <RerunDialog rerun={rerun} />
      {recordToDelete && (
        <DeleteExportDialog record={recordToDelete} onClose={() => setRecordToDelete(null)} />
      )}
    </Screen>
  );
}
