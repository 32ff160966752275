import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates } from '../../domain/coordinates';
import type { LatLon, PlanarPoint } from '../../domain/geo';
import { useCopyCoordinates } from '../../hooks/useCopyCoordinates';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { describeCrop, describeDroneLookup } from '../../i18n/describeOverlays';
import { getCropQuery, getDroneQuery } from '../../services/overlays/overlayQueries';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { DroneDisclaimer } from './DroneDisclaimer';
import { LookupRow } from './LookupRow';
import { Popover } from './Popover';

type Props = { point: LatLon; screenPoint: PlanarPoint; onClose: () => void };

/** The coordinates of a long press, and what each enabled overlay holds there. */
export function PointPopover({ point, screenPoint, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const overlays = useSetting('overlays');
  const copyCoordinates = useCopyCoordinates();

  useEffect(() => {
    services.platform.playHaptic('selection');
  }, [services, point]);

  return (
    <Popover anchor={screenPoint} onClose={onClose}>
      <View style={styles.header}>
        <View style={styles.coordinates}>
          <AppText role="heading" variant="label" color="textMuted">
            {t('overlays.coordinates')}
          </AppText>
          <AppText variant="rowTitle">{formatCoordinates(point)}</AppText>
        </View>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copyCoordinates(point)}
        />
      </View>
      {(overlays.rpg || overlays.drone) && <Divider />}
      {overlays.rpg && (
        <LookupRow topic="crop" query={getCropQuery(services, point)} describeData={describeCrop} />
      )}
      {overlays.drone && (
        <>
          <LookupRow
            topic="drone"
            query={getDroneQuery(services, point)}
            describeData={describeDroneLookup}
          />
          <DroneDisclaimer />
        </>
      )}
    </Popover>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  coordinates: { flex: 1, gap: 2 },
});
