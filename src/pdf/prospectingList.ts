import { getCellNumber } from '../domain/csv';
import { ENERGY_CLASSES } from '../domain/diagnostic';
import type { ExportRecord } from '../domain/exports/exportRecord';
import type { ExportedList } from '../domain/exports/exportRequest';
import { mapInTimeSlices } from '../domain/scheduling';
import { joinDetails } from '../domain/text';
import { describeComparison, describeExportFilters } from '../i18n/describeExport';
import { describeExtentInDetail } from '../i18n/describeProspectingQuery';
import { describeRowCount } from '../i18n/describeProspectingRows';
import type { ColumnKey } from '../i18n/exportColumns';
import type { ExportRow, ExportTable } from '../i18n/exportTable';
import type { Localization } from '../i18n/localization';
import { energyClassColors } from '../theme';
import type { Table } from './blocks/table';
import type { Cell } from './blocks/tableRow';
import { getContentWidth } from './pageGeometry';
import type { PageHeader } from './pageHeader';
import type { PdfContent } from './renderPages';

/** The columns that fit a page. The address takes the remaining width. */
const COLUMN_WIDTHS_MM: Partial<Record<ColumnKey, number>> = {
  postcode: 19,
  municipality: 30,

  parcelId: 38,
  area: 26,
  areaOrigin: 26,
  builtRatio: 18,
  unbuiltArea: 26,
  zoneCode: 24,

  energyClass: 17,
  diagnosticDate: 24,
  buildingType: 26,
  livingArea: 26,
  consumption: 29,
  constructionPeriod: 25,
  diagnosticNumber: 31,

  permitNumber: 39,
  permitDate: 27,
  permitStatus: 25,
  dwellingCount: 22,
  floorArea: 26,
  applicant: 35,
  citedParcels: 25,
};

const LAND_AREA_KEYS: ColumnKey[] = ['area', 'unbuiltArea'];

type PrintedList = ExportedList & Pick<ExportRecord, 'comparison'> & { table: ExportTable };

/** `index` is the position of the column in the `ExportTable`. */
type PrintedColumn = Table['columns'][number] & { key: ColumnKey; index: number };

function listPrintedColumns({ query, table }: PrintedList): PrintedColumn[] {
  // The header names a municipality, whose rows can differ only by postcode.
  const omittedKey = query.extent.kind === 'municipality' ? 'municipality' : 'postcode';
  const columns = table.columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ key }) => key === 'address' || (key in COLUMN_WIDTHS_MM && key !== omittedKey));
  let addressWidthMm = getContentWidth('landscape');
  for (const { key } of columns) addressWidthMm -= COLUMN_WIDTHS_MM[key] ?? 0;

  return columns.map(({ key, index, title, isNumeric }) => {
    const weight = COLUMN_WIDTHS_MM[key] ?? addressWidthMm;
    const textAlign = key === 'energyClass' ? 'center' : undefined;
    return { key, index, title, weight, align: isNumeric ? 'right' : textAlign };
  });
}

/** Adds a neighbour's distance, and a mark for a new row that survives monochrome printing. */
function buildAddressCell(
  text: string,
  { address, isNew }: ExportRow,
  { t, formatDistance }: Localization,
): Cell {
  const line =
    address.precision === 'nearby'
      ? t('exports.pdf.nearbyAddress', {
          address: text,
          distance: formatDistance(address.distanceM),
        })
      : text;
  return isNew
    ? { text: joinDetails([t('exports.comparison.newRow'), line]), isStrong: true }
    : line;
}

function buildCell(
  row: ExportRow,
  { key, index }: PrintedColumn,
  localization: Localization,
): Cell {
  const text = row.texts[index] ?? '';
  if (key === 'address') return buildAddressCell(text, row, localization);
  if (key === 'energyClass') {
    const energyClass = ENERGY_CLASSES.find((candidate) => candidate === text);
    return { text, isStrong: true, colors: energyClass && energyClassColors[energyClass] };
  }
  if (localization.areaUnit === 'm2' || !LAND_AREA_KEYS.includes(key)) return text;
  const areaM2 = getCellNumber(row.cells[index]);
  return areaM2 === null ? text : `${text}\n${localization.formatLandArea(areaM2)}`;
}

function buildHeader(list: PrintedList, localization: Localization): PageHeader {
  const { t, formatDate } = localization;
  const { dataset, extent, sort } = list.query;
  const subtitleLines = [
    describeExtentInDetail(extent, localization),
    describeExportFilters(list, localization),
  ];
  if (list.comparison) subtitleLines.push(describeComparison(list.comparison, localization));
  return {
    title: t(`prospectingData.datasets.${dataset}`),
    subtitle: subtitleLines.join('\n'),
    fields: [
      {
        label: t('exports.pdf.count'),
        value: describeRowCount(dataset, list.table.rows.length, localization),
      },
      { label: t('exports.pdf.sort'), value: t(`prospectingData.sorts.${sort}`) },
      { label: t('pdf.header.date'), value: formatDate(list.retrievedAt, 'numeric') },
    ],
  };
}

export async function composeProspectingList(
  list: PrintedList,
  localization: Localization,
  signal?: AbortSignal,
): Promise<PdfContent> {
  const { t } = localization;
  const { dataset } = list.query;
  const columns = listPrintedColumns(list);
  const rows = await mapInTimeSlices(
    list.table.rows,
    (row) => ({
      cells: columns.map((column) => buildCell(row, column, localization)),
      isHighlighted: row.isNew,
    }),
    signal,
  );
  return {
    orientation: 'landscape',
    header: buildHeader(list, localization),
    blocks: [{ kind: 'table', columns, rows }],
    footer: {
      sources: [{ name: t(`prospectingData.sources.${dataset}`) }],
      retrievedAt: list.retrievedAt,
      disclaimer: t(`prospectingData.limitations.${dataset}`),
    },
  };
}
