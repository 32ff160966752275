import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { MAX_CACHE_BYTES } from '../../storage/fileCache';
import { DeleteDialog } from '../common/DeleteDialog';
import { ListRow } from '../ui/ListRow';

export function ClearCacheRow(): ReactNode {
  const { t, formatFileSize } = useLocalization();
  const { fileCache, queryClient } = useServices();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const sizeQuery = useQuery({
    queryKey: ['cacheSize'],
    queryFn: () => fileCache.getTotalBytes(),
    staleTime: 0,
  });

  const clearAction = useAsyncAction(async () => {
    await fileCache.clear();
    queryClient.removeQueries({ type: 'inactive', fetchStatus: 'idle' });
    await sizeQuery.refetch();
    showToast(t('settings.cache.cleared'));
  });

  const usage =
    sizeQuery.data === undefined || clearAction.isRunning
      ? t('common.loading')
      : t('settings.cache.usage', {
          used: formatFileSize(sizeQuery.data),
          limit: formatFileSize(MAX_CACHE_BYTES),
        });

  return (
    <>
      <ListRow
        icon="trash-outline"
        iconColor="error"
        title={t('settings.cache.clear')}
        subtitle={usage}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('settings.cache.confirmTitle')}
          message={t('settings.cache.confirmMessage')}
          confirmLabel={t('settings.cache.confirm')}
          onConfirm={clearAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
