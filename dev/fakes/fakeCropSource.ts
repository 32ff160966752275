import type { CropSource } from '../../src/api/cropSource';
import type { Crop } from '../../src/domain/crop';
import type { LatLon } from '../../src/domain/geo';
import { isPointInGeometry } from '../../src/domain/geometry';
import { createCropFields, type CropField } from '../fixtures/crops';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeCropSource(context: FakeContext): CropSource {
  let fields: CropField[] | undefined;

  function findCrop(point: LatLon): Crop | null {
    fields ??= createCropFields(context.fixture);
    return fields.find(({ geometry }) => isPointInGeometry(point, geometry))?.crop ?? null;
  }

  return {
    findCropAt: (point, signal) =>
      simulateRequest(context, 'crops', { getRecords: () => findCrop(point), empty: null }, signal),
  };
}
