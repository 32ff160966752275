import { MIN_CADASTRE_ZOOM, TILE_LAYERS } from '../../config/tileLayers';
import { MAX_POINT_COUNT } from '../../domain/drawing';
import type { LatLon } from '../../domain/geo';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { getMapZoom } from '../../storage/mapStore';

/** Returns the handler of a tap on the home map: it adds a vertex, opens a zone or selects a parcel. */
export function useMapTap(onZoneTap: (point: LatLon) => void): (point: LatLon) => void {
  const { t } = useLocalization();
  const { stores, drawing, selection, platform } = useServices();
  const showToast = useShowToast();

  return (point) => {
    if (stores.drawing.getState()) {
      if (drawing.addPoint(point) === 'limitReached') {
        showToast(t('drawing.pointLimit', { maxCount: MAX_POINT_COUNT }), 'information');
      }
      return;
    }

    const zoom = getMapZoom(stores.map.getState());
    const isUrbanPlanVisible =
      stores.settings.getState().overlays.plu &&
      platform.network.isOnline() &&
      zoom >= TILE_LAYERS.plu.minZoom;
    if (isUrbanPlanVisible) onZoneTap(point);
    else if (zoom < MIN_CADASTRE_ZOOM) showToast(t('map.zoomInToSelect'), 'information');
    else void selection.selectParcelAt({ point, origin: 'tap', snapRadiusM: 0 });
  };
}
