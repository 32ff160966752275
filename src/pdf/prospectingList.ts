import { getCellNumber } from '../domain/csv';
import { ENERGY_CLASSES } from '../domain/diagnostic';
import type { ExportRecord } from '../domain/exports/exportRecord';
import type { ExportedList } from '../domain/exports/exportRequest';
import type { Dataset } from '../domain/prospecting/query';
import { mapInTimeSlices } from '../domain/scheduling';
import { describeComparison, describeExportFilters } from '../i18n/describeExport';
import { describeExtentInDetail } from '../i18n/describeProspectingQuery';
import { describeAddressPrecision, describeRowCount } from '../i18n/describeProspectingRows';
import type { ColumnKey } from '../i18n/exportColumns';
import type { ExportRow, ExportTable } from '../i18n/exportTable';
import type { Localization } from '../i18n/localization';
import { energyClassColors } from '../theme';
import type { Table } from './blocks/table';
import type { Cell } from './blocks/tableRow';
import type { PageHeader } from './pageHeader';
import type { PdfContent } from './renderPages';

/** The columns that fit a page, with their relative widths. */
const COLUMN_WEIGHTS: Record<Dataset, Partial<Record<ColumnKey, number>>> = {
  parcels: {
    address: 62,
    municipality: 42,
    precision: 41,
    parcelId: 35,
    area: 21,
    areaOrigin: 22,
    builtRatio: 15,
    unbuiltArea: 21,
    zoneCode: 19,
    isNew: 19,
  },
  diagnostics: {
    address: 55,
    municipality: 36,
    precision: 27,
    energyClass: 17,
    diagnosticDate: 21,
    buildingType: 24,
    livingArea: 20,
    consumption: 29,
    constructionPeriod: 25,
    diagnosticNumber: 30,
    isNew: 20,
  },
  permits: {
    address: 50,
    municipality: 27,
    precision: 27,
    permitNumber: 37,
    permitDate: 27,
    permitStatus: 24,
    dwellingCount: 23,
    floorArea: 20,
    applicant: 32,
    citedParcels: 22,
    isNew: 20,
  },
};

const LAND_AREA_KEYS: ColumnKey[] = ['area', 'unbuiltArea'];

type PrintedList = ExportedList & Pick<ExportRecord, 'comparison'> & { table: ExportTable };

/** `index` is the position of the column in the `ExportTable`. */
type PrintedColumn = Table['columns'][number] & { key: ColumnKey; index: number };

function listPrintedColumns({ query, table }: PrintedList): PrintedColumn[] {
  return table.columns.flatMap(({ key, title, isNumeric }, index): PrintedColumn[] => {
    const weight = COLUMN_WEIGHTS[query.dataset][key];
    if (weight === undefined) return [];
    const textAlign = key === 'energyClass' ? 'center' : undefined;
    return [{ key, index, title, weight, align: isNumeric ? 'right' : textAlign }];
  });
}

function buildCell(
  row: ExportRow,
  { key, index }: PrintedColumn,
  localization: Localization,
): Cell {
  const text = row.texts[index] ?? '';
  if (key === 'municipality') return `${row.address.postcode} ${text}`;
  if (key === 'precision' && row.address.precision === 'nearby') {
    return describeAddressPrecision(row.address, localization);
  }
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
      disclaimer: t(`prospectingData.blindSpots.${dataset}`),
    },
  };
}
