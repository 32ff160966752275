import type { UrbanRuleSource } from '../../src/api/urbanRuleSource';
import { NEIGHBOR_MUNICIPALITIES } from '../fixtures/municipalities';
import {
  createEasements,
  createPreemptionAreas,
  createPrescriptions,
  createUrbanPlans,
} from '../fixtures/urbanRules';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeUrbanRuleSource(context: FakeContext): UrbanRuleSource {
  function simulateArray<Item>(getRecords: () => Item[]): Promise<Item[]> {
    return simulateRequest(context, 'urbanPlan', { getRecords, empty: [] });
  }

  return {
    isUnderNationalRules: (inseeCode, signal) =>
      simulateRequest(
        context,
        'urbanPlan',
        {
          getRecords: () => inseeCode === NEIGHBOR_MUNICIPALITIES.samePostcode.inseeCode,
          empty: false,
        },
        signal,
      ),
    listPlans: () => simulateArray(() => createUrbanPlans(context.fixture)),
    listPrescriptions: (geometry) =>
      simulateArray(() => createPrescriptions(context.fixture, geometry)),
    listEasements: (geometry) => simulateArray(() => createEasements(context.fixture, geometry)),
    listPreemptionAreas: () => simulateArray(() => createPreemptionAreas(context.fixture)),
  };
}
