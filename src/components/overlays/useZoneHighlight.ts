import { useMemo } from 'react';
import type { LatLon } from '../../domain/geo';
import type { Sector, Zone } from '../../domain/zone';
import { useOptionalQueryData } from '../../hooks/useOptionalQueryData';
import { useServices } from '../../hooks/useServices';
import type { MapPolygon } from '../../platform/mapView';
import { getZoneAtPointQuery } from '../../services/overlays/overlayQueries';
import { applyOpacity, colors } from '../../theme';
import { toMapPolygons } from '../map/mapFeatures';

/** A white casing keeps the outline legible over every zone colour. */
function buildZonePolygons({ code, geometry }: Zone | Sector): MapPolygon[] {
  return [
    ...toMapPolygons(`zoneCasing:${code}`, geometry, {
      fillColor: applyOpacity(colors.zoning, 0.2),
      strokeColor: colors.surface,
      strokeWidth: 6,
    }),
    ...toMapPolygons(`zone:${code}`, geometry, {
      fillColor: colors.transparent,
      strokeColor: colors.zoning,
      strokeWidth: 3,
    }),
  ];
}

export function useZoneHighlight(point: LatLon | null): MapPolygon[] {
  const services = useServices();
  const zone = useOptionalQueryData(point && getZoneAtPointQuery(services, point));
  return useMemo(() => (zone ? buildZonePolygons(zone) : []), [zone]);
}
