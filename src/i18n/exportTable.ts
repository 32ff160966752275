import { formatDayFirstDate, getCellNumber, type CsvCell } from '../domain/csv';
import type { ExportRequest } from '../domain/exports/exportRequest';
import type { PreviewColumn, PreviewRow } from '../domain/exports/previewTable';
import type { RowAddress } from '../domain/prospecting/rowAddress';
import type { ProspectingRow } from '../domain/prospecting/rows';
import { mapInTimeSlices } from '../domain/scheduling';
import {
  listAddressColumns,
  listDiagnosticColumns,
  listLocationColumns,
  listParcelColumns,
  listPermitColumns,
  listSourceColumns,
  type ColumnKey,
  type ExportColumn,
} from './exportColumns';
import type { Localization } from './localization';

/** `cells` are the typed values, and `texts` the same values as people read them. */
export type ExportRow = PreviewRow & { cells: CsvCell[]; address: RowAddress };

export type ExportTable = { columns: (PreviewColumn & { key: ColumnKey })[]; rows: ExportRow[] };

function describeCell(cell: CsvCell, { formatNumber }: Localization): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return cell;
  if (cell.kind === 'number') return formatNumber(cell.value, cell.decimalCount);
  if (cell.kind === 'date') return formatDayFirstDate(cell.value);
  return cell.kind === 'identifier' ? cell.readableValue : cell.value;
}

function measureColumn(rows: ExportRow[], index: number): Omit<PreviewColumn, 'title'> {
  let maxTextLength = 0;
  for (const { texts } of rows) maxTextLength = Math.max(maxTextLength, texts[index]?.length ?? 0);
  return {
    maxTextLength,
    isNumeric: rows.some(({ cells }) => getCellNumber(cells[index]) !== null),
  };
}

/** Computes every cell of an export, in time slices. */
export function buildExportTable(
  { query, rows, retrievedAt, previousExport }: ExportRequest,
  localization: Localization,
  signal?: AbortSignal,
): Promise<ExportTable> {
  const { t } = localization;
  const { yes, no } = t('exports.booleans', { returnObjects: true });

  function isNewRow({ id }: ProspectingRow): boolean {
    return previousExport !== undefined && !previousExport.rowIds.has(id);
  }

  async function tabulateRows<Row extends ProspectingRow>(
    datasetColumns: ExportColumn<Row>[],
    datasetRows: Row[],
  ): Promise<ExportTable> {
    const definitions: ExportColumn<Row>[] = [
      ...listAddressColumns(localization),
      ...datasetColumns,
      ...listLocationColumns(localization),
      ...listSourceColumns(query.dataset, retrievedAt, localization),
    ];
    // Last, so that the other columns keep the indexes that an import mapping relies on.
    if (previousExport)
      definitions.push({ key: 'isNew', getCell: (row) => (isNewRow(row) ? yes : no) });

    const tableRows = await mapInTimeSlices(
      datasetRows,
      (row): ExportRow => {
        const cells = definitions.map((definition) => definition.getCell(row));
        const texts = cells.map((cell) => describeCell(cell, localization));
        return { id: row.id, isNew: isNewRow(row), address: row.address, cells, texts };
      },
      signal,
    );
    const columns = await mapInTimeSlices(
      [...definitions.entries()],
      ([index, { key }]) => ({
        key,
        title: t(`exports.columns.${key}`),
        ...measureColumn(tableRows, index),
      }),
      signal,
    );
    return { columns, rows: tableRows };
  }

  switch (query.dataset) {
    case 'parcels':
      return tabulateRows(
        listParcelColumns(localization),
        rows.filter((row) => row.dataset === 'parcels'),
      );
    case 'diagnostics':
      return tabulateRows(
        listDiagnosticColumns(localization),
        rows.filter((row) => row.dataset === 'diagnostics'),
      );
    case 'permits':
      return tabulateRows(
        listPermitColumns(localization),
        rows.filter((row) => row.dataset === 'permits'),
      );
  }
}
