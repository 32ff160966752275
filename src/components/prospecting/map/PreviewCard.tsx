import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeRowFields } from '../../../i18n/describeProspectingDetails';
import { describeRowAddress } from '../../../i18n/describeProspectingRows';
import { colors, radius, shadows, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { IconButton } from '../../ui/IconButton';
import { NoteLine } from '../NoteLine';
import { RowThumbnail } from '../RowThumbnail';
import { useOpenRowParcel } from './useOpenRowParcel';

type Props = {
  row: ProspectingRow;
  /** The rows that previous and next go through. */
  sequence: ProspectingRow[];
  /** True when `sequence` is the rows of one marker rather than the list. */
  isGroup: boolean;
  maxHeight: number;
  onStep: (row: ProspectingRow) => void;
  onClose: () => void;
};

export function PreviewCard({
  row,
  sequence,
  isGroup,
  maxHeight,
  onStep,
  onClose,
}: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const openRowParcel = useOpenRowParcel();
  const fieldsRef = useRef<ScrollView>(null);
  const { address, position } = row;
  const isApproximate = position?.isApproximate ?? false;
  const index = sequence.indexOf(row);
  const previousRow = sequence[index - 1];
  const nextRow = sequence[index + 1];
  return (
    <View style={[styles.card, { maxHeight }]}>
      <View style={styles.header}>
        <RowThumbnail row={row} />
        <View aria-live="polite" style={styles.fill}>
          <AppText variant="label" color="accent">
            {t(`prospecting.preview.${isGroup ? 'rankAtPoint' : 'rank'}`, {
              rank: index + 1,
              total: sequence.length,
            })}
          </AppText>
          <AppText role="heading" variant="rowTitle" numberOfLines={3}>
            {describeRowAddress(address, localization)}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {`${address.postcode} ${address.municipality}`.trim()}
          </AppText>
        </View>
        <IconButton variant="muted" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        key={row.id}
        ref={fieldsRef}
        persistentScrollbar
        onContentSizeChange={() => fieldsRef.current?.flashScrollIndicators()}
        style={styles.fields}
        contentContainerStyle={styles.fieldsContent}
      >
        {(!position || isApproximate) && (
          <View style={styles.warning}>
            <NoteLine
              icon="warning-outline"
              color="warning"
              text={t(`prospecting.preview.${position ? 'approximate' : 'unlocated'}`)}
            />
          </View>
        )}
        {describeRowFields(row, localization).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <IconButton
          icon="chevron-back"
          label={t('prospecting.preview.previous')}
          disabled={!previousRow}
          onPress={() => previousRow && onStep(previousRow)}
        />
        <Button
          variant={isApproximate ? 'secondary' : 'primary'}
          label={t(`prospecting.preview.${isApproximate ? 'showSurroundings' : 'openParcel'}`)}
          disabled={!position}
          onPress={() => openRowParcel(row)}
          style={styles.mainAction}
        />
        <IconButton
          icon="chevron-forward"
          label={t('prospecting.preview.next')}
          disabled={!nextRow}
          onPress={() => nextRow && onStep(nextRow)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 6,
  },
  fields: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  fieldsContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  warning: { paddingVertical: 6 },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  // One height for both variants keeps previous and next still from row to row.
  mainAction: { flex: 1, minHeight: 48 },
});
