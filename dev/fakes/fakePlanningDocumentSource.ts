import type { PlanningDocumentSource } from '../../src/api/planningDocumentSource';
import { createPlanningDocuments } from '../fixtures/planningFiles';
import { simulateRequest, type FakeContext } from './fakeContext';

export function createFakePlanningDocumentSource(context: FakeContext): PlanningDocumentSource {
  return {
    listDocuments: ({ inseeCode }) =>
      simulateRequest(context, 'urbanPlan', {
        getRecords: () => createPlanningDocuments(inseeCode, context.serverUrl),
        empty: [],
      }),
  };
}
