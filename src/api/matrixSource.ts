import type { ApiClients } from './apiClients';

export type MatrixSource = object;

export function createMatrixSource(_clients: ApiClients): MatrixSource {
  return {};
}
