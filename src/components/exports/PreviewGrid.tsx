import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PreviewColumn, PreviewRow, PreviewTable } from '../../domain/exports/previewTable';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

/** The advance of a tabular digit at 13 points, which exceeds that of an average letter. */
const CHARACTER_WIDTH = 8.5;
/** Longer texts wrap. */
const MAX_LINE_LENGTH = 26;
const MAX_LINE_COUNT = 2;
const CELL_PADDING = spacing.sm;

function computeColumnWidth({ title, maxTextLength }: PreviewColumn, fontScale: number): number {
  const titleWordLengths = title.split(' ').map((word) => word.length);
  const lineLength = Math.max(
    ...titleWordLengths,
    // A title takes two lines, which are seldom of equal length.
    title.length * 0.6,
    Math.min(maxTextLength, MAX_LINE_LENGTH),
  );
  return Math.ceil(lineLength * CHARACTER_WIDTH * fontScale) + 2 * CELL_PADDING;
}

/** Scrolls both ways under a fixed header, and mounts only the visible rows. */
export function PreviewGrid({ columns, rows }: PreviewTable): ReactNode {
  const { t } = useLocalization();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const cellStyles = columns.map((column) => ({
    width: computeColumnWidth(column, fontScale),
    paddingHorizontal: CELL_PADDING,
    ...(column.isNumeric && styles.numericCell),
  }));
  let tableWidth = 2 * CELL_PADDING;
  for (const { width } of cellStyles) tableWidth += width;

  function renderRow({ item: { isNew, texts } }: { item: PreviewRow }): ReactElement {
    const labelledTexts = columns.flatMap(({ title }, index) =>
      texts[index] ? `${title}, ${texts[index]}` : [],
    );
    return (
      <View
        accessible
        aria-label={labelledTexts.join('. ')}
        style={[styles.row, isNew && styles.newRow]}
      >
        {texts.map((text, index) => (
          <AppText
            key={index}
            variant={index === 0 ? 'secondaryStrong' : 'secondary'}
            numberOfLines={MAX_LINE_COUNT}
            style={cellStyles[index]}
          >
            {isNew && index === 0 && (
              <AppText variant="label" color="warning">
                {`${t('exports.comparison.newRow')}  `}
              </AppText>
            )}
            {text}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <ScrollView horizontal bounces={false} style={styles.grid}>
      <View style={{ width: tableWidth }}>
        <View style={[styles.row, styles.header]}>
          {columns.map(({ title }, index) => (
            <AppText key={title} variant="caption" color="textSecondary" style={cellStyles[index]}>
              {title}
            </AppText>
          ))}
        </View>
        <FlashList data={rows} keyExtractor={({ id }) => id} renderItem={renderRow} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colors.surface },
  row: {
    minHeight: 45,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { borderTopWidth: 1, backgroundColor: colors.surfacePressed },
  newRow: { backgroundColor: colors.goldTint },
  numericCell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
