import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanningDocument } from '../../domain/planningDocument';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';

type Props = { plan: PlanningDocument };

export function PlanSummary({ plan }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const platform = usePlatform();
  const openPageAction = useAsyncAction(() => platform.openUrl(plan.pageUrl));
  const { type, status, approvalDate, files } = plan;

  return (
    <View style={styles.summary}>
      <RowGroup>
        <ListRow
          icon="business-outline"
          iconColor="zoning"
          title={t(`planningDocuments.types.${type ?? 'unknown'}`)}
          subtitle={plan.intercommunalName ?? undefined}
          actions={
            <IconButton
              icon="open-outline"
              color="accent"
              label={t('planningDocuments.openPage')}
              onPress={openPageAction.run}
            />
          }
        >
          <AppText variant="secondary" color="textMuted">
            {approvalDate
              ? t('planningDocuments.approvedOn', { date: formatDate(approvalDate, 'long') })
              : t('planningDocuments.unknownApprovalDate')}
          </AppText>
          <View style={styles.tags}>
            <Tag
              label={t(`planningDocuments.statuses.${status}`)}
              color={status === 'inForce' ? 'success' : 'warning'}
            />
            <Tag label={t('planningDocuments.fileCount', { count: files.length })} />
          </View>
        </ListRow>
      </RowGroup>
      {status !== 'inForce' && (
        <Notice tone="warning" message={t(`planningDocuments.warnings.${status}`)} />
      )}
      {type === 'CC' && <Notice message={t('overlays.zone.nationalRules')} />}
      {files.length === 0 && <Notice message={t('planningDocuments.noFiles')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
});
