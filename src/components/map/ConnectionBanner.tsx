import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';

/** Shown while the device is offline or the tile provider fails. */
export function ConnectionBanner(): ReactNode {
  const { t } = useLocalization();
  const { stores, tiles } = useServices();
  const isOnline = useIsOnline();
  const activeBaseMap = useStore(stores.map, (state) => state.activeBaseMap);
  const failedBaseMap = useStore(stores.map, (state) => state.failedBaseMap);
  const retryAction = useAsyncAction(tiles.checkBaseMap);

  if (!isOnline) return <Banner icon="cloud-offline-outline" title={t('map.offline')} />;
  if (!failedBaseMap) return null;
  return (
    <Banner
      icon={retryAction.isRunning ? undefined : 'warning-outline'}
      title={t(`map.providerFailure.title.${failedBaseMap}`)}
      message={
        activeBaseMap === failedBaseMap
          ? t('map.providerFailure.noFallback')
          : t(`map.providerFailure.fallback.${activeBaseMap}`)
      }
    >
      <TextButton color="mint" label={t('common.retry')} onPress={retryAction.run} />
    </Banner>
  );
}
