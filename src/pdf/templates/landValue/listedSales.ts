import type { LandValueReport, NearbyTransaction } from '../../../domain/landValue';

const MAX_LISTED_SALE_COUNT = 200;

/** `label` is the number that links a table row to its marker. */
export type ListedSale = NearbyTransaction & { label: string };

/** DVF positions a sale at the centroid of its parcel, so the sales of one parcel share a key. */
export function getLocationKey({ point }: NearbyTransaction): string {
  return `${point.lat},${point.lon}`;
}

/** Returns the nearest sales, with one number per location. */
export function listNearestSales(sales: NearbyTransaction[]): ListedSale[] {
  const labels = new Map<string, string>();
  return sales.slice(0, MAX_LISTED_SALE_COUNT).map((sale) => {
    const key = getLocationKey(sale);
    const label = labels.get(key) ?? String(labels.size + 1);
    labels.set(key, label);
    return { ...sale, label };
  });
}

/** Returns the distance of the last listed sale, or null when every sale is listed. */
export function getCutoffDistance(report: LandValueReport): number | null {
  if (report.status === 'notCovered' || report.nearbyTransactions.length <= MAX_LISTED_SALE_COUNT) {
    return null;
  }
  return report.nearbyTransactions[MAX_LISTED_SALE_COUNT - 1]?.distanceM ?? null;
}
