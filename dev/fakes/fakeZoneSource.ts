import type { ZoneSource } from '../../src/api/zoneSource';
import { areBoundsOverlapping, getGeometryBounds } from '../../src/domain/bounds';
import type { Bounds } from '../../src/domain/geo';
import type { Zone } from '../../src/domain/zone';
import { REGULATION_FILE_NAME } from '../fixtures/zones';
import { simulateListRequest, type FakeContext } from './fakeContext';

export function createFakeZoneSource(context: FakeContext): ZoneSource {
  function findZones(bounds: Bounds): Zone[] {
    const url = `${context.serverUrl}/planning/${REGULATION_FILE_NAME}`;
    return context.fixture.zones
      .filter((zone) => areBoundsOverlapping(getGeometryBounds(zone.geometry), bounds))
      .map((zone) => ({ ...zone, regulationLink: zone.regulationLink && { kind: 'pdf', url } }));
  }

  return {
    listZones: (bounds, options) =>
      simulateListRequest(context, 'urbanPlan', () => findZones(bounds), options),

    /** Valmery has a PLU, and so no sector of a carte communale. */
    listSectors: (_bounds, options) => simulateListRequest(context, 'urbanPlan', () => [], options),
  };
}
