import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import type { Dataset } from '../../domain/prospecting/query';
import { useLocalization } from '../../hooks/useLocalization';
import { describeExportFilters, getExportName } from '../../i18n/describeExport';
import { describeRowCount } from '../../i18n/describeProspectingRows';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import type { IconTileProps } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

const DATASET_ICONS: Record<Dataset, IconTileProps> = {
  parcels: { icon: 'map-outline', color: 'accent' },
  diagnostics: { icon: 'flash-outline', color: 'warning' },
  permits: { icon: 'construct-outline', color: 'information' },
};
const MISSING_FILE_ICON: IconTileProps = { icon: 'alert-circle-outline', color: 'error' };

type Props = {
  record: ExportRecord;
  isFileMissing: boolean;
  button: ReactNode;
  onPress: () => void;
};

export function ExportHistoryRow({ record, isFileMissing, button, onPress }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { query, rowCount, comparison, pdfFilePath, createdAt } = record;
  const { icon, color } = isFileMissing ? MISSING_FILE_ICON : DATASET_ICONS[query.dataset];
  const newRowCount = comparison?.newRowCount ?? 0;

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={getExportName(query, localization)}
      subtitle={describeExportFilters(record, localization)}
      actions={button}
      onPress={onPress}
    >
      <View style={styles.tags}>
        <Tag label={describeRowCount(query.dataset, rowCount, localization)} />
        {newRowCount > 0 && (
          <Tag color="warning" label={t('exports.comparison.newCount', { count: newRowCount })} />
        )}
        {pdfFilePath !== null && <Tag label={t('exports.history.pdfTag')} />}
        <AppText variant="secondary" color="textMuted">
          {formatDate(createdAt, 'time')}
        </AppText>
      </View>
      {isFileMissing && (
        <AppText aria-live="polite" variant="secondary" color="error">
          {t('failures.missingFile.summary')}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
  },
});
