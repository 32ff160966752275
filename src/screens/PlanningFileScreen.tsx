import type { ReactNode } from 'react';
import { FailureState } from '../components/common/FailureState';
import { PdfViewer } from '../components/common/PdfViewer';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { DownloadState } from '../components/planning/DownloadState';
import { UnsupportedFileState } from '../components/planning/UnsupportedFileState';
import { usePlanningFile } from '../components/planning/usePlanningFile';
import { toFailure } from '../domain/failure';
import type { ScreenProps } from '../navigation/routes';

export function PlanningFileScreen({ route, navigation }: ScreenProps<'PlanningFile'>): ReactNode {
  const { title, subtitle, url } = route.params;
  const { query, progress } = usePlanningFile(url);
  const { data: result } = query;
  const handleRetry = (): void => void query.refetch();

  if (result?.status === 'ready') {
    return <PdfViewer title={title} subtitle={subtitle} uri={result.uri} />;
  }

  let content = <DownloadState progress={progress} onCancel={navigation.goBack} />;
  if (query.isError && !query.isFetching) {
    content = <FailureState failure={toFailure(query.error)} onRetry={handleRetry} />;
  } else if (result && !query.isFetching) {
    content = <UnsupportedFileState reason={result.status} url={url} onRetry={handleRetry} />;
  }
  return (
    <Screen title={title} subtitle={subtitle}>
      <ScreenScrollView>{content}</ScreenScrollView>
    </Screen>
  );
}
