import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProspectingCriteria } from '../../../domain/prospecting/criteria';
import { createFilterDraft, parseFilterDraft } from '../../../domain/prospecting/filterDraft';
import { joinDetails } from '../../../domain/text';
import { useCriteriaActions } from '../../../hooks/useCriteriaActions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeExtent } from '../../../i18n/describeProspectingQuery';
import { describeRowCount } from '../../../i18n/describeProspectingRows';
import { spacing } from '../../../theme';
import { Sheet } from '../../layout/Sheet';
import { Button } from '../../ui/Button';
import { FilterSections } from './FilterSections';
import { useFilterCounts } from './useFilterCounts';

const SNAP_POINTS = ['100%'];

type Props = { criteria: ProspectingCriteria; onClose: () => void };

/** Edits a draft of the current dataset's filters, which only its button applies. */
export function FilterSheet({ criteria, onClose }: Props): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const { setFilters } = useCriteriaActions();
  const { dataset, extent } = criteria;
  const [draft, setDraft] = useState(() => createFilterDraft(criteria[dataset].filters, language));
  // Errors and counts are debounced, since a partly typed range is often reversed.
  const debouncedDraft = useDebouncedValue(draft);
  const { filters: debouncedFilters, errors } = parseFilterDraft(debouncedDraft);
  const { rowCount, classCounts } = useFilterCounts(criteria, debouncedFilters);
  const isDebounceElapsed = draft === debouncedDraft;

  function getApplyLabel(): string {
    if (!isDebounceElapsed || rowCount === null) return t('prospecting.filters.showResults');
    if (rowCount === 0) return t('prospecting.filters.noResults');
    return t('prospecting.filters.showCount', {
      rows: describeRowCount(dataset, rowCount, localization),
    });
  }

  function handleApply(): void {
    const { filters } = parseFilterDraft(draft);
    if (!filters) return;
    setFilters(filters);
    onClose();
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="plain"
        label={t('prospecting.filters.reset')}
        onPress={() => setDraft(createFilterDraft({}, language))}
      />
      <Button
        label={getApplyLabel()}
        disabled={isDebounceElapsed && !debouncedFilters}
        onPress={handleApply}
        style={styles.applyButton}
      />
    </View>
  );

  return (
    <Sheet
      title={t('prospecting.filters.title')}
      subtitle={joinDetails([
        t(`prospectingData.shortDatasets.${dataset}`),
        extent && describeExtent(extent, localization),
      ])}
      snapPoints={SNAP_POINTS}
      footer={footer}
      onClose={onClose}
    >
      <FilterSections
        dataset={dataset}
        draft={draft}
        errors={errors}
        classCounts={classCounts}
        onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  applyButton: { flex: 1 },
});
