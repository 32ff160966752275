import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FailureNotice } from '../components/common/FailureNotice';
import { DocumentRow } from '../components/documents/DocumentRow';
import { useDocumentActions } from '../components/documents/useDocumentActions';
import { useNavigateOnCompletion } from '../components/documents/useNavigateOnCompletion';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { Button } from '../components/ui/Button';
import { RowGroup } from '../components/ui/Card';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { getDocumentState, summarizeDocumentStates } from '../domain/documentRecord';
import { useLocalization } from '../hooks/useLocalization';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';

export function DocumentProgressScreen({
  navigation,
  route,
}: ScreenProps<'DocumentProgress'>): ReactNode {
  const { t } = useLocalization();
  const { documents, stores } = useServices();
  const actions = useDocumentActions();
  const liveStates = useStore(documents.liveStates);
  const records = useStore(stores.documents).filter(({ id }) =>
    route.params.documentIds.includes(id),
  );
  const states = records.map((record) => getDocumentState(record, liveStates));
  const summary = summarizeDocumentStates(states);
  const readyCount = states.filter(({ status }) => status === 'ready').length;
  const failedRecords = records.filter((_, index) => states[index]?.status === 'failed');
  const isRunning = summary.status === 'running';
  // In the footer, it would receive the second tap of a double tap on Generate.
  const cancelAction = {
    label: t('documents.progress.cancel'),
    onPress: () => records.forEach(actions.cancelDocument),
  };
  useNavigateOnCompletion(records, summary.status === 'ready');

  return (
    <Screen
      title={t(`documents.progress.titles.${summary.status}`)}
      subtitle={t('documents.progress.readyCount', { count: readyCount, total: records.length })}
      footer={
        !isRunning && (
          <>
            {failedRecords.length > 1 && (
              <Button
                icon="refresh-outline"
                label={t('documents.progress.retryAll')}
                onPress={() => failedRecords.forEach(actions.retryDocument)}
              />
            )}
            <Button
              variant="secondary"
              icon="map-outline"
              label={t('documents.progress.backToMap')}
              onPress={() => navigation.popTo('Map')}
            />
          </>
        )
      }
    >
      <ScreenScrollView>
        {isRunning && <Notice message={t('documents.progress.canLeave')} />}
        {summary.status === 'failed' && summary.failure.kind !== 'parcelNotFound' && (
          <FailureNotice failure={summary.failure} />
        )}
        <Section
          title={t('documents.generate.documents')}
          action={isRunning ? cancelAction : undefined}
        >
          <RowGroup>
            {records.map((record) => (
              <DocumentRow key={record.id} record={record} actions={actions} />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
