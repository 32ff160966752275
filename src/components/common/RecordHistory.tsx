import { FlashList } from '@shopify/flash-list';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupByKey } from '../../domain/collections';
import { useLocalization } from '../../hooks/useLocalization';
import { describeDay } from '../../i18n/describeDay';
import { spacing } from '../../theme';
import { RowGroupItem } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { SwipeToDelete } from './SwipeToDelete';

type DatedRecord = { id: string; createdAt: string };

type Props<Item> = {
  records: Item[];
  /** Shows a delete button on each row, for users who cannot swipe. */
  isEditing: boolean;
  getDeleteLabel: (record: Item) => string;
  /** While editing, `deleteButton` replaces the row's own button. */
  renderRow: (record: Item, deleteButton?: ReactNode) => ReactNode;
  onDelete: (record: Item) => void;
};

type HistoryItem<Item> = { record: Item; isFirstOfDay: boolean; isLastOfDay: boolean };

function listHistoryItems<Item extends DatedRecord>(records: Item[]): HistoryItem<Item>[] {
  const recordsByDay = groupByKey(records, ({ createdAt }) => startOfDay(createdAt).getTime());
  return [...recordsByDay.values()].flatMap((dayRecords) =>
    dayRecords.map((record, index) => ({
      record,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayRecords.length - 1,
    })),
  );
}

/** A virtualized list of deletable records, grouped by day. */
export function RecordHistory<Item extends DatedRecord>({
  records,
  isEditing,
  getDeleteLabel,
  renderRow,
  onDelete,
}: Props<Item>): ReactNode {
  const localization = useLocalization();
  const items = useMemo(() => listHistoryItems(records), [records]);

  function renderDeletableRow(record: Item): ReactNode {
    const label = getDeleteLabel(record);
    const handleDelete = (): void => onDelete(record);
    if (isEditing) {
      return renderRow(
        record,
        <IconButton icon="trash-outline" color="error" label={label} onPress={handleDelete} />,
      );
    }
    return (
      // The key keeps a recycled cell from inheriting the swipe position of another record.
      <SwipeToDelete key={record.id} deleteLabel={label} onDelete={handleDelete}>
        {renderRow(record)}
      </SwipeToDelete>
    );
  }

  function renderItem({ item }: { item: HistoryItem<Item> }): ReactElement {
    return (
      <View style={item.isLastOfDay && styles.lastOfDay}>
        {item.isFirstOfDay && <Section title={describeDay(item.record.createdAt, localization)} />}
        <RowGroupItem isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
          {renderDeletableRow(item.record)}
        </RowGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={renderItem}
      // By default, a new record would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  lastOfDay: { paddingBottom: spacing.md },
});
