import { mergeRecordLists } from '../domain/collections';
import { SourceError } from '../domain/errors';
import type { MultiPolygon } from '../domain/geo';
import type { UrbanPlan, UrbanRuleFeature } from '../domain/urbanRule';
import type { ApiClients } from './apiClients';
import { matchAll, matchEqual, matchGeometry, matchOneOf } from './cql';
import {
  createEasementLayers,
  createPlanLayer,
  createPreemptionLayer,
  createPrescriptionLayers,
  MUNICIPALITY_LAYER,
  PREEMPTION_TYPE_CODES,
} from './urbanRuleLayers';
import type { WfsLayer } from './wfsClient';

/** Each list holds the features that intersect or touch `geometry`. */
export type UrbanRuleSource = {
  /** False also for a municipality that the service does not list. */
  isUnderNationalRules(inseeCode: string, signal?: AbortSignal): Promise<boolean>;
  listPlans(geometry: MultiPolygon): Promise<UrbanPlan[]>;
  listPrescriptions(geometry: MultiPolygon): Promise<UrbanRuleFeature[]>;
  listEasements(geometry: MultiPolygon): Promise<UrbanRuleFeature[]>;
  listPreemptionAreas(geometry: MultiPolygon): Promise<UrbanRuleFeature[]>;
};

export function createUrbanRuleSource({ wfs, baseUrls }: ApiClients): UrbanRuleSource {
  const planLayer = createPlanLayer(baseUrls.urbanPlan);
  const prescriptionLayers = createPrescriptionLayers(baseUrls.urbanPlan);
  const easementLayers = createEasementLayers(baseUrls.urbanPlan);
  const preemptionLayer = createPreemptionLayer(baseUrls.urbanPlan);

  /** Rejects when a feature is malformed: a list that lacks one rule would read as complete. */
  async function listIntersectingFeatures<Item>(
    layers: WfsLayer<Item>[],
    geometry: MultiPolygon,
    attributeFilters: string[] = [],
  ): Promise<Item[]> {
    const filter = matchAll([matchGeometry('the_geom', geometry), ...attributeFilters]);
    const lists = await Promise.all(layers.map((layer) => wfs.listFeatures(layer, filter)));
    const { records, skippedCount } = mergeRecordLists(lists);
    if (skippedCount > 0) {
      const cause = new Error(`skippedCount must be 0, received ${skippedCount}`);
      throw new SourceError('invalidResponse', 'urbanPlan', cause);
    }
    return records;
  }

  return {
    async isUnderNationalRules(inseeCode, signal) {
      const filter = matchEqual('insee', inseeCode);
      const { records } = await wfs.listFeatures(MUNICIPALITY_LAYER, filter, { signal });
      return records.some((municipality) => municipality.is_rnu);
    },

    listPlans: (geometry) => listIntersectingFeatures([planLayer], geometry),
    listPrescriptions: (geometry) => listIntersectingFeatures(prescriptionLayers, geometry),
    listEasements: (geometry) => listIntersectingFeatures(easementLayers, geometry),
    listPreemptionAreas: (geometry) =>
      listIntersectingFeatures([preemptionLayer], geometry, [
        matchOneOf('typeinf', PREEMPTION_TYPE_CODES),
      ]),
  };
}
