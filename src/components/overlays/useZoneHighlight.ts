import type { LatLon } from '../../domain/geo';
import type { MapPolygon } from '../../platform/mapView';

export function useZoneHighlight(_point: LatLon | null): MapPolygon[] {
  return [];
}
