import type { ApiClients } from './apiClients';

export type PlanningDocumentSource = object;

export function createPlanningDocumentSource(_clients: ApiClients): PlanningDocumentSource {
  return {};
}
