import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProspectingCriteria } from '../../domain/prospecting/criteria';
import { countActiveFilters } from '../../domain/prospecting/filters';
import { DATASETS } from '../../domain/prospecting/query';
import { useCriteriaActions } from '../../hooks/useCriteriaActions';
import { useLocalization } from '../../hooks/useLocalization';
import { describeExtent } from '../../i18n/describeProspectingQuery';
import { colors, radius, spacing } from '../../theme';
import { MunicipalityButton } from '../common/MunicipalityButton';
import { AppText } from '../ui/AppText';
import { HeaderFieldButton } from '../ui/HeaderFieldButton';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = { criteria: ProspectingCriteria; onEditExtent: () => void; onEditFilters: () => void };

/** The dataset tabs, the extent and the filter button, on the header's gradient. */
export function CriteriaBar({ criteria, onEditExtent, onEditFilters }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { setDataset } = useCriteriaActions();
  const { dataset, extent } = criteria;
  const activeCount = countActiveFilters(criteria[dataset].filters);
  const tabs = DATASETS.map((value) => ({
    value,
    label: t(`prospectingData.shortDatasets.${value}`),
  }));
  return (
    <>
      <SegmentedControl variant="onDark" segments={tabs} value={dataset} onChange={setDataset} />
      <View style={styles.row}>
        <MunicipalityButton
          label={extent ? describeExtent(extent, localization) : t('prospecting.extent.choose')}
          onPress={onEditExtent}
        />
        <HeaderFieldButton
          accessibilityLabel={
            activeCount > 0
              ? t('prospecting.filters.activeButton', { activeCount })
              : t('prospecting.filters.title')
          }
          onPress={onEditFilters}
        >
          <Icon name="options-outline" />
          {activeCount > 0 && (
            <View style={styles.badge}>
              <AppText variant="caption" color="onDark">
                {activeCount}
              </AppText>
            </View>
          )}
        </HeaderFieldButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  badge: {
    minWidth: 20,
    alignItems: 'center',
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
