import { getMapSheetHeight } from '../../config/mapLayout';
import { getPointBounds } from '../../domain/bounds';
import type { Bounds, LatLon } from '../../domain/geo';
import { frameBounds, getZoom, isFramed, type ViewportPadding } from '../../domain/viewport';
import type { LocationResult } from '../../platform/device';
import type { ServiceContext } from '../serviceContext';

/** The space of the search bar above, and of the map controls below, in points. */
const CONTROLS_PADDING: ViewportPadding = { top: 130, bottom: 130, horizontal: 64 };
const SHEET_MARGIN = 24;
const MAX_FRAMING_ZOOM = 18.5;
export const STREET_ZOOM = 17;

export type CameraService = {
  showPoint(point: LatLon, zoom: number): void;
  showBounds(bounds: Bounds): void;
  /** Frames `bounds` in the part of the map that a sheet leaves visible. */
  showAboveSheet(bounds: Bounds): void;
  /** Moves only when a sheet would hide part of `bounds`, and never zooms in. */
  keepAboveSheet(bounds: Bounds): void;
  /** Centres the map on the device's position, which is sent nowhere. */
  showUserLocation(): Promise<LocationResult>;
};

export function createCameraService({ stores, platform }: ServiceContext): CameraService {
  function moveCamera(subject: Bounds, padding: ViewportPadding, maxZoom: number): void {
    const bounds = frameBounds(subject, stores.map.getState().viewportSize, padding, maxZoom);
    // iOS can omit the event that reports the end of a commanded movement.
    stores.map.setState({ targetBounds: bounds, visibleBounds: bounds });
  }

  function getSheetPadding(): ViewportPadding {
    const { height } = stores.map.getState().viewportSize;
    return { ...CONTROLS_PADDING, bottom: getMapSheetHeight(height) + SHEET_MARGIN };
  }

  function showPoint(point: LatLon, zoom: number): void {
    moveCamera(getPointBounds(point), CONTROLS_PADDING, zoom);
  }

  return {
    showPoint,
    showBounds: (bounds) => moveCamera(bounds, CONTROLS_PADDING, MAX_FRAMING_ZOOM),
    showAboveSheet: (bounds) => moveCamera(bounds, getSheetPadding(), MAX_FRAMING_ZOOM),

    keepAboveSheet(bounds) {
      const { visibleBounds, viewportSize } = stores.map.getState();
      const padding = getSheetPadding();
      if (isFramed(bounds, visibleBounds, viewportSize, padding)) return;
      moveCamera(bounds, padding, getZoom(visibleBounds, viewportSize.width));
    },

    async showUserLocation() {
      const result = await platform.location.getCurrentLocation();
      if (result.status === 'located') {
        stores.map.setState({ userLocation: result.point });
        showPoint(result.point, STREET_ZOOM);
      }
      return result;
    },
  };
}
