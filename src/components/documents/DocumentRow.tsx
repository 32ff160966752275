import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DOCUMENT_STEPS, getDocumentState, type DocumentRecord } from '../../domain/documentRecord';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { describeDocumentState } from './describeDocument';
import { DocumentActionButton } from './DocumentActionButton';
import { DOCUMENT_ICONS } from './documentIcons';
import type { DocumentActions } from './useDocumentActions';

const FAILURE_ICON = { icon: 'alert-circle-outline', color: 'error' } as const;

type Props = {
  record: DocumentRecord;
  actions: DocumentActions;
  /** Replaces the Share or Retry button. */
  button?: ReactNode;
};

export function DocumentRow({ record, actions, button }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatScale } = localization;
  const state = getDocumentState(record, useStore(useServices().documents.liveStates));
  const stateText = describeDocumentState(state, localization);
  const hasFailed = state.status === 'failed';
  const { icon, color } = hasFailed ? FAILURE_ICON : DOCUMENT_ICONS[record.type];
  const title = t(`documents.types.${record.type}.title`);

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={joinDetails([
        record.parcelLabel,
        record.municipality,
        record.scale === 'auto' ? null : formatScale(record.scale),
        formatDate(record.createdAt, 'time'),
      ])}
      actions={button ?? <DocumentActionButton record={record} state={state} actions={actions} />}
      onPress={state.status === 'ready' ? () => actions.openDocument(record) : undefined}
    >
      {stateText !== null && (
        <AppText aria-live="polite" variant="secondary" color={hasFailed ? 'error' : 'accent'}>
          {stateText}
        </AppText>
      )}
      {state.status === 'running' && (
        <View style={styles.progress}>
          <ProgressBar
            label={title}
            ratio={(DOCUMENT_STEPS.indexOf(state.step) + 1) / (DOCUMENT_STEPS.length + 1)}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
