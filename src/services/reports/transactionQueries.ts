import { subYears } from 'date-fns/subYears';
import { getPointBounds } from '../../domain/bounds';
import { deduplicateByKey, mergeRecordLists, type RecordList } from '../../domain/collections';
import { findInteriorPoint } from '../../domain/geometry';
import { groupTransactions, selectParcelTransactions } from '../../domain/groupTransactions';
import {
  LAND_VALUE_PERIOD_YEARS,
  LAND_VALUE_RADIUS_M,
  summarizeLandValue,
  type LandValueReport,
} from '../../domain/landValue';
import type { Parcel } from '../../domain/parcel';
import { toIsoDate } from '../../domain/prospecting/dateRange';
import {
  formatSectionId,
  isCoveredByDvf,
  type CadastralSection,
  type ParcelTransactions,
  type Transaction,
  type TransactionRow,
} from '../../domain/transaction';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

function getSectionRowsQuery(
  { sources }: ServiceContext,
  section: CadastralSection,
): Query<RecordList<TransactionRow>> {
  return {
    queryKey: ['sectionTransactionRows', formatSectionId(section)],
    queryFn: () => sources.transactions.listSectionRows(section),
  };
}

/** Groups after merging, because one transaction can span sections. One failed section rejects. */
async function loadTransactions(
  context: ServiceContext,
  sections: CadastralSection[],
): Promise<RecordList<Transaction>> {
  const rowLists = await Promise.all(
    sections.map((section) =>
      context.queryClient.fetchQuery(getSectionRowsQuery(context, section)),
    ),
  );
  const { records: rows, skippedCount } = mergeRecordLists(rowLists);
  return { records: await groupTransactions(rows), skippedCount };
}

/** Returns every published transaction on the parcel, newest first, with one request. */
export function getParcelTransactionsQuery(
  context: ServiceContext,
  parcel: Parcel,
): Query<ParcelTransactions> {
  return {
    queryKey: ['parcelTransactions', parcel.id],
    async queryFn() {
      if (!isCoveredByDvf(parcel.inseeCode)) return { status: 'notCovered' };
      const { records, skippedCount } = await loadTransactions(context, [parcel]);
      const transactions = selectParcelTransactions(records, parcel.id);
      return { status: 'covered', transactions, skippedCount };
    },
  };
}

/** Loads the data of the land value notice, for the period that ends on `today`. */
export async function loadLandValueReport(
  context: ServiceContext,
  parcel: Parcel,
  today: Date,
): Promise<LandValueReport> {
  if (!isCoveredByDvf(parcel.inseeCode)) return { status: 'notCovered' };
  const center = findInteriorPoint(parcel.geometry);
  const { records: nearbySections } = await context.queryClient.fetchQuery({
    queryKey: ['nearbySections', parcel.id],
    queryFn: () =>
      context.sources.parcels.listSections(getPointBounds(center, LAND_VALUE_RADIUS_M)),
  });
  const sections = deduplicateByKey([parcel, ...nearbySections], formatSectionId);
  const coveredSections = sections.filter((section) => isCoveredByDvf(section.inseeCode));
  const { records, skippedCount } = await loadTransactions(context, coveredSections);
  const summary = await summarizeLandValue(records, {
    parcelId: parcel.id,
    center,
    startDate: toIsoDate(subYears(today, LAND_VALUE_PERIOD_YEARS)),
    endDate: toIsoDate(today),
  });
  const isPartlyCovered = coveredSections.length < sections.length;
  return { ...summary, status: 'covered', isPartlyCovered, skippedCount };
}
