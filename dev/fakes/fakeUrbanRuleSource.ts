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
  function simulateList<Item>(getRecords: () => Item[]): Promise<Item[]> {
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
    listPlans: () => simulateList(() => createUrbanPlans(context.fixture)),
    listPrescriptions: (geometry) =>
      simulateList(() => createPrescriptions(context.fixture, geometry)),
    listEasements: (geometry) => simulateList(() => createEasements(context.fixture, geometry)),
    listPreemptionAreas: () => simulateList(() => createPreemptionAreas(context.fixture)),
  };
}
