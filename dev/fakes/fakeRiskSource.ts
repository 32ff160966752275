import type { RiskSource } from '../../src/api/riskSource';
import type { FakeContext } from './fakeContext';

export function createFakeRiskSource(_context: FakeContext): RiskSource {
  return {};
}
