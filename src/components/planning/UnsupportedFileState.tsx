import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { EmptyState } from '../ui/EmptyState';

type Props = { reason: 'notPdf' | 'tooLarge'; url: string; onRetry: () => void };

export function UnsupportedFileState({ reason, url, onRetry }: Props): ReactNode {
  const { t } = useLocalization();
  const openUrl = useOpenUrl();
  return (
    <EmptyState
      tone="warning"
      icon="document-outline"
      title={t(`planningDocuments.download.${reason}.title`)}
      message={t(`planningDocuments.download.${reason}.message`)}
      action={{
        label: t('planningDocuments.download.openInBrowser'),
        icon: 'open-outline',
        onPress: () => openUrl(url),
      }}
      // A maintenance page served in place of the PDF is temporary.
      secondaryAction={
        reason === 'notPdf' ? { label: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
