import { z } from 'zod';
import type { ApiClients } from './apiClients';
import { matchEqual } from './cql';
import type { WfsLayer } from './wfsClient';

export type UrbanRuleSource = {
  /** False also for a municipality that the service does not list. */
  isUnderNationalRules(inseeCode: string, signal?: AbortSignal): Promise<boolean>;
};

const municipalitySchema = z.object({ is_rnu: z.boolean() });

const MUNICIPALITY_LAYER: WfsLayer<z.infer<typeof municipalitySchema>> = {
  source: 'urbanPlan',
  typeName: 'wfs_du:municipality',
  propertyNames: ['is_rnu'],
  parseFeature: (feature) => municipalitySchema.safeParse(feature.properties).data ?? null,
};

export function createUrbanRuleSource({ wfs }: ApiClients): UrbanRuleSource {
  return {
    async isUnderNationalRules(inseeCode, signal) {
      const filter = matchEqual('insee', inseeCode);
      const { records } = await wfs.listFeatures(MUNICIPALITY_LAYER, filter, { signal });
      return records.some((municipality) => municipality.is_rnu);
    },
  };
}
