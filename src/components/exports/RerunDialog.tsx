import type { ReactNode } from 'react';
import { updateListSettings } from '../../domain/prospecting/criteria';
import type { ProspectingQuery } from '../../domain/prospecting/query';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { describeUnsavedOutcome, getExportName } from '../../i18n/describeExport';
import { describeFailure } from '../../i18n/describeFailure';
import { useAppNavigation } from '../../navigation/routes';
import { getFailureIcon } from '../common/failureIcon';
import type { ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ExportProgressBar } from './ExportProgressBar';
import type { ExportRerun } from './useRerunExport';

type Props = { rerun: ExportRerun };

/** The progress of "Run again", or the reason why it saved nothing. */
export function RerunDialog({ rerun }: Props): ReactNode {
  const { record, state, startRerun, dismissRerun } = rerun;
  const localization = useLocalization();
  const { t } = localization;
  const { stores } = useServices();
  const navigation = useAppNavigation();
  // Cancel can appear under the finger, where it would receive the second tap of a double tap.
  const canCancel = useDebouncedValue(state.status === 'running');
  const editAction = useAsyncAction(async ({ dataset, extent, ...settings }: ProspectingQuery) => {
    dismissRerun();
    stores.resultSearchText.setState(null, true);
    await stores.prospecting.update((criteria) =>
      updateListSettings({ ...criteria, dataset, extent }, settings),
    );
    navigation.navigate('Prospecting', undefined, { pop: true });
  });

  if (!record || state.status === 'idle') return null;

  if (state.status === 'running') {
    return (
      <Dialog
        icon="refresh"
        title={t('exports.rerun.title')}
        message={getExportName(record.query, localization)}
        actions={[
          {
            label: t('common.cancel'),
            variant: 'secondary',
            disabled: !canCancel,
            onPress: dismissRerun,
          },
        ]}
        onDismiss={dismissRerun}
      >
        <ExportProgressBar progress={state.progress} />
      </Dialog>
    );
  }

  const closeAction: ButtonProps = {
    label: t('common.close'),
    variant: 'plain',
    onPress: dismissRerun,
  };

  if (state.status === 'failed') {
    const { title, message } = describeFailure(state.failure, t);
    return (
      <Dialog
        icon={getFailureIcon(state.failure)}
        iconColor="warning"
        title={title}
        message={message}
        actions={[{ label: t('common.retry'), onPress: () => startRerun(record) }, closeAction]}
        onDismiss={dismissRerun}
      />
    );
  }

  return (
    <Dialog
      icon="funnel-outline"
      {...describeUnsavedOutcome(state, localization)}
      actions={[
        { label: t('exports.rerun.editSearch'), onPress: () => editAction.run(record.query) },
        closeAction,
      ]}
      onDismiss={dismissRerun}
    />
  );
}
