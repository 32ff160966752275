import type { DroneZoneSource } from '../../src/api/droneZoneSource';
import type { FakeContext } from './fakeContext';

export function createFakeDroneZoneSource(_context: FakeContext): DroneZoneSource {
  return {};
}
