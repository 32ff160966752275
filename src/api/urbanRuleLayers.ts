import { z } from 'zod';
import type { UrbanPlan, UrbanRule, UrbanRuleFeature } from '../domain/urbanRule';
import { parseMultiPolygon } from './parseGeometry';
import { optionalTextSchema } from './parseReply';
import { planTextSchema } from './planText';
import { parseDateSuffix } from './planningFileName';
import { buildPlanPageUrl, resolveRegulationLink } from './regulationLink';
import { formatToponym } from './toponym';
import type { WfsLayer } from './wfsClient';

const municipalitySchema = z.object({ is_rnu: z.boolean() });

export const MUNICIPALITY_LAYER: WfsLayer<z.infer<typeof municipalitySchema>> = {
  source: 'urbanPlan',
  typeName: 'wfs_du:municipality',
  propertyNames: Object.keys(municipalitySchema.shape),
  parseFeature: (feature) => municipalitySchema.safeParse(feature.properties).data ?? null,
};

const planSchema = z.object({
  gpu_doc_id: z.string(),
  name: optionalTextSchema,
  du_type: optionalTextSchema,
  grid_title: planTextSchema,
});

export function createPlanLayer(baseUrl: string): WfsLayer<UrbanPlan> {
  return {
    source: 'urbanPlan',
    typeName: 'wfs_du:document',
    propertyNames: Object.keys(planSchema.shape),
    parseFeature(feature) {
      const properties = planSchema.safeParse(feature.properties).data;
      if (!properties) return null;
      return {
        id: properties.gpu_doc_id,
        typeCode: properties.du_type,
        territory: properties.grid_title && formatToponym(properties.grid_title),
        approvalDate: parseDateSuffix(properties.name ?? ''),
        url: buildPlanPageUrl(baseUrl, properties.gpu_doc_id),
      };
    },
  };
}

const ruleShape = {
  libelle: planTextSchema,
  nomfic: optionalTextSchema,
  urlfic: optionalTextSchema,
  gpu_doc_id: optionalTextSchema,
};

const prescriptionSchema = z.object({
  ...ruleShape,
  txt: planTextSchema,
  typepsc: optionalTextSchema,
});

/** Only surfaces are requested with their geometry, which gives their share of the parcel. */
export function createPrescriptionLayers(baseUrl: string): WfsLayer<UrbanRuleFeature>[] {
  const propertyNames = Object.keys(prescriptionSchema.shape);
  return ['surf', 'lin', 'pct'].map((suffix) => ({
    source: 'urbanPlan',
    typeName: `wfs_du:prescription_${suffix}`,
    propertyNames: suffix === 'surf' ? [...propertyNames, 'the_geom'] : propertyNames,
    parseFeature(feature) {
      const properties = prescriptionSchema.safeParse(feature.properties).data;
      if (!properties) return null;
      const { typepsc: typeCode, libelle: label, txt: detail } = properties;
      return {
        rule: { kind: 'prescription', typeCode, label, detail },
        link: resolveRegulationLink(baseUrl, properties),
        geometry: parseMultiPolygon(feature.geometry),
      };
    },
  }));
}

/** The types of information perimeter that grant a right of pre-emption. */
export const PREEMPTION_TYPE_CODES = ['03', '04', '05', '33'];

const preemptionSchema = z.object({
  ...ruleShape,
  typeinf: z.string(),
  stypeinf: optionalTextSchema,
});

export function createPreemptionLayer(baseUrl: string): WfsLayer<UrbanRuleFeature> {
  return {
    source: 'urbanPlan',
    typeName: 'wfs_du:info_surf',
    propertyNames: [...Object.keys(preemptionSchema.shape), 'the_geom'],
    parseFeature(feature) {
      const properties = preemptionSchema.safeParse(feature.properties).data;
      if (!properties) return null;
      const typeCode = `${properties.typeinf}-${properties.stypeinf ?? '00'}`;
      return {
        rule: { kind: 'preemption', typeCode, label: properties.libelle, detail: null },
        link: resolveRegulationLink(baseUrl, properties),
        geometry: parseMultiPolygon(feature.geometry),
      };
    },
  };
}

const easementSchema = z.object({
  suptype: optionalTextSchema,
  nomsuplitt: planTextSchema,
  typeass: planTextSchema,
  fichier: optionalTextSchema,
  gpu_doc_id: optionalTextSchema,
});

/** Easements are requested without their geometry, which exceeds 1 MB for a parcel in Paris. */
export function createEasementLayers(baseUrl: string): WfsLayer<UrbanRuleFeature>[] {
  return ['s', 'l', 'p'].map((suffix) => ({
    source: 'urbanPlan',
    typeName: `wfs_sup:assiette_sup_${suffix}`,
    propertyNames: Object.keys(easementSchema.shape),
    parseFeature(feature) {
      const properties = easementSchema.safeParse(feature.properties).data;
      if (!properties) return null;
      const rule: UrbanRule = {
        kind: 'easement',
        typeCode: properties.suptype?.toUpperCase() ?? null,
        label: properties.nomsuplitt,
        detail: properties.typeass,
      };
      const linkProperties = { ...properties, urlfic: null, nomfic: properties.fichier };
      return { rule, link: resolveRegulationLink(baseUrl, linkProperties), geometry: null };
    },
  }));
}
