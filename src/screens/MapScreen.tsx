import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { DrawingControls } from '../components/drawing/DrawingControls';
import { HomeMap } from '../components/map/HomeMap';
import { LayersSheet } from '../components/map/LayersSheet';
import { MapControls } from '../components/map/MapControls';
import { MapStatusBar } from '../components/map/MapStatusBar';
import { useMapBackgroundTasks } from '../components/map/useMapBackgroundTasks';
import { useMapTap } from '../components/map/useMapTap';
import { MenuDrawer } from '../components/menu/MenuDrawer';
import { PointPopover } from '../components/overlays/PointPopover';
import { ZoneSheet } from '../components/overlays/ZoneSheet';
import { ParcelSheet } from '../components/parcel/ParcelSheet';
import { Layer } from '../components/ui/Layer';
import type { LatLon, PlanarPoint } from '../domain/geo';
import { useSelectedParcel } from '../hooks/useSelectedParcel';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { colors } from '../theme';

/** What is open above the map. */
type Panel =
  | { kind: 'none' | 'menu' | 'layers' }
  | { kind: 'zone'; point: LatLon }
  | { kind: 'popover'; point: LatLon; screenPoint: PlanarPoint };

const NO_PANEL: Panel = { kind: 'none' };

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactNode {
  const { stores } = useServices();
  const isFocused = useIsFocused();
  const parcel = useSelectedParcel();
  const isDrawing = useStore(stores.drawing, (drawing) => drawing !== null);
  const [panel, setPanel] = useState<Panel>(NO_PANEL);
  const handleTap = useMapTap((point) => setPanel({ kind: 'zone', point }));
  useMapBackgroundTasks();

  const isMenuOpen = panel.kind === 'menu';
  const isOtherSheetOpen = panel.kind === 'layers' || panel.kind === 'zone';
  const isParcelSheetOpen = parcel !== null && !isDrawing && !isOtherSheetOpen;

  function closePanel(): void {
    setPanel(NO_PANEL);
  }

  function handlePress(point: LatLon): void {
    closePanel();
    handleTap(point);
  }

  function handleOpenSearch(): void {
    closePanel();
    navigation.navigate('Search');
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width > 0 && height > 0) stores.map.setState({ viewportSize: { width, height } });
  }

  return (
    <Layer isCovered={!isFocused} style={styles.screen} onLayout={handleLayout}>
      <Layer isCovered={isMenuOpen || panel.kind === 'popover'}>
        <HomeMap
          zonePoint={panel.kind === 'zone' ? panel.point : null}
          onPress={handlePress}
          onLongPress={(point, screenPoint) => setPanel({ kind: 'popover', point, screenPoint })}
        />
        {isFocused && <MapStatusBar isMenuOpen={isMenuOpen} />}
        {isDrawing ? (
          <DrawingControls />
        ) : (
          <MapControls
            isAboveSheet={isParcelSheetOpen}
            onOpenMenu={() => setPanel({ kind: 'menu' })}
            onOpenSearch={handleOpenSearch}
            onOpenLayers={() => setPanel({ kind: 'layers' })}
          />
        )}
        {isParcelSheetOpen && <ParcelSheet parcel={parcel} />}
        {panel.kind === 'layers' && <LayersSheet onClose={closePanel} />}
        {panel.kind === 'zone' && <ZoneSheet point={panel.point} onClose={closePanel} />}
      </Layer>
      {panel.kind === 'popover' && (
        <PointPopover point={panel.point} screenPoint={panel.screenPoint} onClose={closePanel} />
      )}
      {isMenuOpen && <MenuDrawer onClose={closePanel} />}
    </Layer>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: colors.navy },
});
