import { z } from 'zod';
import { CROP_REGISTER_YEAR, type Crop } from '../domain/crop';
import type { LatLon } from '../domain/geo';
import { UNITS } from '../domain/units';
import type { ApiClients } from './apiClients';
import { matchPoint } from './cql';
import { optionalTextSchema } from './parseReply';
import type { WfsLayer } from './wfsClient';

export type CropSource = {
  /** Null means that no crop was declared at `point`, not that the land is not farmed. */
  findCropAt(point: LatLon, signal?: AbortSignal): Promise<Crop | null>;
};

const propertiesSchema = z.object({
  code_cultu: optionalTextSchema,
  code_group: optionalTextSchema,
  surf_parc: z.number().positive().nullable().catch(null),
});

const CROP_LAYER: WfsLayer<Crop> = {
  source: 'crops',
  typeName: `LANDUSE.AGRICULTURE${CROP_REGISTER_YEAR}:parcelles_graphiques`,
  propertyNames: Object.keys(propertiesSchema.shape),
  parseFeature(feature) {
    const properties = propertiesSchema.safeParse(feature.properties).data;
    if (!properties) return null;
    const { code_cultu: code, code_group: groupCode, surf_parc: areaHa } = properties;
    const areaM2 = areaHa === null ? null : Math.round(areaHa * UNITS.ha.siValue);
    return { code, groupCode, areaM2 };
  },
};

export function createCropSource({ wfs }: ApiClients): CropSource {
  return {
    async findCropAt(point, signal) {
      const { records } = await wfs.listFeatures(CROP_LAYER, matchPoint('geom', point), { signal });
      return records[0] ?? null;
    },
  };
}
