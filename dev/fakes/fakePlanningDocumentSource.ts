import type { PlanningDocumentSource } from '../../src/api/planningDocumentSource';
import type { FakeContext } from './fakeContext';

export function createFakePlanningDocumentSource(_context: FakeContext): PlanningDocumentSource {
  return {};
}
