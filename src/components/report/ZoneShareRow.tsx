import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ZoneShare } from '../../domain/parcelZoning';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenRegulation } from '../../hooks/useOpenRegulation';
import { describeShare, describeZone } from '../../i18n/describeUrbanPlan';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

type Props = { zoneShare: ZoneShare };

export function ZoneShareRow({ zoneShare: { zone, share } }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const openRegulation = useOpenRegulation();
  const { title, detail } = describeZone(zone, localization);
  const link = zone.regulationLink;
  return (
    <ListRow
      isFlush
      icon="map-outline"
      iconColor="zoning"
      title={title}
      subtitle={detail}
      trailing={
        <AppText variant="rowTitle" color="zoning" style={styles.share}>
          {describeShare(share, localization)}
        </AppText>
      }
      onPress={link ? () => openRegulation(link, title) : undefined}
    >
      {link && (
        <AppText variant="secondaryStrong" color="accent" style={styles.link}>
          {t(zone.kind === 'zone' ? 'zoning.openRegulation' : 'zoning.openDocument')}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  share: { fontVariant: ['tabular-nums'] },
  link: { marginTop: 2 },
});
