import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getParcelArea, type Parcel } from '../../domain/parcel';
import { formatParcelLabel } from '../../domain/parcelReference';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useParcelAddressLine } from '../../hooks/useParcelAddressLine';
import { useSelectedParcel } from '../../hooks/useSelectedParcel';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Gradient } from '../ui/Gradient';

function SelectedParcelCard({ parcel }: { parcel: Parcel }): ReactNode {
  const { t, formatLandArea } = useLocalization();
  const addressLine = useParcelAddressLine(parcel);
  const { areaM2, origin } = getParcelArea(parcel);
  const areaText = origin === 'registered' ? formatLandArea(areaM2) : null;
  return (
    <View accessible style={styles.parcelCard}>
      <AppText variant="label" color="gold">
        {t('menu.selectedParcel')}
      </AppText>
      <AppText variant="rowTitle" color="onDark">
        {joinDetails([formatParcelLabel(parcel), areaText])}
      </AppText>
      <AppText variant="secondary" color="onDark" numberOfLines={2}>
        {addressLine}
      </AppText>
    </View>
  );
}

export function MenuHeader(): ReactNode {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const parcel = useSelectedParcel();
  return (
    <Gradient name="header" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.brandRow}>
        <BrandMark size={44} />
        <View style={styles.brandTexts}>
          <AppText role="heading" variant="title" color="onDark">
            {t('common.appName')}
          </AppText>
          <AppText variant="secondary" color="onDarkMuted">
            {t('common.tagline')}
          </AppText>
        </View>
      </View>
      {parcel && <SelectedParcelCard parcel={parcel} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  brandTexts: { flex: 1 },
  parcelCard: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkSurface,
  },
});
