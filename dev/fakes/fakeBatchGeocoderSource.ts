import type { BatchGeocoderSource } from '../../src/api/batchGeocoderSource';
import type { FakeContext } from './fakeContext';

export function createFakeBatchGeocoderSource(_context: FakeContext): BatchGeocoderSource {
  return {};
}
