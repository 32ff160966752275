import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_CADASTRE_ZOOM } from '../../config/tileLayers';
import { getPointBounds } from '../../domain/bounds';
import type { LatLon } from '../../domain/geo';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getZoneAtPointQuery } from '../../services/overlays/overlayQueries';
import { getMapZoom } from '../../storage/mapStore';
import { radius, sizes, spacing } from '../../theme';
import { QueryBlock } from '../common/QueryBlock';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { ZoneDetails } from './ZoneDetails';

type Props = { point: LatLon; onClose: () => void };

export function ZoneSheet({ point, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const { camera, selection, stores } = services;
  const query = useQuery(getZoneAtPointQuery(services, point));
  const { data: zone } = query;

  useEffect(() => camera.keepAboveSheet(getPointBounds(point)), [camera, point]);

  function handleOpenParcel(): void {
    // Unlike a tap, a search zooms in on the parcel.
    const origin = getMapZoom(stores.map.getState()) < MIN_CADASTRE_ZOOM ? 'search' : 'tap';
    void selection.selectParcelAt({ point, origin, snapRadiusM: 0 });
    onClose();
  }

  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width="100%" height={68} borderRadius={radius.control} />
      <Skeleton width="100%" height={sizes.button} borderRadius={radius.control} />
    </View>
  );

  return (
    <Sheet
      title={zone ? t(`zoning.${zone.kind}`, { code: zone.code }) : t('overlays.names.plu')}
      subtitle={t('overlays.zone.source')}
      isModal={false}
      onClose={onClose}
    >
      <QueryBlock query={query} skeleton={skeleton}>
        {(loadedZone) => <ZoneDetails zone={loadedZone} />}
      </QueryBlock>
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t('overlays.zone.openParcel')}
        onPress={handleOpenParcel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
