import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { STREET_ZOOM } from '../../../services/map/cameraService';
import { ADDRESS_SNAP_RADIUS_M } from '../../../services/search/searchService';

/** A diagnostic is positioned at its house number, and a permit inside its parcel. */
const SNAP_RADII_M = { diagnostics: ADDRESS_SNAP_RADIUS_M, permits: 0 };

/**
 * Returns a function that opens a row's parcel on the home map. An approximate position can lie on
 * a neighbour's parcel, so it only moves the map.
 */
export function useOpenRowParcel(): (row: ProspectingRow) => void {
  const { camera, selection } = useServices();
  const navigation = useAppNavigation();

  return (row) => {
    if (!row.position) return;
    navigation.popTo('Map');
    if (row.dataset === 'parcels') {
      selection.selectParcel(row.parcel);
      return;
    }
    const { point, isApproximate } = row.position;
    const snapRadiusM = SNAP_RADII_M[row.dataset];
    camera.showPoint(point, STREET_ZOOM);
    if (isApproximate) selection.clearSelection();
    else void selection.selectParcelAt({ point, origin: 'search', snapRadiusM });
  };
}
