import type { ExportRecord } from '../../domain/exports/exportRecord';
import type {
  ExportOptions,
  ExportOutcome,
  ExportRequest,
} from '../../domain/exports/exportRequest';
import { filterRowsByText, sortRows } from '../../domain/prospecting/rowList';
import { runProspectingQuery } from '../prospecting/runProspectingQuery';
import type { ServiceContext } from '../serviceContext';
import type { ExportRepository } from './exportRepository';
import { produceExport } from './produceExport';

/** The part of the progress bar that the search fills. */
const SEARCH_RATIO = 0.7;

export async function rerunExport(
  context: ServiceContext,
  repository: ExportRepository,
  previousRecord: ExportRecord,
  { signal, onProgress }: ExportOptions = {},
): Promise<ExportOutcome> {
  const { query, searchText, format, pdfFilePath, createdAt } = previousRecord;
  const result = await runProspectingQuery(context, query, {
    signal,
    onProgress: ({ step, progress }) =>
      onProgress?.({ phase: 'search', step, ratio: progress * SEARCH_RATIO }),
  });
  if (result.status !== 'ready') return result;
  const rows = sortRows(filterRowsByText(result.rows, searchText), query.sort);
  if (rows.length === 0) return { status: 'empty' };

  const previousTable = await repository.readPreviewTable(previousRecord);
  const request: ExportRequest = {
    query,
    rows,
    searchText,
    retrievedAt: result.retrievedAt,
    format,
    includesPdf: pdfFilePath !== null,
    previousExport: previousTable
      ? { createdAt, rowIds: new Set(previousTable.rows.map(({ id }) => id)) }
      : undefined,
  };
  const record = await produceExport(context, repository, request, {
    signal,
    onProgress: (progress) =>
      onProgress?.({ ...progress, ratio: SEARCH_RATIO + progress.ratio * (1 - SEARCH_RATIO) }),
  });
  return { status: 'saved', record };
}
