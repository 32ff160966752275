import type { ApiClients } from './apiClients';

export type DiagnosticSource = object;

export function createDiagnosticSource(_clients: ApiClients): DiagnosticSource {
  return {};
}
