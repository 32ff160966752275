import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { DocumentRecord } from '../../domain/documentRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppNavigation } from '../../navigation/routes';
import { getViewerParams } from './viewerParams';

/** Opens a single document once it is ready, and goes back once every document is cancelled. */
export function useNavigateOnCompletion(records: DocumentRecord[], areAllReady: boolean): void {
  const { t } = useLocalization();
  const { documentFiles } = usePlatform();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isEmpty = records.length === 0;
  const recordToOpen = records.length === 1 && areAllReady ? records[0] : undefined;

  useEffect(() => {
    if (!isFocused) return;
    if (isEmpty) navigation.goBack();
    if (!recordToOpen?.filePath) return;
    const uri = documentFiles.getUri(recordToOpen.filePath);
    navigation.replace('PdfViewer', getViewerParams(recordToOpen, uri, t));
  }, [documentFiles, isEmpty, isFocused, navigation, recordToOpen, t]);
}
