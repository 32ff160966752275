import type { DocumentRecord } from '../../domain/documentRecord';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { getViewerParams } from './viewerParams';

type RecordAction = (record: DocumentRecord) => void;

export type DocumentActions = {
  openDocument: RecordAction;
  shareDocument: RecordAction;
  retryDocument: RecordAction;
  cancelDocument: RecordAction;
};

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
