import { getCityCode } from './inseeCode';
import type { Verifiable } from './verifiable';

export const HAZARD_FAMILIES = ['natural', 'technological'] as const;
export type HazardFamily = (typeof HAZARD_FAMILIES)[number];

export const HAZARD_TYPES = {
  natural: [
    'flood',
    'groundwater',
    'coastal',
    'earthquake',
    'landslide',
    'coastalErosion',
    'clay',
    'avalanche',
    'wildfire',
    'volcano',
    'cyclone',
    'radon',
  ],
  technological: ['industrialSite', 'nuclear', 'pipeline', 'soilPollution', 'damFailure', 'mining'],
} as const;
export type HazardType = (typeof HAZARD_TYPES)[HazardFamily][number];

export type RiskLevel = 'low' | 'moderate' | 'high';

/** `notEstablished` means unknown, not safe. `notListed` is absent from the municipality's list. */
export type Exposure =
  | { status: 'concerned'; level: RiskLevel | null }
  | { status: 'notConcerned' | 'notEstablished' | 'notListed' };

export type Hazard = {
  /** Null for a hazard that the app does not know; `providerLabel` then names it. */
  type: HazardType | null;
  providerLabel: string;
  family: HazardFamily;
  atAddress: Exposure;
  inMunicipality: Exposure;
};

export type RiskSummary = {
  hazards: Hazard[];
  /** Géorisques reports on the nearest address, which can be far from a rural parcel. */
  address: string | null;
  /** The municipality of `address`. */
  inseeCode: string | null;
  /** The official report. */
  url: string | null;
};

export type PreventionPlanFamily = HazardFamily | 'mining';

export type PreventionPlan = {
  id: string;
  name: string;
  /** The French procedure code, such as `PPRN-I` for floods. */
  procedureCode: string | null;
  zones: { code: string | null; name: string | null; regime: string | null }[];
};

/** `totalCount` exceeds `plans.length` when the service truncated its reply. */
export type PreventionPlanList = { plans: PreventionPlan[]; totalCount: number };

/** An order that recognises a natural disaster (arrêté CatNat). `hazard` is in French. */
export type DisasterOrder = {
  id: string;
  orderDate: string | null;
  /** The date of publication in the Journal officiel. */
  publicationDate: string | null;
  events: { hazard: string; startDate: string | null; endDate: string | null }[];
};

export const SEISMIC_ZONES = [1, 2, 3, 4, 5] as const;
export type SeismicZone = (typeof SEISMIC_ZONES)[number];

export const RADON_CATEGORIES = [1, 2, 3] as const;
export type RadonCategory = (typeof RADON_CATEGORIES)[number];

export type RiskReport = {
  summary: Verifiable<RiskSummary>;
  /** At one interior point: a plan that covers only part of the parcel can be missing. */
  preventionPlans: Record<PreventionPlanFamily, Verifiable<PreventionPlanList>>;
  /** Of the municipality. Null when the service has no value. */
  seismicZone: Verifiable<SeismicZone | null>;
  /** Of the municipality. Null when the service has no value. */
  radonCategory: Verifiable<RadonCategory | null>;
  /** At one interior point. Null outside the mapped areas. */
  clayLevel: Verifiable<RiskLevel | null>;
  /** Of the municipality, newest first. */
  disasterOrders: Verifiable<DisasterOrder[]>;
};

export function selectHazards({ hazards }: RiskSummary, status: Exposure['status']): Hazard[] {
  return hazards.filter((hazard) => hazard.atAddress.status === status);
}

/** Counts the hazards that concern the address. Returns null in place of an uncertain 0. */
export function countConcerningHazards(summary: RiskSummary): number | null {
  const concernedCount = selectHazards(summary, 'concerned').length;
  const isUncertain = selectHazards(summary, 'notEstablished').length > 0;
  return concernedCount === 0 && isUncertain ? null : concernedCount;
}

export function isForOtherMunicipality(summary: RiskSummary, inseeCode: string): boolean {
  return summary.inseeCode !== null && getCityCode(summary.inseeCode) !== getCityCode(inseeCode);
}
