import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlatform } from '../../hooks/usePlatform';
import type { MapViewProps } from '../../platform/mapView';
import { colors } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { useTileLayers } from './useTileLayers';

type Props = Omit<MapViewProps, 'tileLayers'> & {
  /** The integer zoom level, which determines the visible layers. */
  zoom: number;
};

/** The platform's map with the active base map, the overlays and the cadastre. */
export function TiledMap({ zoom, ...mapProps }: Props): ReactNode {
  const { t } = useLocalization();
  const { MapView } = usePlatform();
  const tileLayers = useTileLayers(zoom);
  if (MapView) return <MapView {...mapProps} tileLayers={tileLayers} />;
  return (
    <View style={styles.unavailable}>
      <EmptyState
        tone="warning"
        icon="map-outline"
        title={t('map.unavailable.title')}
        message={t('map.unavailable.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
