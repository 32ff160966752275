import { groupTransactions } from '../../src/domain/groupTransactions';
import type { TransactionRow } from '../../src/domain/transaction';
import { describeTransaction } from '../../src/i18n/describeTransaction';
import { buildLocalization } from '../support/builders';
import { buildTransactionRow } from '../support/reportBuilders';

async function describeRows(...rows: Partial<TransactionRow>[]) {
  const [transaction] = await groupTransactions(rows.map(buildTransactionRow));
  return describeTransaction(transaction, buildLocalization());
}

describe('describeTransaction', () => {
  it('names every kind of premises but the outbuildings', async () => {
    const text = await describeRows(
      { premisesType: 'flat' },
      { premisesType: 'flat' },
      { premisesType: 'commercial' },
      { premisesType: 'outbuilding' },
    );

    expect(text.property).toBe('2 flats + Business unit');
  });

  it('gives the land area of a sale without premises', async () => {
    const text = await describeRows({
      premisesType: null,
      builtSurfaceM2: null,
      landUse: { code: 'T', label: 'Terres', areaM2: 900 },
    });

    expect(text).toMatchObject({ property: 'Land', surface: '900\u00a0m²', pricePerM2: null });
  });

  it('says when the price is that of an exchange of several parcels', async () => {
    const text = await describeRows(
      { kind: 'exchange', parcelId: 'A' },
      { kind: 'exchange', parcelId: 'B' },
    );

    expect(text.remarks).toBe('Exchange · 2 parcels');
  });
});
