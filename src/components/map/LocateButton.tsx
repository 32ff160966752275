import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useShowHelp } from '../../hooks/useShowHelp';
import type { LocationFailure } from '../../platform/device';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

export function LocateButton(): ReactNode {
  const { t } = useLocalization();
  const { camera, platform, selection, stores } = useServices();
  const showHelp = useShowHelp();
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const closeDialog = (): void => setFailure(null);

  const locateAction = useAsyncAction(async () => {
    closeDialog();
    const { status } = await camera.showUserLocation();
    if (status !== 'located') {
      setFailure(status);
      return;
    }
    // A message such as "No parcel here" refers to the previous view.
    if (stores.selection.getState().status !== 'selected') selection.clearSelection();
    showHelp('locate');
  });

  const openSettingsAction = useAsyncAction(() => {
    closeDialog();
    return platform.openSystemSettings(failure === 'servicesOff' ? 'location' : 'app');
  });

  return (
    <>
      <IconButton
        variant="floating"
        icon="locate-outline"
        label={t('map.locate')}
        isBusy={locateAction.isRunning}
        onPress={locateAction.run}
      />
      {failure && (
        <Dialog
          icon="navigate-outline"
          iconColor="information"
          title={t(`map.location.${failure}.title`)}
          message={t(`map.location.${failure}.message`)}
          onDismiss={closeDialog}
          actions={[
            failure === 'timeout'
              ? { label: t('common.retry'), onPress: locateAction.run }
              : { label: t('map.location.openSettings'), onPress: openSettingsAction.run },
            { label: t('common.close'), variant: 'plain', onPress: closeDialog },
          ]}
        />
      )}
    </>
  );
}
