import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BASE_MAPS } from '../../domain/mapLayers';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Sheet } from '../layout/Sheet';
import { OverlaySettings } from '../overlays/OverlaySettings';
import { BaseMapCard } from './BaseMapCard';

/** Leaves enough of the map visible to preview each change. */
const SNAP_POINTS = ['66%'];

type Props = { onClose: () => void };

export function LayersSheet({ onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const { stores, tiles } = useServices();
  const activeBaseMap = useStore(stores.map, (state) => state.activeBaseMap);
  return (
    <Sheet
      title={t('map.layers')}
      subtitle={t('map.layersSubtitle')}
      snapPoints={SNAP_POINTS}
      isModal={false}
      onClose={onClose}
    >
      <View role="radiogroup" style={styles.baseMaps}>
        {BASE_MAPS.map((baseMap) => (
          <BaseMapCard
            key={baseMap}
            baseMap={baseMap}
            isSelected={baseMap === activeBaseMap}
            onPress={() => tiles.selectBaseMap(baseMap)}
          />
        ))}
      </View>
      <OverlaySettings />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  baseMaps: { flexDirection: 'row', gap: spacing.md },
});
