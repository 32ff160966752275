import type { ReactNode } from 'react';
import type { DocumentRecord, DocumentState } from '../../domain/documentRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { getDocumentName } from './describeDocument';
import type { DocumentActions } from './useDocumentActions';

type Props = { record: DocumentRecord; state: DocumentState; actions: DocumentActions };

/** Share or Retry, according to `state`. */
export function DocumentActionButton({ record, state, actions }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const name = getDocumentName(record, localization);

  if (state.status === 'ready') {
    return (
      <IconButton
        icon="share-outline"
        color="accent"
        label={t('documents.row.share', { name })}
        onPress={() => actions.shareDocument(record)}
      />
    );
  }
  // A Cancel button here would receive the second tap of a double tap on Retry.
  if (state.status === 'running') return null;

  const isFileMissing = state.failure.kind === 'missingFile';
  return (
    <Button
      variant="secondary"
      label={t(isFileMissing ? 'documents.row.regenerate' : 'common.retry')}
      accessibilityLabel={t(`documents.row.${isFileMissing ? 'regenerateNamed' : 'retry'}`, {
        name,
      })}
      onPress={() => actions.retryDocument(record)}
    />
  );
}
