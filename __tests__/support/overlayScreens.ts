import { act } from '@testing-library/react-native';
import type { LatLon } from '../../src/domain/geo';
import { getMapProps, press } from './renderApp';

export async function enableOverlay(name: RegExp) {
  await press('Layers');
  await press(name, 'switch');
}

export async function longPressMap(point: LatLon) {
  await act(async () => getMapProps().onLongPress(point, { x: 200, y: 500 }));
}
