import { groupTransactions, selectParcelTransactions } from '../../src/domain/groupTransactions';
import { buildTransactionRow } from '../support/reportBuilders';

const YARD = { code: 'S', label: 'Sols', areaM2: 500 };
const GARDEN = { code: 'J', label: 'Jardins', areaM2: 300 };

describe('groupTransactions', () => {
  it('counts two flats and a cellar on three rows as one sale without a price per m²', async () => {
    const rows = [
      buildTransactionRow({ price: 300_000, premisesType: 'flat', builtSurfaceM2: 40 }),
      buildTransactionRow({ price: 300_000, premisesType: 'flat', builtSurfaceM2: 35 }),
      buildTransactionRow({ price: 300_000, premisesType: 'outbuilding', builtSurfaceM2: null }),
    ];

    expect(await groupTransactions(rows)).toMatchObject([
      { price: 300_000, builtSurfaceM2: 75, pricePerM2: null, priceSample: null },
    ]);
  });

  it('counts once a house that is repeated for each land use', async () => {
    const rows = [YARD, GARDEN].map((landUse) => buildTransactionRow({ landUse }));

    expect(await groupTransactions(rows)).toMatchObject([
      { premisesCounts: { house: 1 }, builtSurfaceM2: 100, landSurfaceM2: 800, pricePerM2: 2000 },
    ]);
  });

  it('counts once a land use that is repeated for each house', async () => {
    const rows = [71, 114].map((builtSurfaceM2) =>
      buildTransactionRow({ builtSurfaceM2, landUse: YARD }),
    );

    expect(await groupTransactions(rows)).toMatchObject([
      { builtSurfaceM2: 185, landSurfaceM2: 500 },
    ]);
  });

  it('keeps two identical flats apart, and shows no price per m² for them', async () => {
    const row = buildTransactionRow({ premisesType: 'flat', builtSurfaceM2: 30 });

    expect(await groupTransactions([row, row])).toMatchObject([
      { premisesCounts: { flat: 2 }, builtSurfaceM2: 60, pricePerM2: null },
    ]);
  });
});

describe('selectParcelTransactions', () => {
  it('returns the whole of each sale that includes the parcel, newest first', async () => {
    const transactions = await groupTransactions([
      buildTransactionRow({ transactionId: 'old', date: '2022-01-05', parcelId: 'A' }),
      buildTransactionRow({ transactionId: 'other', parcelId: 'C' }),
      buildTransactionRow({ transactionId: 'new', parcelId: 'B' }),
      buildTransactionRow({ transactionId: 'new', parcelId: 'A' }),
    ]);

    expect(selectParcelTransactions(transactions, 'A')).toMatchObject([
      { id: 'new', parcels: [{ id: 'B' }, { id: 'A' }] },
      { id: 'old' },
    ]);
  });
});
