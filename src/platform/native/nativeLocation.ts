import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { LocationProvider } from '../device';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_LAST_POSITION_AGE_MS = 2 * 60 * 1000;

/** expo-location has no timeout, and rejects when the user declines Android's accuracy dialog. */
function requestPosition(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationProvider = {
  async getCurrentLocation() {
    if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const position =
      (await requestPosition()) ??
      (await getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS }));
    if (!position) return { status: 'timeout' };
    const { latitude, longitude } = position.coords;
    return { status: 'located', point: { lat: latitude, lon: longitude } };
  },
};
