import type { DocumentRecord, DocumentState } from '../../domain/documentRecord';
import { joinDetails } from '../../domain/text';
import { describeFailure } from '../../i18n/describeFailure';
import type { Localization } from '../../i18n/localization';

/** Returns a name such as "Cadastral plan · AB 123". */
export function getDocumentName(record: DocumentRecord, { t }: Localization): string {
  return joinDetails([t(`documents.types.${record.type}.title`), record.parcelLabel]);
}

/** Returns the current step or the cause of the failure, and null for a ready document. */
export function describeDocumentState(state: DocumentState, { t }: Localization): string | null {
  if (state.status === 'ready') return null;
  if (state.status === 'running') return t(`documents.steps.${state.step}`);
  if (state.failure.kind === 'parcelNotFound') return t('documents.row.parcelNotFound');
  return describeFailure(state.failure, t).summary;
}
