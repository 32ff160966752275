import { getPointBounds } from '../../domain/bounds';
import { isNearFrance } from '../../domain/coverage';
import type { Crop } from '../../domain/crop';
import { mergeDroneZones, type DroneLookup } from '../../domain/droneZone';
import type { LatLon } from '../../domain/geo';
import { isPointInGeometry } from '../../domain/geometry';
import type { Sector, Zone } from '../../domain/zone';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

const ZONE_SEARCH_RADIUS_M = 0.5;

export function getCropQuery({ sources }: ServiceContext, point: LatLon): Query<Crop | null> {
  return {
    queryKey: ['crop', point],
    queryFn: ({ signal }) => sources.crops.findCropAt(point, signal),
  };
}

export function getDroneQuery({ sources }: ServiceContext, point: LatLon): Query<DroneLookup> {
  return {
    queryKey: ['drone', point],
    async queryFn({ signal }) {
      const restriction = mergeDroneZones(await sources.droneZones.listDroneZonesAt(point, signal));
      if (restriction) return { status: 'restricted', ...restriction };
      return { status: isNearFrance(point) ? 'noZone' : 'notCovered' };
    },
  };
}

/** Returns the zone, or else the carte communale sector, that contains `point`. */
export function getZoneAtPointQuery(
  { sources }: ServiceContext,
  point: LatLon,
): Query<Zone | Sector | null> {
  const bounds = getPointBounds(point, ZONE_SEARCH_RADIUS_M);
  const containsPoint = (area: Zone | Sector): boolean => isPointInGeometry(point, area.geometry);
  return {
    queryKey: ['zoneAtPoint', point],
    async queryFn({ signal }) {
      const zones = await sources.zones.listZones(bounds, { signal });
      const zone = zones.records.find(containsPoint);
      if (zone) return zone;
      const sectors = await sources.zones.listSectors(bounds, { signal });
      return sectors.records.find(containsPoint) ?? null;
    },
  };
}
