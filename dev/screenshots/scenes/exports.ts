import { subHours } from 'date-fns/subHours';
import type { ExportRecord } from '../../../src/domain/exports/exportRecord';
import { DEFAULT_PROSPECTING_CRITERIA } from '../../../src/domain/prospecting/criteria';
import type { Dataset, ProspectingQuery } from '../../../src/domain/prospecting/query';
import type { SearchExtent } from '../../../src/domain/prospecting/searchExtent';
import { createFixture } from '../../fixtures/createFixture';
import { NEIGHBOR_MUNICIPALITIES } from '../../fixtures/municipalities';
import type { Scene, SceneDriver } from '../scene';

const extent: SearchExtent = { kind: 'municipality', municipality: createFixture().municipality };

const QUERIES = {
  parcels: {
    dataset: 'parcels',
    extent,
    sort: 'unbuiltArea',
    filters: { minAreaM2: 1800, maxBuiltRatio: 0.15, zoneTypes: ['U'] },
  },
  diagnostics: {
    dataset: 'diagnostics',
    extent,
    sort: 'street',
    filters: {
      energyClasses: ['F', 'G'],
      buildingTypes: ['house'],
      dateRange: { kind: 'relative', period: 'last12Months' },
    },
  },
  permits: { dataset: 'permits', extent, sort: 'newest', filters: { permitStatuses: ['granted'] } },
  overLimit: { dataset: 'parcels', extent, sort: 'area', filters: {} },
  empty: {
    dataset: 'permits',
    extent: { kind: 'municipality', municipality: NEIGHBOR_MUNICIPALITIES.longName },
    sort: 'newest',
    filters: { permitKinds: ['PC', 'PA'], minDwellingCount: 2 },
  },
} satisfies Record<string, ProspectingQuery>;

/** The files of these records are missing; running one again creates a complete export. */
function buildRecords(queries: ProspectingQuery[]): ExportRecord[] {
  return queries.map((query, index) => ({
    id: `export-${index}`,
    query,
    searchText: '',
    format: 'spreadsheet',
    rowCount: 86 + index * 128,
    comparison: null,
    filePath: `exports/${index}.csv`,
    previewFilePath: `exports/${index}.jsonl`,
    pdfFilePath: `exports/${index}.pdf`,
    createdAt: subHours(new Date(), 24 + index * 20).toISOString(),
  }));
}

function openHistory(app: SceneDriver): Promise<void> {
  return app.openMenuEntry(app.t('exports.history.title'));
}

async function rerunFromHistory(app: SceneDriver, dataset: Dataset): Promise<void> {
  const name = app.t(`prospectingData.shortDatasets.${dataset}`);
  await app.press(app.t('exports.history.rerun', { name }));
}

/** Changes every fourth stored row id, so that the next run finds new rows. */
function changeStoredRowIds({ page }: SceneDriver): Promise<void> {
  return page.evaluate(async () => {
    const files = window.arpentPreview.device.documentFiles;
    const fileNames = await files.listFileNames('exports');
    const path = `exports/${fileNames.find((name) => name.endsWith('.jsonl'))}`;
    const lines = (await files.readText(path)).split('\n');
    const changedLines = lines.map((line, index) =>
      index % 4 === 2 ? line.replace('"id":"', '"id":"old-') : line,
    );
    await files.writeFile(path, changedLines.join('\n'));
  });
}

function buildPreviewScene(dataset: Dataset): Scene {
  const name = `exports-${dataset}`;
  return {
    name,
    stores: { exports: buildRecords([QUERIES[dataset]]) },
    async run(app) {
      await openHistory(app);
      await rerunFromHistory(app, dataset);
      await app.waitForText(app.t('exports.columns.postcode'));
      await app.capture(`${name}-preview`);
      await changeStoredRowIds(app);
      await app.press(app.t('exports.rerun.action'));
      await app.waitForText(app.t('exports.rerun.saved'));
      await app.press(app.t('exports.preview.openPdf'));
      await app.capturePdf(name);
      await app.press(app.t('common.back'));
      await app.capture(`${name}-new-rows`);
      await app.page.mouse.move(160, 450);
      await app.page.mouse.wheel(500, 0);
      await app.page.mouse.wheel(0, 200);
      await app.capture(`${name}-scrolled`);
      await app.press(app.t('common.back'));
      await app.capture(`${name}-history`);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'exports-empty',
    async run(app) {
      await openHistory(app);
      await app.capture('exports-empty');
    },
  },
  {
    name: 'exports-sheet',
    stores: { prospecting: { ...DEFAULT_PROSPECTING_CRITERIA, dataset: 'permits', extent } },
    async run(app) {
      await app.openMenuEntry(app.t('prospecting.title'));
      await app.press(/^Export(er)? \d/);
      await app.capture('exports-sheet');
      await app.press(app.t('exports.sheet.pdfTitle'), 'switch');
      await app.page.evaluate(() => {
        window.arpentPreview.device.pdfRenderer.renderPdf = () =>
          Promise.reject(new Error('Injected print failure'));
      });
      await app.press(app.t('exports.sheet.submit'));
      await app.waitForText(app.t('failures.print.title'));
      await app.capture('exports-sheet-failed');
      await app.page.evaluate(() => {
        window.arpentPreview.device.pdfRenderer.renderPdf = () => new Promise(() => undefined);
      });
      await app.press(app.t('common.retry'));
      await app.waitForText(app.t('exports.steps.printing'));
      await app.capture('exports-sheet-progress');
    },
  },
  buildPreviewScene('diagnostics'),
  buildPreviewScene('parcels'),
  buildPreviewScene('permits'),
  {
    name: 'exports-failures',
    stores: { exports: buildRecords([QUERIES.empty, QUERIES.overLimit]) },
    async run(app) {
      await openHistory(app);
      await app.capture('exports-missing-rows');
      await rerunFromHistory(app, 'parcels');
      await app.waitForText(app.t('exports.rerun.overLimit.title'));
      await app.capture('exports-over-limit');
      await app.press(app.t('common.close'));
      await app.press(app.t('prospectingData.shortDatasets.permits'));
      await app.capture('exports-missing-file');
      await app.press(app.t('common.delete'));
      await app.capture('exports-delete');
      await app.press(app.t('common.cancel'));
      await app.setOnline(false);
      await app.press(app.t('exports.rerun.action'));
      await app.capture('exports-offline');
      await app.setOnline(true);
      await app.press(app.t('common.retry'));
      await app.waitForText(app.t('exports.rerun.empty.title'));
      await app.capture('exports-no-results');
      await app.press(app.t('common.close'));
      await app.suspendRequests();
      await app.press(app.t('exports.rerun.action'));
      await app.capture('exports-progress');
    },
  },
  {
    name: 'exports-read-error',
    stores: { exports: buildRecords([QUERIES.permits]) },
    async run(app) {
      await openHistory(app);
      await app.page.evaluate(() => {
        const files = window.arpentPreview.device.documentFiles;
        // The files exist, but cannot be read.
        files.getSize = async () => 1;
        files.readText = () => Promise.reject(new Error('Injected read failure'));
      });
      await app.press(app.t('prospectingData.shortDatasets.permits'));
      await app.waitForText(app.t('common.retry'));
      await app.capture('exports-read-error');
    },
  },
];
