import type { DroneZoneSource } from '../../src/api/droneZoneSource';
import type { DroneZone } from '../../src/domain/droneZone';
import { isPointInGeometry } from '../../src/domain/geometry';
import { createDroneZones } from '../fixtures/droneZones';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeDroneZoneSource(context: FakeContext): DroneZoneSource {
  return {
    listDroneZonesAt(point, signal) {
      const getRecords = (): DroneZone[] =>
        createDroneZones(context.fixture)
          .filter(({ geometry }) => isPointInGeometry(point, geometry))
          .map(({ zone }) => zone);
      return simulateRequest(context, 'droneZones', { getRecords, empty: [] }, signal);
    },
  };
}
