import type { Map as LeafletMap } from 'leaflet';
import type { MapViewProps } from '../../../src/platform/mapView';

const LONG_PRESS_DELAY_MS = 500;
const SECONDARY_BUTTON = 2;

type PressHandlers = Required<Pick<MapViewProps, 'onPress' | 'onLongPress'>>;

/** A held pointer or a right click is a long press. Returns the function that unsubscribes. */
export function subscribeToPresses(
  map: LeafletMap,
  { onPress, onLongPress }: PressHandlers,
): () => void {
  const container = map.getContainer();
  const controller = new AbortController();
  const options = { signal: controller.signal };
  let timerId: number | undefined;
  let isLongPress = false;

  function cancelLongPress(): void {
    window.clearTimeout(timerId);
  }

  function reportLongPress(event: PointerEvent): void {
    isLongPress = true;
    const { lat, lng } = map.mouseEventToLatLng(event).wrap();
    const { x, y } = map.mouseEventToContainerPoint(event);
    onLongPress({ lat, lon: lng }, { x, y });
  }

  function preventDefaultAfterLongPress(event: Event): void {
    if (isLongPress) event.preventDefault();
  }

  function handlePointerDown(event: PointerEvent): void {
    cancelLongPress();
    isLongPress = false;
    if (!event.isPrimary) return;
    if (event.button === SECONDARY_BUTTON) reportLongPress(event);
    else timerId = window.setTimeout(() => reportLongPress(event), LONG_PRESS_DELAY_MS);
  }

  container.addEventListener('pointerdown', handlePointerDown, options);
  container.addEventListener('pointerup', cancelLongPress, options);
  container.addEventListener('pointercancel', cancelLongPress, options);
  // Lifting the finger would otherwise emit a click, which dismisses the popover.
  container.addEventListener('touchend', preventDefaultAfterLongPress, options);
  // The event's target can be the popover that the long press has just opened.
  window.addEventListener('contextmenu', preventDefaultAfterLongPress, options);
  map.on('dragstart', cancelLongPress);
  map.on('click', ({ latlng }) => {
    if (!isLongPress) onPress({ lat: latlng.lat, lon: latlng.wrap().lng });
  });

  return () => {
    cancelLongPress();
    controller.abort();
    map.off('dragstart', cancelLongPress).off('click');
  };
}
