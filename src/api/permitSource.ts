import type { ApiClients } from './apiClients';

export type PermitSource = object;

export function createPermitSource(_clients: ApiClients): PermitSource {
  return {};
}
