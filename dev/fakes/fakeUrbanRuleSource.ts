import type { UrbanRuleSource } from '../../src/api/urbanRuleSource';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeUrbanRuleSource(context: FakeContext): UrbanRuleSource {
  return {
    isUnderNationalRules: (inseeCode, signal) =>
      simulateRequest(
        context,
        'urbanPlan',
        { getRecords: () => inseeCode !== context.fixture.municipality.inseeCode, empty: false },
        signal,
      ),
  };
}
