import { z } from 'zod';
import type { RecordList } from '../domain/collections';
import type { Bounds } from '../domain/geo';
import type { Sector, SectorType, Zone, ZoneType } from '../domain/zone';
import type { ApiClients } from './apiClients';
import { matchBounds } from './cql';
import { parseMultiPolygon } from './parseGeometry';
import { optionalTextSchema } from './parseReply';
import { planTextSchema } from './planText';
import { resolveRegulationLink } from './regulationLink';
import type { ListOptions, WfsFeature, WfsLayer } from './wfsClient';

/** Queries are spatial: an intercommunal plan is not filed under its municipalities' codes. */
export type ZoneSource = {
  listZones(bounds: Bounds, options?: ListOptions): Promise<RecordList<Zone>>;
  listSectors(bounds: Bounds, options?: ListOptions): Promise<RecordList<Sector>>;
};

const COMMON_PROPERTY_NAMES = ['libelle', 'libelong', 'nomfic', 'urlfic', 'gpu_doc_id', 'the_geom'];

const propertiesSchema = z.object({
  libelle: planTextSchema,
  libelong: planTextSchema,
  nomfic: optionalTextSchema,
  urlfic: optionalTextSchema,
  gpu_doc_id: optionalTextSchema,
  typezone: optionalTextSchema,
  typesect: optionalTextSchema,
});

/** `AU` precedes `A`, which is its prefix. */
const ZONE_TYPE_PREFIXES: ZoneType[] = ['U', 'AU', 'A', 'N'];

const SECTOR_TYPES_BY_CODE: Record<string, SectorType> = {
  '01': 'open',
  '02': 'activities',
  '03': 'closed',
  '99': 'nationalRules',
  ZC: 'open',
  ZCA: 'activities',
  ZNC: 'closed',
  RNU: 'nationalRules',
};

type ParsedPlanArea = { area: Omit<Zone, 'kind' | 'type'>; typeCode: string };

function parsePlanArea(feature: WfsFeature, baseUrl: string): ParsedPlanArea | null {
  const properties = propertiesSchema.safeParse(feature.properties).data;
  const geometry = parseMultiPolygon(feature.geometry);
  if (!properties || !geometry) return null;
  const typeCode = properties.typezone ?? properties.typesect ?? '';
  const code = properties.libelle ?? typeCode;
  if (code === '') return null;
  const area = {
    code,
    label: properties.libelong,
    planId: properties.gpu_doc_id,
    regulationLink: resolveRegulationLink(baseUrl, properties),
    geometry,
  };
  return { area, typeCode: typeCode.toUpperCase() };
}

export function createZoneSource({ wfs, baseUrls }: ApiClients): ZoneSource {
  const zoneLayer: WfsLayer<Zone> = {
    source: 'urbanPlan',
    typeName: 'wfs_du:zone_urba',
    propertyNames: ['typezone', ...COMMON_PROPERTY_NAMES],
    sortBy: 'gid',
    parseFeature(feature) {
      const parsed = parsePlanArea(feature, baseUrls.urbanPlan);
      if (!parsed) return null;
      const type = ZONE_TYPE_PREFIXES.find((prefix) => parsed.typeCode.startsWith(prefix));
      return { ...parsed.area, kind: 'zone', type: type ?? null };
    },
  };

  const sectorLayer: WfsLayer<Sector> = {
    source: 'urbanPlan',
    typeName: 'wfs_du:secteur_cc',
    propertyNames: ['typesect', ...COMMON_PROPERTY_NAMES],
    sortBy: 'gid',
    parseFeature(feature) {
      const parsed = parsePlanArea(feature, baseUrls.urbanPlan);
      if (!parsed) return null;
      const type = SECTOR_TYPES_BY_CODE[parsed.typeCode];
      return { ...parsed.area, kind: 'sector', type: type ?? null };
    },
  };

  return {
    listZones: (bounds, options) =>
      wfs.listFeatures(zoneLayer, matchBounds('the_geom', bounds), options),
    listSectors: (bounds, options) =>
      wfs.listFeatures(sectorLayer, matchBounds('the_geom', bounds), options),
  };
}
