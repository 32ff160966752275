import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { LatLon } from '../../../src/domain/geo';
import type { MapMarker, MapTileLayer, MapViewProps } from '../../../src/platform/mapView';
import type { ReadFile } from './browserDevice';
import { createTileLayer } from './leafletTiles';

/** Exceeds the screen's height, which Leaflet adds to a marker's z-index. */
const MARKER_Z_INDEX_STEP = 10_000;

type FeatureProps = { map: Leaflet.Map; index: number };

export function toLatLng({ lat, lon }: LatLon): Leaflet.LatLngTuple {
  return [lat, lon];
}

export function TileFeature({
  map,
  index,
  layer,
  readFile,
}: FeatureProps & { layer: MapTileLayer; readFile: ReadFile }): ReactNode {
  const { urlTemplate, maxNativeZoom, offlineDirectoryUri, opacity } = layer;
  const gridLayer = useMemo(
    () => createTileLayer({ urlTemplate, maxNativeZoom, offlineDirectoryUri }, readFile),
    [urlTemplate, maxNativeZoom, offlineDirectoryUri, readFile],
  );

  useEffect(() => {
    gridLayer.setOpacity(opacity).setZIndex(index);
  }, [gridLayer, opacity, index]);

  useEffect(() => {
    gridLayer.addTo(map);
    return () => void gridLayer.remove();
  }, [gridLayer, map]);

  return null;
}

export function VectorFeatures({
  map,
  polygons,
  lines,
}: Pick<MapViewProps, 'polygons' | 'lines'> & { map: Leaflet.Map }): ReactNode {
  useEffect(() => {
    const group = Leaflet.layerGroup().addTo(map);
    for (const { outline, holes, fillColor, strokeColor, strokeWidth } of polygons) {
      const rings = [outline, ...holes].map((ring) => ring.map(toLatLng));
      const style = { fillColor, fillOpacity: 1, color: strokeColor, weight: strokeWidth };
      Leaflet.polygon(rings, { ...style, interactive: false }).addTo(group);
    }
    for (const { points, color, width } of lines) {
      Leaflet.polyline(points.map(toLatLng), { color, weight: width, interactive: false }).addTo(
        group,
      );
    }
    return () => void group.remove();
  }, [map, polygons, lines]);

  return null;
}

export function MarkerFeature({
  map,
  index,
  marker,
}: FeatureProps & { marker: MapMarker }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(() => marker.onPress?.());
  const { lat, lon } = marker.point;
  const interactive = marker.onPress !== undefined;

  useEffect(() => {
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
    const options = {
      icon,
      interactive,
      keyboard: false,
      zIndexOffset: index * MARKER_Z_INDEX_STEP,
    };
    const leafletMarker = Leaflet.marker([lat, lon], options).addTo(map);
    leafletMarker.on('click', () => handleClick());
    return () => void leafletMarker.remove();
  }, [map, element, lat, lon, interactive, index]);

  return createPortal(<div className="map-marker">{marker.content}</div>, element);
}
