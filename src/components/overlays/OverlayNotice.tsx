import type { ReactNode } from 'react';
import { OVERLAYS } from '../../domain/mapLayers';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../ui/Banner';
import { useHiddenOverlays } from './useHiddenOverlays';

/** Shows why an enabled overlay is not rendered. */
export function OverlayNotice(): ReactNode {
  const { t } = useLocalization();
  const { hiddenOverlays, message } = useHiddenOverlays(OVERLAYS);
  if (hiddenOverlays.length === 0) return null;
  const names = hiddenOverlays.map((overlay) => t(`overlays.names.${overlay}`));
  return (
    <Banner icon="layers-outline" iconColor="mint" title={message} message={joinDetails(names)} />
  );
}
