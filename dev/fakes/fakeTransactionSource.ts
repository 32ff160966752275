import type { TransactionSource } from '../../src/api/transactionSource';
import { deduplicateByKey } from '../../src/domain/collections';
import type { Bounds } from '../../src/domain/geo';
import { formatSectionId, type CadastralSection } from '../../src/domain/transaction';
import { createSectionRows } from '../fixtures/transactions';
import { simulateListRequest, simulateRequest, type FakeContext } from './fakeContext';

export function createFakeTransactionSource(context: FakeContext): TransactionSource {
  function findSections(bounds: Bounds): CadastralSection[] {
    const parcels = context.fixture.findPlots(bounds).map((plot) => plot.parcel);
    return deduplicateByKey(parcels, formatSectionId);
  }

  return {
    listSections: (bounds) =>
      simulateRequest(context, 'cadastre', { getRecords: () => findSections(bounds), empty: [] }),

    listSectionRows: (section) =>
      simulateListRequest(context, 'transactions', () =>
        createSectionRows(context.fixture, section),
      ),
  };
}
