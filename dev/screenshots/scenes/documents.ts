import { subHours } from 'date-fns/subHours';
import { DOCUMENT_TYPES, type DocumentRecord } from '../../../src/domain/documentRecord';
import type { LatLon } from '../../../src/domain/geo';
import { computeLineLength, computePolygonArea } from '../../../src/domain/geodesy';
import type { Shape } from '../../../src/domain/shape';
import { getMetersPerDegree } from '../../../src/domain/wgs84';
import { createFixture, getPlot } from '../../fixtures/createFixture';
import { NEIGHBOR_MUNICIPALITIES, VALMERY } from '../../fixtures/municipalities';
import { PARCEL_IDS } from '../../fixtures/parcelIds';
import type { Scene, SceneDriver } from '../scene';

const LOADING_LATENCY_MS = 60_000;
/** In French, the entry of the urban documents starts with the same word. */
const HISTORY_MENU_ENTRY = /^Documents(?! d’urbanisme)/;
const { center } = getPlot(createFixture(), PARCEL_IDS.sample);

/** `offsetsM` are metres east and north of the centre of the sample parcel. */
function buildShape(
  fields: Pick<Shape, 'kind' | 'legend' | 'color'>,
  offsetsM: [number, number][],
): Shape {
  const metersPerDegree = getMetersPerDegree(center.lat);
  const points = offsetsM.map(([eastM, northM]): LatLon => ({
    lat: center.lat + northM / metersPerDegree.y,
    lon: center.lon + eastM / metersPerDegree.x,
  }));
  const valueSI = fields.kind === 'line' ? computeLineLength(points) : computePolygonArea(points);
  const createdAt = new Date().toISOString();
  return {
    ...fields,
    id: fields.color,
    points,
    valueSI,
    createdAt,
    includeInDocs: true,
    visible: true,
  };
}

const SHAPES = [
  buildShape({ kind: 'line', legend: null, color: 'purple' }, [
    [900, 900],
    [950, 930],
  ]),
  buildShape({ kind: 'line', legend: 'Accès', color: 'red' }, [
    [-25, -20],
    [8, -20],
  ]),
  buildShape({ kind: 'polygon', legend: 'Emprise du projet', color: 'blue' }, [
    [18, 0],
    [38, 0],
    [38, 10],
    [18, 10],
  ]),
];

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

async function submitAllTypes(app: SceneDriver): Promise<void> {
  await app.press(app.t('documents.generate.selectAll'));
  await app.press(app.t('documents.generate.submit', { count: DOCUMENT_TYPES.length }));
}

async function capturePlans(app: SceneDriver, name: string): Promise<void> {
  await app.waitForText(app.t('documents.progress.titles.ready'));
  for (const type of ['cadastralPlan', 'location'] as const) {
    await app.press(app.t(`documents.types.${type}.title`));
    await app.capturePdf(`${name}-${type}`);
    await app.press(app.t('common.back'));
  }
}

export const scenes: Scene[] = [
  {
    name: 'documents-generate',
    stores: { shapes: SHAPES },
    async run(app) {
      await app.selectSampleParcel();
      await app.press(app.t('parcel.generateDocument'));
      await app.capture('documents-generate');
      await submitAllTypes(app);
      await app.capture('documents-shapes-alert');
      await app.press(app.t('documents.shapesAlert.include'));
      await capturePlans(app, 'documents-satellite');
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
      await app.press(app.t('parcel.generateDocument'));
      await submitAllTypes(app);
      await capturePlans(app, 'documents-plan');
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
      await app.setLatency(LOADING_LATENCY_MS);
      await app.press(app.t('common.retry'));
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
];
