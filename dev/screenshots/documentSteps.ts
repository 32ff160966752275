import { DOCUMENT_TYPES } from '../../src/domain/documentRecord';
import type { SceneDriver } from './scene';

/** Starts from the list of document types. */
export async function submitAllTypes(app: SceneDriver): Promise<void> {
  await app.press(app.t('documents.generate.selectAll'));
  await app.press(app.t('documents.generate.submit', { count: DOCUMENT_TYPES.length }));
}

/** Starts from the sheet of the selected parcel. */
export async function generateAllTypes(app: SceneDriver): Promise<void> {
  await app.press(app.t('parcel.generateDocument'));
  await submitAllTypes(app);
}
