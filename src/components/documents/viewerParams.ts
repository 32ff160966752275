import type { TFunction } from 'i18next';
import type { DocumentRecord } from '../../domain/documentRecord';
import { joinDetails } from '../../domain/text';
import type { RouteParams } from '../../navigation/routes';

export function getViewerParams(
  record: DocumentRecord,
  uri: string,
  t: TFunction,
): RouteParams['PdfViewer'] {
  return {
    uri,
    title: t(`documents.types.${record.type}.title`),
    subtitle: joinDetails([t('parcel.title', { label: record.parcelLabel }), record.municipality]),
  };
}
