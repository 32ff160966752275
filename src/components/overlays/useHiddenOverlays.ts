import { useStore } from 'zustand';
import { TILE_LAYERS } from '../../config/tileLayers';
import type { Overlay } from '../../domain/mapLayers';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { getMapZoom } from '../../storage/mapStore';

type HiddenOverlays = { hiddenOverlays: Overlay[]; message: string };

/** Returns the items of `overlays` that are enabled but not drawn, and a message with the cause. */
export function useHiddenOverlays(overlays: readonly Overlay[]): HiddenOverlays {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  const enabledFlags = useSetting('overlays');
  const zoom = useStore(useServices().stores.map, (state) => Math.floor(getMapZoom(state)));
  const enabledOverlays = overlays.filter((overlay) => enabledFlags[overlay]);
  if (!isOnline) return { hiddenOverlays: enabledOverlays, message: t('failures.offline.title') };
  const hiddenOverlays = enabledOverlays.filter((overlay) => zoom < TILE_LAYERS[overlay].minZoom);
  return { hiddenOverlays, message: t('overlays.zoomIn', { count: hiddenOverlays.length }) };
}
