import type { ApiClients } from './apiClients';

export type TransactionSource = object;

export function createTransactionSource(_clients: ApiClients): TransactionSource {
  return {};
}
