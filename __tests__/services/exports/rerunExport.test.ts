import { addDays } from 'date-fns/addDays';
import type { ExportRecord } from '../../../src/domain/exports/exportRecord';
import type { Services } from '../../../src/services/createServices';
import { buildExportRequest, createExport, QUERIES, readCsv } from '../../support/exports';
import { startTestServices } from '../../support/testEnvironment';

async function rerunAndGetRecord(services: Services, record: ExportRecord) {
  const outcome = await services.exports.rerunExport(record);
  if (outcome.status !== 'saved') throw new Error(`outcome.status is "${outcome.status}"`);
  return outcome.record;
}

afterEach(() => jest.useRealTimers());

it('marks and counts the rows that the previous export lacks', async () => {
  const { services, device } = await startTestServices();
  const request = await buildExportRequest(services);
  const previous = await services.exports.createExport({ ...request, rows: request.rows.slice(2) });

  const record = await rerunAndGetRecord(services, previous);

  expect(record.comparison).toEqual({ newRowCount: 2, previousCreatedAt: previous.createdAt });
  expect(readCsv(device, record.filePath).map((row) => row.New)).toEqual([
    'Yes',
    'Yes',
    ...Array(previous.rowCount).fill('No'),
  ]);
});

it('repeats the sort, the text search, the format and the PDF', async () => {
  const { services, device } = await startTestServices();
  const previous = await createExport(services, {
    query: { ...QUERIES.diagnostics, sort: 'street' },
    searchText: 'allee',
    format: 'standard',
    includesPdf: true,
  });

  const record = await rerunAndGetRecord(services, previous);

  expect(record).toMatchObject({ format: 'standard', pdfFilePath: expect.any(String) });
  expect(readCsv(device, record.filePath)).toMatchObject(readCsv(device, previous.filePath));
});

it('moves a relative date range forward', async () => {
  const { services } = await startTestServices();
  const filters = { dateRange: { kind: 'relative', period: 'last90Days' } } as const;
  const previous = await createExport(services, { query: { ...QUERIES.diagnostics, filters } });
  const { rows: expectedRows } = await buildExportRequest(services, {
    query: {
      ...QUERIES.diagnostics,
      filters: { dateRange: { kind: 'relative', period: 'last30Days' } },
    },
  });
  jest.useFakeTimers({ now: addDays(new Date(), 60), advanceTimers: true });

  const record = await rerunAndGetRecord(services, previous);

  expect(record.rowCount).toBe(expectedRows.length);
  expect(record.rowCount).toBeLessThan(previous.rowCount);
});

it('marks nothing when the previous rows cannot be read', async () => {
  const { services, device } = await startTestServices();
  const previous = await createExport(services);
  await device.documentFiles.deleteFile(previous.previewFilePath);

  const record = await rerunAndGetRecord(services, previous);

  expect(record.comparison).toBeNull();
  expect(readCsv(device, record.filePath)[0]).not.toHaveProperty('New');
});

it('saves nothing for an empty result', async () => {
  const { services, fakes } = await startTestServices();
  const previous = await createExport(services);
  fakes.behaviors = { permits: 'empty' };

  expect(await services.exports.rerunExport(previous)).toEqual({ status: 'empty' });
  expect(services.stores.exports.getState()).toEqual([previous]);
});

it('saves nothing for a result over the limit', async () => {
  const { services } = await startTestServices();
  const previous = await createExport(services);

  const outcome = await services.exports.rerunExport({
    ...previous,
    query: { ...QUERIES.parcels, filters: {} },
  });

  expect(outcome.status).toBe('overLimit');
  expect(services.stores.exports.getState()).toEqual([previous]);
});

it.each([
  ['timeout', 'timeout'],
  ['refusal', 'httpError'],
] as const)('rejects and saves nothing after a %s', async (behavior, kind) => {
  const { services, fakes } = await startTestServices();
  const previous = await createExport(services);
  fakes.behaviors = { permits: behavior };

  await expect(services.exports.rerunExport(previous)).rejects.toMatchObject({ kind });
  expect(services.stores.exports.getState()).toEqual([previous]);
});
