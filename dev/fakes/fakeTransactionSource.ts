import type { TransactionSource } from '../../src/api/transactionSource';
import { createSectionRows } from '../fixtures/transactions';
import { simulateListRequest, type FakeContext } from './fakeContext';

export function createFakeTransactionSource(context: FakeContext): TransactionSource {
  return {
    listSectionRows: (section) =>
      simulateListRequest(context, 'transactions', () =>
        createSectionRows(context.fixture, section),
      ),
  };
}
