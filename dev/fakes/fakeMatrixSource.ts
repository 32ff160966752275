import type { MatrixSource } from '../../src/api/matrixSource';
import type { FakeContext } from './fakeContext';

export function createFakeMatrixSource(_context: FakeContext): MatrixSource {
  return {};
}
