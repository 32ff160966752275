import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeRowSummary } from '../../../i18n/describeProspectingDetails';
import { describeRowAddress } from '../../../i18n/describeProspectingRows';
import { spacing } from '../../../theme';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { RowThumbnail } from '../RowThumbnail';
import { listRowTags } from './rowTags';

/** On a narrower screen, the chevron would push the tags onto a second line. */
const MIN_WIDTH_FOR_CHEVRON = 360;

type Props = { row: ProspectingRow; onPress: (row: ProspectingRow) => void };

export const ResultRow = memo(function ResultRow({ row, onPress }: Props): ReactNode {
  const localization = useLocalization();
  const { width } = useWindowDimensions();
  return (
    <RowGroup style={styles.card}>
      <ListRow
        leading={<RowThumbnail row={row} />}
        title={describeRowAddress(row.address, localization)}
        subtitle={describeRowSummary(row, localization)}
        trailing={width < MIN_WIDTH_FOR_CHEVRON ? null : undefined}
        accessibilityHint={localization.t('prospecting.row.hint')}
        onPress={() => onPress(row)}
      >
        <View style={styles.tags}>
          {listRowTags(row, localization).map((tag, index) => (
            // Index keys let the list recycle the tags along with their row.
            <Tag key={index} {...tag} />
          ))}
        </View>
      </ListRow>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
});
