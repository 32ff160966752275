import type { TransactionSource } from '../../src/api/transactionSource';
import type { FakeContext } from './fakeContext';

export function createFakeTransactionSource(_context: FakeContext): TransactionSource {
  return {};
}
