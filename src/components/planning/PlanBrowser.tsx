import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  PlanningDocument,
  PlanningFile,
  PlanningFileCategory,
} from '../../domain/planningDocument';
import { createPlanningFileSearch } from '../../domain/planningFileSearch';
import { useLocalization } from '../../hooks/useLocalization';
import { spacing } from '../../theme';
import { SearchField } from '../common/SearchField';
import { EmptyState } from '../ui/EmptyState';
import { CategoryChips } from './CategoryChips';
import { PlanningFileList } from './PlanningFileList';
import { PlanSummary } from './PlanSummary';

/** A shorter list shows every category within a scroll or two. */
const MIN_FILE_COUNT_FOR_CHIPS = 15;

type Props = { plan: PlanningDocument; onOpenFile: (file: PlanningFile) => void };

/** One plan and its files. A text filter searches every category, and hides the summary. */
export function PlanBrowser({ plan, onOpenFile }: Props): ReactNode {
  const { t } = useLocalization();
  const [typedText, setTypedText] = useState('');
  const [category, setCategory] = useState<PlanningFileCategory | null>(null);
  const searchText = useDeferredValue(typedText.trim());
  const isSearching = searchText !== '';
  const searchFiles = useMemo(
    () => createPlanningFileSearch(plan.files, (name) => t(`planningDocuments.categories.${name}`)),
    [plan, t],
  );
  const groups = useMemo(() => searchFiles(searchText), [searchFiles, searchText]);
  const visibleGroups = useMemo(
    () => groups.filter((group) => isSearching || category === null || group.category === category),
    [groups, isSearching, category],
  );

  const header = (
    <View style={styles.header}>
      <PlanSummary plan={plan} />
      {plan.files.length >= MIN_FILE_COUNT_FOR_CHIPS && (
        <CategoryChips groups={groups} selectedCategory={category} onSelect={setCategory} />
      )}
    </View>
  );
  const noMatchState = (
    <EmptyState
      icon="search-outline"
      title={t('planningDocuments.noMatch.title')}
      message={t('planningDocuments.noMatch.message')}
      action={{ label: t('planningDocuments.noMatch.clear'), onPress: () => setTypedText('') }}
    />
  );

  return (
    <>
      <View style={styles.filter}>
        {plan.files.length > 0 && (
          <SearchField
            label={t('planningDocuments.filter')}
            value={typedText}
            onChangeText={setTypedText}
          />
        )}
      </View>
      <PlanningFileList
        groups={visibleGroups}
        header={isSearching ? null : header}
        emptyState={isSearching ? noMatchState : null}
        onOpenFile={onOpenFile}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  header: { gap: spacing.sm },
});
