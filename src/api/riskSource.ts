import type { ApiClients } from './apiClients';

export type RiskSource = object;

export function createRiskSource(_clients: ApiClients): RiskSource {
  return {};
}
