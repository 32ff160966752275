import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ProspectingQuery } from '../../../domain/prospecting/query';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeRowCount } from '../../../i18n/describeProspectingRows';
import { sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ViewToggle } from '../ViewToggle';

type Props = {
  query: ProspectingQuery;
  totalCount: number;
  /** The rows that match the search text. */
  matchCount: number;
  onEditSort: () => void;
  onShowMap: () => void;
};

export function ResultSummary({
  query,
  totalCount,
  matchCount,
  onEditSort,
  onShowMap,
}: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const total = describeRowCount(query.dataset, totalCount, localization);
  const title =
    matchCount === totalCount ? total : t('prospecting.search.matchCount', { matchCount, total });
  const sort = t(`prospectingData.sorts.${query.sort}`);
  return (
    <View style={styles.summary}>
      <Pressable
        role="button"
        aria-label={t('prospecting.sort.button', { rows: title, sort })}
        onPress={() => onEditSort()}
        style={({ pressed }) => [styles.sortButton, pressed && styles.pressed]}
      >
        <AppText variant="button">{title}</AppText>
        <View style={styles.sortLine}>
          <AppText variant="secondaryStrong" color="accent" style={styles.sortLabel}>
            {sort}
          </AppText>
          <Icon name="chevron-down" size={14} color="accent" />
        </View>
      </Pressable>
      <ViewToggle view="list" onToggle={onShowMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sortButton: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  sortLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sortLabel: { flexShrink: 1 },
});
