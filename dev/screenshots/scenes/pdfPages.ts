import { DOCUMENT_TYPES, type DocumentType } from '../../../src/domain/documentRecord';
import { PARCEL_IDS } from '../../fixtures/parcelIds';
import { generateAllTypes } from '../documentSteps';
import { SAMPLE_SHAPES } from '../sampleShapes';
import type { Scene, SceneDriver } from '../scene';

async function captureDocuments(
  app: SceneDriver,
  name: string,
  types: readonly DocumentType[] = DOCUMENT_TYPES,
): Promise<void> {
  await app.waitForText(app.t('documents.progress.backToMap'));
  for (const type of types) {
    await app.press(app.t(`documents.types.${type}.title`));
    await app.capturePdf(`${name}-${type}`);
    await app.press(app.t('common.back'));
  }
}

export const scenes: Scene[] = [
  {
    name: 'pdf-satellite',
    stores: { shapes: SAMPLE_SHAPES },
    async run(app) {
      await app.selectSampleParcel();
      await generateAllTypes(app);
      await app.press(app.t('documents.shapesAlert.include'));
      await captureDocuments(app, 'pdf-satellite');
    },
  },
  {
    name: 'pdf-plan',
    settings: { defaultBaseMap: 'plan', areaUnit: 'ft2', lengthUnit: 'ft' },
    async run(app) {
      await app.selectParcel(PARCEL_IDS.withTwelveAddresses);
      await generateAllTypes(app);
      await captureDocuments(app, 'pdf-plan');
    },
  },
  {
    name: 'pdf-empty',
    scenario: 'empty',
    settings: { defaultBaseMap: 'plan' },
    async run(app) {
      await app.selectParcel(PARCEL_IDS.withHole);
      await generateAllTypes(app);
      await captureDocuments(app, 'pdf-empty', ['urbanPlan', 'risk', 'landValue', 'matrix']);
    },
  },
  {
    name: 'pdf-not-verified',
    settings: { defaultBaseMap: 'plan' },
    async run(app) {
      const behaviors = { addresses: 'refusal', transactions: 'refusal' } as const;
      await app.setBehaviors(behaviors);
      await app.selectSampleParcel();
      // The sheet loads the zoning and the hazards, without which the extracts fail.
      await app.waitUntilIdle();
      await app.setBehaviors({ ...behaviors, risks: 'refusal', urbanPlan: 'refusal' });
      await generateAllTypes(app);
      await captureDocuments(app, 'pdf-not-verified', ['urbanPlan', 'risk', 'matrix']);
    },
  },
];
