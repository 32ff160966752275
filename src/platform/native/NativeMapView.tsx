import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  type LongPressEvent,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_MAP_ZOOM } from '../../config/tileLayers';
import type { MapMarker, MapViewProps } from '../mapView';
import { fromLatLng, fromRegion, toLatLng, toRegion } from './mapConversions';
import { NativeMapLayers } from './NativeMapLayers';

const CAMERA_DURATION_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapView({
  targetBounds,
  markers,
  onPress,
  onLongPress,
  onBoundsChange,
  ...layerProps
}: MapViewProps): ReactNode {
  const isAndroid = Platform.OS === 'android';
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [initialBounds] = useState(targetBounds);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android drops camera commands before both events, and can then ignore `initialRegion`.
  const acceptsCommands = isMapReady && hasLayout;

  useEffect(() => {
    if (!acceptsCommands) return;
    const isAnimated = targetBounds !== initialBounds && !isMotionReduced;
    mapRef.current?.animateToRegion(toRegion(targetBounds), isAnimated ? CAMERA_DURATION_MS : 0);
  }, [acceptsCommands, targetBounds, initialBounds, isMotionReduced]);

  /** Presses on children bubble here with another action; iOS then also emits `press`. */
  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'press') onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  /** Android emits no `press` for a tap on a marker. */
  function handleMarkerPress(marker: MapMarker): void {
    if (marker.onPress) marker.onPress();
    else if (isAndroid) onPress?.(marker.point);
  }

  /** Android reports the position in physical pixels. */
  function handleLongPress({ nativeEvent: { coordinate, position } }: LongPressEvent): void {
    const scale = isAndroid ? PixelRatio.get() : 1;
    onLongPress?.(fromLatLng(coordinate), { x: position.x / scale, y: position.y / scale });
  }

  /** A map without a size reports an empty region. */
  function handleRegionChange(region: Region): void {
    if (region.longitudeDelta !== 0) onBoundsChange(fromRegion(region));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={isAndroid ? 'none' : 'standard'}
      initialRegion={toRegion(initialBounds)}
      // iOS counts zoom levels in 512-point tiles.
      maxZoomLevel={isAndroid ? MAX_MAP_ZOOM : MAX_MAP_ZOOM - 1}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      userInterfaceStyle="light"
      onMapReady={() => setIsMapReady(true)}
      onLayout={() => setHasLayout(true)}
      onPress={handlePress}
      onLongPress={handleLongPress}
      onRegionChangeComplete={handleRegionChange}
    >
      <NativeMapLayers {...layerProps} />
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker.point)}
          anchor={CENTER_ANCHOR}
          onPress={() => handleMarkerPress(marker)}
        >
          <View collapsable={false}>{marker.content}</View>
        </Marker>
      ))}
    </MapView>
  );
}
