import { encodeCsv } from '../../domain/csv';
import { throwIfCancelled } from '../../domain/errors';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import type { ExportOptions, ExportRequest, ExportStep } from '../../domain/exports/exportRequest';
import { encodePreviewTable } from '../../domain/exports/previewTable';
import { yieldToEventLoop } from '../../domain/scheduling';
import { listFileNameParts } from '../../i18n/describeExport';
import { buildCellTable, describeCellTable, listCsvRecords } from '../../i18n/exportTable';
import { composeProspectingList } from '../../pdf/prospectingList';
import { renderPages } from '../../pdf/renderPages';
import { getLocalization, type ServiceContext } from '../serviceContext';
import type { ExportRepository } from './exportRepository';

const CSV_STEPS: ExportStep[] = ['rows', 'saving'];
const PDF_STEPS: ExportStep[] = ['rows', 'layout', 'printing', 'saving'];

/** Produces every file in memory before it stores any, so a failure leaves nothing behind. */
export async function produceExport(
  context: ServiceContext,
  repository: ExportRepository,
  request: ExportRequest,
  { signal, onProgress }: ExportOptions = {},
): Promise<ExportRecord> {
  const { query, searchText, format, includesPdf, previousExport } = request;
  const localization = getLocalization(context);
  const steps = includesPdf ? PDF_STEPS : CSV_STEPS;

  async function beginStep(step: ExportStep): Promise<void> {
    onProgress?.({ phase: 'export', step, ratio: (steps.indexOf(step) + 1) / (steps.length + 1) });
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }

  await beginStep('rows');
  const cellTable = await buildCellTable(request, localization, signal);
  const { language } = localization;
  const csv = await encodeCsv(listCsvRecords(cellTable), { format, language, signal });
  const table = await describeCellTable(cellTable, localization, signal);
  const preview = await encodePreviewTable(table, signal);
  const newRowCount = table.rows.filter(({ isNew }) => isNew).length;
  const comparison = previousExport
    ? { previousCreatedAt: previousExport.createdAt, newRowCount }
    : null;

  let pdf: Uint8Array | null = null;
  if (includesPdf) {
    await beginStep('layout');
    const list = { ...request, table, comparison };
    const content = await composeProspectingList(list, localization, signal);
    const html = await renderPages(content, localization, signal);
    await beginStep('printing');
    pdf = await context.printQueue.printPdf({ html, orientation: content.orientation }, signal);
  }

  await beginStep('saving');
  const now = new Date();
  const rowCount = table.rows.length;
  return repository.saveExport(
    { query, searchText, format, rowCount, comparison, createdAt: now.toISOString() },
    { nameParts: listFileNameParts(request, now, localization), csv, preview, pdf },
  );
}
