import * as Leaflet from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { MAX_MAP_ZOOM } from '../../../src/config/tileLayers';
import type { LatLon, PlanarPoint } from '../../../src/domain/geo';
import { getZoom } from '../../../src/domain/viewport';
import type { MapTileLayer, MapViewProps } from '../../../src/platform/mapView';
import type { ReadFile } from './browserDevice';
import { MarkerFeature, TileFeature, toLatLng, VectorFeatures } from './leafletFeatures';
import { subscribeToPresses } from './leafletGestures';

type Props = MapViewProps & { readFile: ReadFile };

const MAP_OPTIONS: Leaflet.MapOptions = {
  center: [0, 0],
  zoom: 2,
  minZoom: 2,
  maxZoom: MAX_MAP_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  // A double click would also count as two taps.
  doubleClickZoom: false,
  fadeAnimation: false,
  tapHold: false,
  trackResize: false,
};

const mountedMaps = new Set<Leaflet.Map>();

function getTopmostMap(): Leaflet.Map {
  const map = [...mountedMaps].at(-1);
  if (!map) throw new Error('No map is mounted');
  return map;
}

export function projectPoint(point: LatLon): PlanarPoint {
  const map = getTopmostMap();
  const { left, top } = map.getContainer().getBoundingClientRect();
  const { x, y } = map.latLngToContainerPoint(toLatLng(point));
  return { x: left + x, y: top + y };
}

export function moveMap(center: LatLon, zoom: number): void {
  getTopmostMap().setView(toLatLng(center), zoom, { animate: false });
}

/** Leaflet rounds a fractional zoom, whereas the app caches the tiles of its floor. */
function limitToCachedZoom(layer: MapTileLayer, zoom: number): MapTileLayer {
  if (layer.offlineDirectoryUri === null) return layer;
  return { ...layer, maxNativeZoom: Math.min(layer.maxNativeZoom, Math.floor(zoom)) };
}

function MapContent({ map, ...props }: Props & { map: Leaflet.Map }): ReactNode {
  const { targetBounds, tileLayers, polygons, lines, markers, readFile } = props;
  const [zoom, setZoom] = useState(map.getZoom());
  const handlePress = useEffectEvent((point: LatLon) => props.onPress?.(point));
  const handleLongPress = useEffectEvent((point: LatLon, screenPoint: PlanarPoint) =>
    props.onLongPress?.(point, screenPoint),
  );
  const handleMoveEnd = useEffectEvent(() => {
    const bounds = map.wrapLatLngBounds(map.getBounds());
    const visibleBounds = {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    };
    setZoom(getZoom(visibleBounds, map.getSize().x));
    props.onBoundsChange(visibleBounds);
  });

  useEffect(() => {
    const listener = (): void => handleMoveEnd();
    map.on('moveend', listener);
    return () => void map.off('moveend', listener);
  }, [map]);

  useEffect(
    () =>
      subscribeToPresses(map, {
        onPress: (point) => handlePress(point),
        onLongPress: (point, screenPoint) => handleLongPress(point, screenPoint),
      }),
    [map],
  );

  useEffect(() => {
    const { west, south, east, north } = targetBounds;
    map.fitBounds(Leaflet.latLngBounds([south, west], [north, east]), { animate: false });
  }, [map, targetBounds]);

  return (
    <>
      {tileLayers.map((layer, index) => (
        <TileFeature
          key={layer.id}
          map={map}
          index={index}
          layer={limitToCachedZoom(layer, zoom)}
          readFile={readFile}
        />
      ))}
      <VectorFeatures map={map} polygons={polygons} lines={lines} />
      {markers.map((marker, index) => (
        <MarkerFeature key={marker.id} map={map} index={index} marker={marker} />
      ))}
    </>
  );
}

export function LeafletMapView(props: Props): ReactNode {
  const [map, setMap] = useState<Leaflet.Map | null>(null);

  const mountMap = useCallback((container: HTMLDivElement) => {
    const newMap = Leaflet.map(container, MAP_OPTIONS);
    const observer = new ResizeObserver(() => newMap.invalidateSize());
    observer.observe(container);
    mountedMaps.add(newMap);
    setMap(newMap);
    return () => {
      observer.disconnect();
      mountedMaps.delete(newMap);
      newMap.remove();
    };
  }, []);

  return (
    <>
      <div ref={mountMap} className="map" />
      {map && <MapContent {...props} map={map} />}
    </>
  );
}
