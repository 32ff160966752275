import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dataset } from '../../../domain/prospecting/query';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useLocalization } from '../../../hooks/useLocalization';
import { spacing } from '../../../theme';
import { Notice } from '../../ui/Notice';
import { ResultRow } from './ResultRow';

type Props = {
  dataset: Dataset;
  /** The list scrolls to its top whenever it receives a different array. */
  rows: ProspectingRow[];
  /** Scrolls with the rows, which leaves them the whole height of a small phone. */
  header: ReactNode;
  emptyState: ReactElement;
  /** Must be stable, or every visible row renders again. */
  onRowPress: (row: ProspectingRow) => void;
};

function getRowKey(row: ProspectingRow): string {
  return row.id;
}

export function ResultList({ dataset, rows, header, emptyState, onRowPress }: Props): ReactNode {
  const { t } = useLocalization();
  const listRef = useRef<FlashListRef<ProspectingRow>>(null);
  const renderRow = useCallback(
    ({ item }: { item: ProspectingRow }) => <ResultRow row={item} onPress={onRowPress} />,
    [onRowPress],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const sourceText = t('prospecting.source', {
    source: t(`prospectingData.sources.${dataset}`),
    limitation: t(`prospectingData.limitations.${dataset}`),
  });

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={styles.footer}>
          <Notice message={sourceText} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});
