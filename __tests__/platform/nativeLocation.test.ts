import * as Location from 'expo-location';
import { nativeLocation } from '../../src/platform/native/nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 47.2, longitude: -1.55 } };
const LOCATED = { status: 'located', point: { lat: 47.2, lon: -1.55 } };

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('returns the current position', async () => {
  await expect(nativeLocation.getCurrentLocation()).resolves.toEqual(LOCATED);
});

it('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(nativeLocation.getCurrentLocation()).resolves.toEqual({ status: 'servicesOff' });
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(nativeLocation.getCurrentLocation()).resolves.toEqual({ status: 'denied' });
});

it('times out when the system never answers', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

  const result = nativeLocation.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  await expect(result).resolves.toEqual({ status: 'timeout' });
});

it('falls back to the last known position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  await expect(nativeLocation.getCurrentLocation()).resolves.toEqual(LOCATED);
});
