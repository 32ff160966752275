import { FlashList } from '@shopify/flash-list';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupByKey } from '../../domain/collections';
import type { DocumentRecord } from '../../domain/documentRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { describeDay } from '../../i18n/describeDay';
import { spacing } from '../../theme';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { RowGroupItem } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { getDocumentName } from './describeDocument';
import { DocumentRow } from './DocumentRow';
import { useDocumentActions } from './useDocumentActions';

type Props = {
  records: DocumentRecord[];
  /** Shows a delete button on each row, for users who cannot swipe. */
  isEditing: boolean;
  onDelete: (record: DocumentRecord) => void;
};

type HistoryItem = { record: DocumentRecord; isFirstOfDay: boolean; isLastOfDay: boolean };

function listHistoryItems(records: DocumentRecord[]): HistoryItem[] {
  const recordsByDay = groupByKey(records, ({ createdAt }) => startOfDay(createdAt).getTime());
  return [...recordsByDay.values()].flatMap((dayRecords) =>
    dayRecords.map((record, index) => ({
      record,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayRecords.length - 1,
    })),
  );
}

export function DocumentHistory({ records, isEditing, onDelete }: Props): ReactNode {
  const localization = useLocalization();
  const actions = useDocumentActions();
  const items = useMemo(() => listHistoryItems(records), [records]);

  function renderRow(record: DocumentRecord): ReactNode {
    const label = localization.t('documents.row.delete', {
      name: getDocumentName(record, localization),
    });
    const handleDelete = (): void => onDelete(record);
    if (isEditing) {
      const button = (
        <IconButton icon="trash-outline" color="error" label={label} onPress={handleDelete} />
      );
      return <DocumentRow record={record} actions={actions} button={button} />;
    }
    return (
      // The key keeps a recycled cell from inheriting the swipe position of another record.
      <SwipeToDelete key={record.id} deleteLabel={label} onDelete={handleDelete}>
        <DocumentRow record={record} actions={actions} />
      </SwipeToDelete>
    );
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    return (
      <View style={item.isLastOfDay && styles.lastOfDay}>
        {item.isFirstOfDay && <Section title={describeDay(item.record.createdAt, localization)} />}
        <RowGroupItem isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
          {renderRow(item.record)}
        </RowGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={renderItem}
      // By default, a new document would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  lastOfDay: { paddingBottom: spacing.md },
});
