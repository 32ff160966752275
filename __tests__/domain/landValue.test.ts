import { groupTransactions } from '../../src/domain/groupTransactions';
import { summarizeLandValue } from '../../src/domain/landValue';
import type { TransactionRow } from '../../src/domain/transaction';
import { offsetPoint, ORIGIN } from '../support/builders';
import { buildTransactionRow } from '../support/reportBuilders';

const SCOPE = {
  parcelId: 'selected',
  center: ORIGIN,
  startDate: '2022-01-08',
  endDate: '2027-01-08',
};

async function summarizeRows(rows: Partial<TransactionRow>[]) {
  return summarizeLandValue(await groupTransactions(rows.map(buildTransactionRow)), SCOPE);
}

describe('summarizeLandValue', () => {
  it('lists the sales of the parcel, then those within 500 m by distance', async () => {
    const { nearbyTransactions } = await summarizeRows([
      { transactionId: 'outside', point: offsetPoint(501, 0) },
      { transactionId: 'far', point: offsetPoint(0, 499) },
      { transactionId: 'near', point: offsetPoint(30, 40) },
      { transactionId: 'unpositioned', point: null },
      { transactionId: 'own', parcelId: 'selected', point: null },
    ]);

    expect(nearbyTransactions).toMatchObject([
      { transaction: { id: 'own' }, isOnParcel: true, distanceM: 0 },
      { transaction: { id: 'near' }, isOnParcel: false, distanceM: expect.closeTo(50, 1) },
      { transaction: { id: 'far' } },
    ]);
  });

  it('positions a sale of several parcels at the nearest one', async () => {
    const { nearbyTransactions } = await summarizeRows([
      { parcelId: 'A', point: offsetPoint(900, 0) },
      { parcelId: 'B', point: offsetPoint(100, 0) },
      { parcelId: 'C', point: offsetPoint(300, 0) },
    ]);

    expect(nearbyTransactions).toMatchObject([{ point: offsetPoint(100, 0) }]);
  });

  it('keeps a sale before the period in the history of the parcel, and out of the medians', async () => {
    const summary = await summarizeRows([
      { transactionId: 'before', parcelId: 'selected', date: '2022-01-07', price: 100_000 },
      { transactionId: 'firstDay', date: '2022-01-08' },
    ]);

    expect(summary.parcelTransactions).toMatchObject([{ id: 'before' }]);
    expect(summary.medians.house).toEqual({ pricePerM2: 2000, sampleSize: 1 });
  });
});
