import { z } from 'zod';
import type { DroneLimit, DroneZone } from '../domain/droneZone';
import { SourceError } from '../domain/errors';
import type { LatLon } from '../domain/geo';
import type { ApiClients } from './apiClients';
import { matchPoint } from './cql';
import { optionalTextSchema } from './parseReply';
import type { WfsLayer } from './wfsClient';

export type DroneZoneSource = {
  /** Returns every zone that contains `point`; never a partial list. */
  listDroneZonesAt(point: LatLon, signal?: AbortSignal): Promise<DroneZone[]>;
};

const CEILING_REGEX =
  /^(?:hauteur maximale de vol|tout vol interdit au.dessus) de (\d+)\s*m[\s*]*$/i;
const PROHIBITION_REGEX = /^vol interdit[\s*]*$/i;

const propertiesSchema = z.object({ limite: optionalTextSchema, remarque: optionalTextSchema });

function parseLimit(text: string | null): DroneLimit {
  const [, height] = CEILING_REGEX.exec(text ?? '') ?? [];
  if (height) return { kind: 'ceiling', heightM: Number(height) };
  if (PROHIBITION_REGEX.test(text ?? '')) return { kind: 'prohibited' };
  return { kind: 'unrecognized', text };
}

const DRONE_ZONE_LAYER: WfsLayer<DroneZone> = {
  source: 'droneZones',
  typeName: 'TRANSPORTS.DRONES.RESTRICTIONS:carte_restriction_drones_lf',
  propertyNames: Object.keys(propertiesSchema.shape),
  parseFeature(feature) {
    const properties = propertiesSchema.safeParse(feature.properties).data;
    if (!properties) return null;
    // A number in `remarque` is the elevation of the site, never a ceiling.
    return { limit: parseLimit(properties.limite), description: properties.remarque };
  },
};

export function createDroneZoneSource({ wfs }: ApiClients): DroneZoneSource {
  return {
    async listDroneZonesAt(point, signal) {
      const filter = matchPoint('geom', point);
      const zones = await wfs.listFeatures(DRONE_ZONE_LAYER, filter, { signal });
      // A malformed zone can be the strictest one.
      if (zones.skippedCount > 0) {
        const cause = new Error(`skippedCount must be 0, received ${zones.skippedCount}`);
        throw new SourceError('invalidResponse', 'droneZones', cause);
      }
      return zones.records;
    },
  };
}
