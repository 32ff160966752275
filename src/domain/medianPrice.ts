/** The median price per m², by the method of the State's price explorer (explore.data.gouv.fr). */
import { deduplicateByKey, groupByKey } from './collections';
import type {
  PriceSample,
  PropertyType,
  Transaction,
  TransactionKind,
  TransactionRow,
} from './transaction';

const SAMPLED_KINDS: TransactionKind[] = ['sale', 'offPlanSale', 'auction'];
/** Exclusive. The method has no lower bound. */
const MAX_PRICE_PER_M2 = 100_000;

/** A median of fewer sales is marked as not representative. This threshold is the app's own. */
export const MIN_REPRESENTATIVE_SAMPLE_SIZE = 5;

/** `pricePerM2` is not rounded. */
export type MedianPrice = { pricePerM2: number; sampleSize: number };

/** A property type without a sample is null. */
export type MedianPrices = Record<PropertyType, MedianPrice | null>;

export type YearlyMedianPrices = { year: number; medians: MedianPrices };

/** Returns null unless the `rows` of one transaction hold exactly one distinct property. */
export function findPriceSample(rows: TransactionRow[]): PriceSample | null {
  const propertyRows = rows.filter(
    (row): row is TransactionRow & { premisesType: PropertyType } =>
      row.premisesType !== null &&
      row.premisesType !== 'outbuilding' &&
      SAMPLED_KINDS.includes(row.kind),
  );
  const distinctRows = deduplicateByKey(propertyRows, (row) =>
    [row.parcelId, row.kind, row.premisesType, row.price, row.builtSurfaceM2].join(),
  );
  const row = distinctRows[0];
  if (!row || distinctRows.length > 1 || row.price === null || !row.builtSurfaceM2) return null;
  const pricePerM2 = row.price / row.builtSurfaceM2;
  return pricePerM2 < MAX_PRICE_PER_M2 ? { propertyType: row.premisesType, pricePerM2 } : null;
}

function computeMedianPrice(
  transactions: Transaction[],
  propertyType: PropertyType,
): MedianPrice | null {
  const prices: number[] = [];
  for (const { priceSample } of transactions) {
    if (priceSample?.propertyType === propertyType) prices.push(priceSample.pricePerM2);
  }
  prices.sort((first, second) => first - second);
  const middleIndex = (prices.length - 1) / 2;
  const lowerPrice = prices[Math.floor(middleIndex)];
  const upperPrice = prices[Math.ceil(middleIndex)];
  if (lowerPrice === undefined || upperPrice === undefined) return null;
  return { pricePerM2: (lowerPrice + upperPrice) / 2, sampleSize: prices.length };
}

export function computeMedianPrices(transactions: Transaction[]): MedianPrices {
  return {
    house: computeMedianPrice(transactions, 'house'),
    flat: computeMedianPrice(transactions, 'flat'),
    commercial: computeMedianPrice(transactions, 'commercial'),
  };
}

/** Returns every year from the first transaction to the last, those without a sale included. */
export function computeYearlyMedianPrices(transactions: Transaction[]): YearlyMedianPrices[] {
  const transactionsByYear = groupByKey(transactions, ({ date }) => Number(date.slice(0, 4)));
  const years = [...transactionsByYear.keys()];
  const yearlyMedians: YearlyMedianPrices[] = [];
  for (let year = Math.min(...years); year <= Math.max(...years); year += 1) {
    yearlyMedians.push({ year, medians: computeMedianPrices(transactionsByYear.get(year) ?? []) });
  }
  return yearlyMedians;
}
