import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import { EmptyState } from '../ui/EmptyState';

type Props = { reason: 'notPdf' | 'tooLarge'; url: string; onRetry: () => void };

export function UnsupportedFileState({ reason, url, onRetry }: Props): ReactNode {
  const { t } = useLocalization();
  const platform = usePlatform();
  const openAction = useAsyncAction(() => platform.openUrl(url));
  return (
    <EmptyState
      tone="warning"
      icon="document-outline"
      title={t(`planningDocuments.download.${reason}.title`)}
      message={t(`planningDocuments.download.${reason}.message`)}
      action={{
        label: t('planningDocuments.download.openInBrowser'),
        icon: 'open-outline',
        onPress: openAction.run,
      }}
      // A maintenance page served in place of the PDF is temporary.
      secondaryAction={
        reason === 'notPdf' ? { label: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
