import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import type { PreviewTable } from '../../domain/exports/previewTable';
import { useLocalization } from '../../hooks/useLocalization';
import { describeComparison } from '../../i18n/describeExport';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { PreviewGrid } from './PreviewGrid';

type Props = { table: PreviewTable; comparison: ExportRecord['comparison'] };

/** The table of an export, which can be narrowed to its new rows. */
export function ExportRows({ table, comparison }: Props): ReactNode {
  const localization = useLocalization();
  const [showsNewOnly, setShowsNewOnly] = useState(false);
  const newRows = useMemo(() => table.rows.filter(({ isNew }) => isNew), [table]);

  return (
    <>
      {comparison && (
        <View style={styles.comparison}>
          <Icon name="sparkles-outline" size={16} color="warning" />
          <AppText variant="secondaryStrong" style={styles.text}>
            {describeComparison(comparison, localization)}
          </AppText>
          {newRows.length > 0 && (
            <TextButton
              label={localization.t(`exports.comparison.${showsNewOnly ? 'showAll' : 'showNew'}`)}
              onPress={() => setShowsNewOnly(!showsNewOnly)}
            />
          )}
        </View>
      )}
      <PreviewGrid
        // The key resets the scroll position.
        key={String(showsNewOnly)}
        columns={table.columns}
        rows={showsNewOnly ? newRows : table.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comparison: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.goldTint,
  },
  text: { flex: 1 },
});
