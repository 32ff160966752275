import { mapInTimeSlices } from '../../../domain/scheduling';
import type { Transaction } from '../../../domain/transaction';
import { describeTransaction } from '../../../i18n/describeTransaction';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { Table } from '../../blocks/table';
import type { Cell } from '../../blocks/tableRow';
import { MISSING_VALUE } from '../missingValue';
import type { DocumentSubject } from '../parcelDocument';
import type { ListedSale } from './listedSales';

const COLUMN_LAYOUTS = {
  number: { weight: 9.5 },
  date: { weight: 20.5 },
  address: { weight: 47.5 },
  property: { weight: 31 },
  distance: { weight: 17.5, align: 'right' },
  surface: { weight: 23, align: 'right' },
  landArea: { weight: 24, align: 'right' },
  price: { weight: 24, align: 'right' },
  pricePerM2: { weight: 14, align: 'right' },
} as const;

type ColumnName = keyof typeof COLUMN_LAYOUTS;
type SaleCells = Record<Exclude<ColumnName, 'number' | 'distance'>, Cell>;

const PARCEL_COLUMNS = [
  'date',
  'address',
  'property',
  'surface',
  'landArea',
  'price',
  'pricePerM2',
] as const;
const NEARBY_COLUMNS = [
  'number',
  'date',
  'address',
  'property',
  'distance',
  'surface',
  'price',
  'pricePerM2',
] as const;

function listColumns(names: readonly ColumnName[], { t }: Localization): Table['columns'] {
  return names.map((name) => ({
    ...COLUMN_LAYOUTS[name],
    title: t(`transactions.notice.columns.${name}`),
  }));
}

function buildSaleCells(
  transaction: Transaction,
  { parcel, localization }: DocumentSubject,
): SaleCells {
  const { formatDate, formatLandArea, formatNumber } = localization;
  const { date, address, municipality, parcels, landSurfaceM2, pricePerM2 } = transaction;
  const { property, remarks, surface, price } = describeTransaction(transaction, localization);
  const isInMunicipality = parcels.some(({ id }) => id.startsWith(parcel.inseeCode));
  return {
    date: formatDate(date, 'numeric'),
    address: { text: address ?? MISSING_VALUE, detail: isInMunicipality ? null : municipality },
    property: { text: property, detail: remarks },
    surface: surface ?? MISSING_VALUE,
    landArea: landSurfaceM2 === null ? MISSING_VALUE : formatLandArea(landSurfaceM2),
    price,
    pricePerM2:
      pricePerM2 === null ? MISSING_VALUE : { text: formatNumber(pricePerM2), isStrong: true },
  };
}

export async function buildParcelSalesTable(
  subject: DocumentSubject,
  transactions: Transaction[],
): Promise<Block> {
  const rows = await mapInTimeSlices(transactions, (transaction) => {
    const cells = buildSaleCells(transaction, subject);
    return { cells: PARCEL_COLUMNS.map((name) => cells[name]) };
  });
  return { kind: 'table', columns: listColumns(PARCEL_COLUMNS, subject.localization), rows };
}

export async function buildNearbySalesTable(
  subject: DocumentSubject,
  sales: ListedSale[],
): Promise<Block> {
  const { t, formatDistance } = subject.localization;
  const rows = await mapInTimeSlices(sales, ({ transaction, label, distanceM, isOnParcel }) => {
    const distance = isOnParcel ? t('transactions.notice.onParcel') : formatDistance(distanceM);
    const cells = { ...buildSaleCells(transaction, subject), number: label, distance };
    return { cells: NEARBY_COLUMNS.map((name) => cells[name]), isHighlighted: isOnParcel };
  });
  return { kind: 'table', columns: listColumns(NEARBY_COLUMNS, subject.localization), rows };
}
