import type { MatrixSource } from '../../src/api/matrixSource';
import { createLocalities, createSubdivisions } from '../fixtures/matrix';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeMatrixSource(context: FakeContext): MatrixSource {
  function simulateArray<Item>(getRecords: () => Item[]): Promise<Item[]> {
    return simulateRequest(context, 'cadastre', { getRecords, empty: [] });
  }

  return {
    listLocalities: () => simulateArray(() => createLocalities(context.fixture)),
    listSubdivisions: (parcel) => simulateArray(() => createSubdivisions(parcel)),
  };
}
