import type { PermitSource } from '../../src/api/permitSource';
import type { FakeContext } from './fakeContext';

export function createFakePermitSource(_context: FakeContext): PermitSource {
  return {};
}
