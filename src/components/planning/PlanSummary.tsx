import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanningDocument } from '../../domain/planningDocument';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';

type Props = { plan: PlanningDocument };

export function PlanSummary({ plan }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const openUrl = useOpenUrl();
  const { type, status, approvalDate, files } = plan;
  const approvalText = approvalDate
    ? t('planningDocuments.approvedOn', { date: formatDate(approvalDate) })
    : t('planningDocuments.unknownApprovalDate');

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <IconTile icon="business-outline" color="zoning" />
          <View style={styles.titles}>
            <AppText role="heading" variant="rowTitle">
              {t(`planningDocuments.types.${type ?? 'unknown'}`)}
            </AppText>
            {plan.intercommunalName !== null && (
              <AppText variant="secondary" color="textMuted">
                {plan.intercommunalName}
              </AppText>
            )}
          </View>
          <IconButton
            icon="open-outline"
            color="accent"
            label={t('planningDocuments.openPage')}
            onPress={() => openUrl(plan.pageUrl)}
          />
        </View>
        <View style={styles.tags}>
          <Tag
            label={t(`planningDocuments.statuses.${status}`)}
            color={status === 'inForce' ? 'success' : 'warning'}
          />
          <Tag label={approvalText} />
        </View>
      </Card>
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
  card: { gap: spacing.sm, padding: spacing.md, paddingRight: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, marginLeft: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
