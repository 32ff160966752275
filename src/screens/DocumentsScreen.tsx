import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DeleteDialog } from '../components/common/DeleteDialog';
import { getDocumentName } from '../components/documents/describeDocument';
import { DocumentHistory } from '../components/documents/DocumentHistory';
import { NewDocumentButton } from '../components/documents/NewDocumentButton';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { getDocumentState, type DocumentRecord } from '../domain/documentRecord';
import { useLocalization } from '../hooks/useLocalization';
import { useServices } from '../hooks/useServices';

export function DocumentsScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { documents, stores } = useServices();
  const records = useStore(stores.documents);
  const liveStates = useStore(documents.liveStates);
  const [isEditing, setIsEditing] = useState(false);
  const [recordToDelete, setRecordToDelete] = useState<DocumentRecord | null>(null);
  const count = records.filter(
    (record) => getDocumentState(record, liveStates).status === 'ready',
  ).length;
  const subtitle =
    count > 0 ? t('documents.history.count', { count }) : t('documents.history.countNone');

  if (records.length === 0) {
    return (
      <Screen title={t('documents.history.title')} subtitle={subtitle}>
        <ScreenScrollView>
          <EmptyState
            icon="documents-outline"
            title={t('documents.history.emptyTitle')}
            message={t('documents.history.emptyMessage')}
          >
            <NewDocumentButton />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('documents.history.title')}
      subtitle={subtitle}
      headerAction={
        <IconButton
          variant="onDark"
          icon={isEditing ? 'checkmark' : 'trash-outline'}
          label={t(isEditing ? 'documents.history.finishEditing' : 'documents.history.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
      footer={<NewDocumentButton />}
    >
      <DocumentHistory records={records} isEditing={isEditing} onDelete={setRecordToDelete} />
      {recordToDelete && (
        <DeleteDialog
          title={t('documents.deleteDialog.title')}
          message={t('documents.deleteDialog.message', {
            name: getDocumentName(recordToDelete, localization),
          })}
          onConfirm={() => documents.deleteDocument(recordToDelete.id)}
          onClose={() => setRecordToDelete(null)}
        />
      )}
    </Screen>
  );
}
