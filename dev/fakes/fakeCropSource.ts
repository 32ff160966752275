import type { CropSource } from '../../src/api/cropSource';
import type { FakeContext } from './fakeContext';

export function createFakeCropSource(_context: FakeContext): CropSource {
  return {};
}
