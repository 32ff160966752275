import { toLatLon, type MultiPolygon } from '../../domain/geo';
import type { MapPolygon, MapViewProps } from '../../platform/mapView';

export type MapFeatures = Pick<MapViewProps, 'polygons' | 'lines' | 'markers'>;

type PolygonStyle = Pick<MapPolygon, 'fillColor' | 'strokeColor' | 'strokeWidth'>;

/** Returns one map polygon per part of `geometry`. */
export function toMapPolygons(
  id: string,
  geometry: MultiPolygon,
  style: PolygonStyle,
): MapPolygon[] {
  return geometry.coordinates.map(([outerRing = [], ...holes], partIndex) => ({
    ...style,
    id: `${id}:${partIndex}`,
    outline: outerRing.map(toLatLon),
    holes: holes.map((hole) => hole.map(toLatLon)),
  }));
}

/** Later groups are drawn above earlier ones. */
export function mergeMapFeatures(groups: Partial<MapFeatures>[]): MapFeatures {
  return {
    polygons: groups.flatMap((group) => group.polygons ?? []),
    lines: groups.flatMap((group) => group.lines ?? []),
    markers: groups.flatMap((group) => group.markers ?? []),
  };
}
