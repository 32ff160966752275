import type { RiskSource } from '../../src/api/riskSource';
import {
  createDisasterOrders,
  createNaturalPreventionPlans,
  createRiskSummary,
} from '../fixtures/risks';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakeRiskSource(context: FakeContext): RiskSource {
  function simulateValue<Value>(getRecords: () => Value): Promise<Value | null> {
    return simulateRequest<Value | null>(context, 'risks', { getRecords, empty: null });
  }

  function simulateArray<Item>(getRecords: () => Item[]): Promise<Item[]> {
    return simulateRequest(context, 'risks', { getRecords, empty: [] });
  }

  return {
    fetchSummary: (point) => simulateValue(() => createRiskSummary(context.fixture, point)),

    async listPreventionPlans(point, family) {
      const plans = await simulateArray(() =>
        family === 'natural' ? createNaturalPreventionPlans(context.fixture, point) : [],
      );
      return { plans, totalCount: plans.length };
    },

    fetchClayLevel: () => simulateValue(() => 'moderate'),
    fetchSeismicZone: () => simulateValue(() => 2),
    fetchRadonCategory: () => simulateValue(() => 1),
    listDisasterOrders: () => simulateArray(createDisasterOrders),
  };
}
