import type { ReactNode } from 'react';
import type { DocumentRecord } from '../../domain/documentRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { RecordHistory } from '../common/RecordHistory';
import { getDocumentName } from './describeDocument';
import { DocumentRow } from './DocumentRow';
import { useDocumentActions } from './useDocumentActions';

type Props = {
  records: DocumentRecord[];
  isEditing: boolean;
  onDelete: (record: DocumentRecord) => void;
};

export function DocumentHistory(props: Props): ReactNode {
  const localization = useLocalization();
  const actions = useDocumentActions();
  return (
    <RecordHistory
      {...props}
      getDeleteLabel={(record) =>
        localization.t('documents.row.delete', { name: getDocumentName(record, localization) })
      }
      renderRow={(record, button) => (
        <DocumentRow record={record} actions={actions} button={button} />
      )}
    />
  );
}
