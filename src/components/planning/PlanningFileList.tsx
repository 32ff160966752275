import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanningFile } from '../../domain/planningDocument';
import type { PlanningFileGroup } from '../../domain/planningFileSearch';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { spacing } from '../../theme';
import { RowGroupItem } from '../ui/Card';
import { Section } from '../ui/Section';
import { PlanningFileRow } from './PlanningFileRow';

type ListItem =
  | { type: 'header'; group: PlanningFileGroup }
  | { type: 'file'; file: PlanningFile; isFirst: boolean; isLast: boolean };

function toListItems(group: PlanningFileGroup): ListItem[] {
  const rows = group.files.map((file, index): ListItem => ({
    type: 'file',
    file,
    isFirst: index === 0,
    isLast: index === group.files.length - 1,
  }));
  return [{ type: 'header', group }, ...rows];
}

type Props = {
  /** The list scrolls to its top whenever it receives a different array. */
  groups: PlanningFileGroup[];
  header: ReactElement | null;
  emptyState: ReactElement | null;
  onOpenFile: (file: PlanningFile) => void;
};

/** A virtualized list: an intercommunal plan has hundreds of files. */
export function PlanningFileList({ groups, header, emptyState, onOpenFile }: Props): ReactNode {
  const { t, formatNumber } = useLocalization();
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [groups]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'file') {
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <PlanningFileRow file={item.file} onOpen={onOpenFile} />
        </RowGroupItem>
      );
    }
    const { category, files } = item.group;
    const categoryName = t(`planningDocuments.categories.${category}`);
    return (
      <View style={styles.sectionHeader}>
        <Section title={joinDetails([categoryName, formatNumber(files.length)])} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={groups.flatMap(toListItems)}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'file' ? item.file.link.url : item.group.category)}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  sectionHeader: { paddingTop: spacing.sm },
});
