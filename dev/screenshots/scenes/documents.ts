import { subHours } from 'date-fns/subHours';
import { DOCUMENT_TYPES, type DocumentRecord } from '../../../src/domain/documentRecord';
import { NEIGHBOR_MUNICIPALITIES, VALMERY } from '../../fixtures/municipalities';
import { PARCEL_IDS } from '../../fixtures/parcelIds';
import { generateAllTypes, submitAllTypes } from '../documentSteps';
import { SAMPLE_SHAPES } from '../sampleShapes';
import type { Scene } from '../scene';

/** In French, the entry of the urban documents starts with the same word. */
const HISTORY_MENU_ENTRY = /^Documents(?! d’urbanisme)/;

/** Failed records, since a ready one needs a file. */
const FAILURES: DocumentRecord['failure'][] = [
  { kind: 'timeout', source: 'cadastre' },
  { kind: 'missingFile' },
  { kind: 'interrupted' },
];

const LONG_HISTORY = Array.from({ length: 1000 }, (_, index): DocumentRecord => ({
  id: `document-${index}`,
  type: DOCUMENT_TYPES[index % DOCUMENT_TYPES.length] ?? 'cadastralPlan',
  parcelId: PARCEL_IDS.sample,
  parcelLabel: 'AB 123',
  municipality: index === 1 ? NEIGHBOR_MUNICIPALITIES.longName.name : VALMERY.name,
  baseMap: 'plan',
  scale: 'auto',
  shapeIds: [],
  status: 'failed',
  filePath: null,
  failure: FAILURES[index % FAILURES.length] ?? null,
  createdAt: subHours(new Date(), index * 11).toISOString(),
}));

const FAILING_SOURCES = ['urbanPlan', 'risks', 'transactions'] as const;

function buildSourceFailureScene(behavior: 'timeout' | 'refusal'): Scene {
  const name = `documents-${behavior}`;
  return {
    name,
    async run(app) {
      await app.setBehaviors(
        Object.fromEntries(FAILING_SOURCES.map((source) => [source, behavior])),
      );
      await app.selectSampleParcel();
      await generateAllTypes(app);
      await app.waitForText(app.t('documents.progress.titles.failed'));
      await app.capture(name);
    },
  };
}

export const scenes: Scene[] = [
  buildSourceFailureScene('timeout'),
  buildSourceFailureScene('refusal'),
  {
    name: 'documents-generate',
    stores: { shapes: SAMPLE_SHAPES },
    async run(app) {
      await app.selectSampleParcel();
      await app.press(app.t('parcel.generateDocument'));
      await app.capture('documents-generate');
      await submitAllTypes(app);
      await app.capture('documents-shapes-alert');
      await app.press(app.t('documents.shapesAlert.include'));
      await app.waitForText(app.t('documents.progress.titles.ready'));
      await app.capture('documents-ready');
      await app.press(app.t('documents.types.cadastralPlan.title'));
      await app.capture('documents-viewer');
    },
  },
  {
    name: 'documents-history',
    settings: { defaultBaseMap: 'plan' },
    async run(app) {
      await app.openMenuEntry(HISTORY_MENU_ENTRY);
      await app.capture('documents-empty');
      await app.press(app.t('documents.noParcel.action'));
      await app.selectParcel(PARCEL_IDS.withTwelveAddresses);
      await generateAllTypes(app);
      await app.waitForText(app.t('documents.progress.titles.ready'));
      await app.press(app.t('documents.progress.backToMap'));
      await app.openMenuEntry(HISTORY_MENU_ENTRY);
      await app.capture('documents-history');
      await app.press(app.t('documents.history.edit'));
      await app.press(
        app.t('documents.row.delete', { name: app.t('documents.types.location.title') }),
      );
      await app.capture('documents-delete');
    },
  },
  {
    name: 'documents-failures',
    async run(app) {
      await app.selectSampleParcel();
      await app.press(app.t('parcel.generateDocument'));
      await app.setOnline(false);
      await app.capture('documents-offline');
      await app.setOnline(true);
      await app.setBehaviors({ cadastre: 'refusal' });
      await submitAllTypes(app);
      await app.waitForText(app.t('documents.progress.titles.failed'));
      await app.capture('documents-failed');
      await app.suspendRequests();
      await app.press(app.t('documents.progress.retryAll'));
      await app.capture('documents-progress');
    },
  },
  {
    name: 'documents-long-history',
    stores: { documents: LONG_HISTORY },
    async run(app) {
      await app.openMenuEntry(HISTORY_MENU_ENTRY);
      await app.capture('documents-long-history');
    },
  },
  {
    name: 'documents-viewer-error',
    async run(app) {
      await app.page.evaluate(() => {
        window.arpentPreview.device.pdfRenderer.renderPdf = async () =>
          new TextEncoder().encode('%PDF-1.4 truncated');
      });
      await app.selectSampleParcel();
      await app.press(app.t('parcel.generateDocument'));
      await app.press(app.t('documents.generate.submit', { count: 1 }));
      await app.waitForText(app.t('common.viewer.failedTitle'));
      await app.capture('documents-viewer-error');
    },
  },
];
