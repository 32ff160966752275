import { appendToGroup, deduplicateByKey, groupByKey } from './collections';
import { findPriceSample } from './medianPrice';
import { mapInTimeSlices } from './scheduling';
import { compareText } from './text';
import type { LandUse, Transaction, TransactionParcel, TransactionRow } from './transaction';

function getLandUseKey(landUse: LandUse | null): string {
  return landUse ? `${landUse.code}:${landUse.areaM2}` : '';
}

/** Returns null, not 0, when no area is known. */
function sumAreas(areasM2: (number | null)[]): number | null {
  let totalM2 = 0;
  for (const areaM2 of areasM2) totalM2 += areaM2 ?? 0;
  return totalM2 || null;
}

/**
 * DVF repeats the premises of a parcel for each of its land uses. Reading them under one land use
 * removes the repetition and keeps two identical flats apart.
 */
function selectPremisesRows(parcelRows: TransactionRow[]): TransactionRow[] {
  const premisesRows = parcelRows.filter((row) => row.premisesType !== null);
  const [rows = []] = groupByKey(premisesRows, (row) => getLandUseKey(row.landUse)).values();
  return rows;
}

function buildParcel(id: string, parcelRows: TransactionRow[]): TransactionParcel {
  const landUses = parcelRows.flatMap((row) => row.landUse ?? []);
  return {
    id,
    point: parcelRows.find((row) => row.point)?.point ?? null,
    landUses: deduplicateByKey(landUses, getLandUseKey),
  };
}

function buildTransaction(rows: TransactionRow[]): Transaction {
  const mainRow = rows.find((row) => row.builtSurfaceM2 !== null) ?? rows[0];
  if (!mainRow) throw new RangeError('rows must not be empty');

  const rowsByParcel = [...groupByKey(rows, (row) => row.parcelId)];
  const parcels = rowsByParcel.map(([id, parcelRows]) => buildParcel(id, parcelRows));
  const landUses = parcels.flatMap((parcel) => parcel.landUses);
  const premisesRows = rowsByParcel.flatMap(([, parcelRows]) => selectPremisesRows(parcelRows));
  const premisesCounts = { house: 0, flat: 0, commercial: 0, outbuilding: 0 };
  for (const { premisesType } of premisesRows) {
    if (premisesType) premisesCounts[premisesType] += 1;
  }
  const propertyCount = premisesRows.length - premisesCounts.outbuilding;
  const priceSample = findPriceSample(rows);

  return {
    id: mainRow.transactionId,
    date: mainRow.date,
    kind: mainRow.kind,
    price: mainRow.price,
    address: mainRow.address,
    municipality: mainRow.municipality,
    parcels,
    premisesCounts,
    builtSurfaceM2: sumAreas(premisesRows.map((row) => row.builtSurfaceM2)),
    landSurfaceM2: sumAreas(landUses.map((landUse) => landUse.areaM2)),
    // The State's method merges identical flats, which overstates the price of such a sale.
    pricePerM2: priceSample && propertyCount === 1 ? priceSample.pricePerM2 : null,
    priceSample,
  };
}

/** Returns one transaction per `transactionId`. Each row repeats the total price. */
export async function groupTransactions(rows: TransactionRow[]): Promise<Transaction[]> {
  const rowsById = new Map<string, TransactionRow[]>();
  await mapInTimeSlices(rows, (row) => appendToGroup(rowsById, row.transactionId, row));
  return mapInTimeSlices([...rowsById.values()], buildTransaction);
}

/** Returns the transactions that include the parcel, newest first. */
export function selectParcelTransactions(
  transactions: Transaction[],
  parcelId: string,
): Transaction[] {
  return transactions
    .filter(({ parcels }) => parcels.some((parcel) => parcel.id === parcelId))
    .sort((first, second) => compareText(second.date, first.date));
}
