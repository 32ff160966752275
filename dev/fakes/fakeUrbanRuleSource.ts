import type { UrbanRuleSource } from '../../src/api/urbanRuleSource';
import type { FakeContext } from './fakeContext';

export function createFakeUrbanRuleSource(_context: FakeContext): UrbanRuleSource {
  return {};
}
