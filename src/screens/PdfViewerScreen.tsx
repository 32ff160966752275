import type { ReactNode } from 'react';
import { PdfViewer } from '../components/common/PdfViewer';
import type { ScreenProps } from '../navigation/routes';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>): ReactNode {
  return <PdfViewer {...route.params} />;
}
