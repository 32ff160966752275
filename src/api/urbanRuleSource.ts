import type { ApiClients } from './apiClients';

export type UrbanRuleSource = object;

export function createUrbanRuleSource(_clients: ApiClients): UrbanRuleSource {
  return {};
}
