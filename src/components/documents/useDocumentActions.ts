import type { TFunction } from 'i18next';
import type { DocumentRecord } from '../../domain/documentRecord';
import { joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation, type RouteParams } from '../../navigation/routes';

type RecordAction = (record: DocumentRecord) => void;

export type DocumentActions = {
  openDocument: RecordAction;
  shareDocument: RecordAction;
  retryDocument: RecordAction;
  cancelDocument: RecordAction;
};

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

/** Call it once per list, so that two rows cannot open two share sheets. */
export function useDocumentActions(): DocumentActions {
  const { t } = useLocalization();
  const { documents, platform } = useServices();
  const navigation = useAppNavigation();
  const reportError = useReportError();

  const openAction = useAsyncAction(async (record: DocumentRecord) => {
    const uri = await documents.getDocumentUri(record);
    navigation.navigate('PdfViewer', getViewerParams(record, uri, t));
  });
  const shareAction = useAsyncAction(async (record: DocumentRecord) => {
    const uri = await documents.getDocumentUri(record);
    await platform.sharing.shareFile({ uri, mimeType: 'application/pdf' });
  });

  return {
    openDocument: openAction.run,
    shareDocument: shareAction.run,
    retryDocument: ({ id }) => void documents.retryDocument(id).catch(reportError),
    cancelDocument: ({ id }) => void documents.cancelDocument(id).catch(reportError),
  };
}
