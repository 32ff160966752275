import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import type { ProspectingQuery } from '../../src/domain/prospecting/query';
import type { Settings } from '../../src/domain/settings';
import { buildExportRequest, QUERIES } from '../support/exports';
import { readPageTexts, runPoppler, setUpPrinter } from '../support/printedPdf';
import { startTestServices } from '../support/testEnvironment';

const renderPdf = setUpPrinter();

async function printList(query: ProspectingQuery, settings: Partial<Settings> = {}) {
  const device = { ...createMemoryDevice(), pdfRenderer: { renderPdf } };
  const { services } = await startTestServices({ device });
  await services.stores.settings.update((defaults) => ({ ...defaults, ...settings }));
  const request = await buildExportRequest(services, { query, includesPdf: true });
  const { pdfFilePath } = await services.exports.createExport(request);
  const pdf = device.documentFiles.contents.get(pdfFilePath ?? '') ?? new Uint8Array();
  return { rows: request.rows, pdf, pageTexts: readPageTexts(pdf) };
}

describe('a list of several pages', () => {
  let list: Awaited<ReturnType<typeof printList>>;
  beforeAll(async () => {
    list = await printList(QUERIES.diagnostics);
  });

  it('is printed on A4 in landscape', () => {
    expect(runPoppler('pdfinfo', ['-'], list.pdf).toString()).toMatch(/Page size: +84[\d.]+ x 59/);
  });

  it('has the extent, filters, count, column titles and page number on every page', () => {
    const { pageTexts, rows } = list;

    expect(pageTexts.length).toBeGreaterThan(1);
    pageTexts.forEach((text, index) => {
      expect(text).toContain('Valmery (10510) Class G');
      expect(text).toContain(`${rows.length} diagnostics`);
      expect(text).toContain('DPE number');
      expect(text).toContain(`${index + 1} / ${pageTexts.length}`);
    });
  });

  it('has every row once, in order', () => {
    const printedIds = list.pageTexts.join(' ').match(/\d{4}E\d{7}\w/g);

    expect(printedIds).toEqual(list.rows.map(({ id }) => id));
  });
});

it('gives a land area in m² and in the chosen unit', async () => {
  const { pageTexts } = await printList(QUERIES.parcels, { areaUnit: 'a' });

  expect(pageTexts[0]).toMatch(/2,2(\d\d) 22\.\1 a /);
});
