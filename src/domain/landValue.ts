import type { LatLon } from './geo';
import { computeDistance } from './geodesy';
import { selectParcelTransactions } from './groupTransactions';
import {
  computeMedianPrices,
  computeYearlyMedianPrices,
  type MedianPrices,
  type YearlyMedianPrices,
} from './medianPrice';
import { mapInTimeSlices, yieldToEventLoop } from './scheduling';
import { compareText } from './text';
import type { Transaction } from './transaction';

export const LAND_VALUE_RADIUS_M = 500;
export const LAND_VALUE_PERIOD_YEARS = 5;

/** `center` is a point inside the parcel; distances are measured from it. Dates are inclusive. */
type LandValueScope = { parcelId: string; center: LatLon; startDate: string; endDate: string };

/** A transaction at the position of its nearest parcel. */
export type NearbyTransaction = {
  transaction: Transaction;
  point: LatLon;
  distanceM: number;
  isOnParcel: boolean;
};

type LandValueSummary = LandValueScope & {
  /** Every published transaction on the parcel, also before `startDate`. Newest first. */
  parcelTransactions: Transaction[];
  /** Every transaction in the radius and the period: the parcel's own, then the nearest first. */
  nearbyTransactions: NearbyTransaction[];
  /** Computed on all of `nearbyTransactions`. */
  medians: MedianPrices;
  yearlyMedians: YearlyMedianPrices[];
  /** The latest date received. DVF is published several months late. */
  latestDate: string | null;
};

export type CoveredLandValueReport = LandValueSummary & {
  status: 'covered';
  /** True near the border of a department that DVF does not cover. */
  isPartlyCovered: boolean;
  /** The number of malformed rows that were left out. */
  skippedCount: number;
};

export type LandValueReport = { status: 'notCovered' } | CoveredLandValueReport;

function locateTransaction(
  transaction: Transaction,
  { parcelId, center }: LandValueScope,
): NearbyTransaction | null {
  let nearest: NearbyTransaction | null = null;
  for (const { id, point } of transaction.parcels) {
    if (id === parcelId) return { transaction, point: center, distanceM: 0, isOnParcel: true };
    if (!point) continue;
    const distanceM = computeDistance(center, point);
    if (distanceM <= (nearest?.distanceM ?? LAND_VALUE_RADIUS_M)) {
      nearest = { transaction, point, distanceM, isOnParcel: false };
    }
  }
  return nearest;
}

function compareByDistance(first: NearbyTransaction, second: NearbyTransaction): number {
  return (
    first.distanceM - second.distanceM ||
    compareText(second.transaction.date, first.transaction.date)
  );
}

function findLatestDate(transactions: Transaction[]): string | null {
  let latestDate: string | null = null;
  for (const { date } of transactions) {
    if (latestDate === null || date > latestDate) latestDate = date;
  }
  return latestDate;
}

export async function summarizeLandValue(
  transactions: Transaction[],
  scope: LandValueScope,
): Promise<LandValueSummary> {
  const locatedTransactions = await mapInTimeSlices(
    transactions.filter(({ date }) => date >= scope.startDate && date <= scope.endDate),
    (transaction) => locateTransaction(transaction, scope),
  );
  await yieldToEventLoop();
  const nearbyTransactions = locatedTransactions
    .filter((located) => located !== null)
    .sort(compareByDistance);
  const sampledTransactions = nearbyTransactions.map((nearby) => nearby.transaction);
  await yieldToEventLoop();
  const medians = computeMedianPrices(sampledTransactions);
  await yieldToEventLoop();
  const yearlyMedians = computeYearlyMedianPrices(sampledTransactions);
  await yieldToEventLoop();
  return {
    ...scope,
    parcelTransactions: selectParcelTransactions(transactions, scope.parcelId),
    nearbyTransactions,
    medians,
    yearlyMedians,
    latestDate: findLatestDate(transactions),
  };
}
