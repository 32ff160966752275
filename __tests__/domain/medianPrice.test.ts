import { groupTransactions } from '../../src/domain/groupTransactions';
import {
  computeMedianPrices,
  computeYearlyMedianPrices,
  findPriceSample,
} from '../../src/domain/medianPrice';
import type { TransactionRow } from '../../src/domain/transaction';
import { buildTransactionRow } from '../support/reportBuilders';

function buildSales(sales: Partial<TransactionRow>[]) {
  return groupTransactions(
    sales.map((sale, index) => buildTransactionRow({ transactionId: String(index), ...sale })),
  );
}

describe('findPriceSample', () => {
  it('ignores the outbuildings and land sold with a house', () => {
    const rows = [
      buildTransactionRow(),
      buildTransactionRow({ premisesType: 'outbuilding', builtSurfaceM2: null }),
      buildTransactionRow({ premisesType: null, builtSurfaceM2: null }),
    ];

    expect(findPriceSample(rows)).toEqual({ propertyType: 'house', pricePerM2: 2000 });
  });

  it('keeps a sale for 1 €', () => {
    expect(findPriceSample([buildTransactionRow({ price: 1 })]).pricePerM2).toBe(0.01);
  });

  it.each<[string, Partial<TransactionRow>]>([
    ['an exchange', { kind: 'exchange' }],
    ['a sale without a price', { price: null }],
    ['a sale without a floor area', { builtSurfaceM2: null }],
    ['a sale at 100,000 €/m²', { price: 10_000_000 }],
  ])('leaves out %s', (_name, overrides) => {
    expect(findPriceSample([buildTransactionRow(overrides)])).toBeNull();
  });
});

describe('computeMedianPrices', () => {
  it('returns one median and sample size per property type', async () => {
    const transactions = await buildSales([
      { price: 1_000_000 },
      { price: 90_000 },
      { price: 200_000 },
      { price: 300_000, premisesType: 'flat' },
      { price: 400_000, premisesType: 'flat' },
    ]);

    expect(computeMedianPrices(transactions)).toEqual({
      house: { pricePerM2: 2000, sampleSize: 3 },
      flat: { pricePerM2: 3500, sampleSize: 2 },
      commercial: null,
    });
  });
});

describe('computeYearlyMedianPrices', () => {
  it('includes a year without a sale between two others', async () => {
    const transactions = await buildSales([
      { date: '2025-01-01', price: 300_000 },
      { date: '2023-12-31' },
    ]);

    expect(computeYearlyMedianPrices(transactions)).toMatchObject([
      { year: 2023, medians: { house: { pricePerM2: 2000 } } },
      { year: 2024, medians: { house: null } },
      { year: 2025, medians: { house: { pricePerM2: 3000 } } },
    ]);
  });

  it('returns no year without a transaction', () => {
    expect(computeYearlyMedianPrices([])).toEqual([]);
  });
});
