import { deduplicateByKey, groupByKey } from './collections';
import type { MultiPolygon } from './geo';
import { computeOverlap, isSliver } from './overlap';
import type { ParcelZoning } from './parcelZoning';
import { mapInTimeSlices } from './scheduling';
import { compareText } from './text';
import type { Verifiable } from './verifiable';
import type { RegulationLink } from './zone';

export type UrbanPlan = {
  /** Equal to the `planId` of its zones. */
  id: string;
  /** The French abbreviation: `PLU`, `PLUi`, `POS`, `PSMV` or `CC`. */
  typeCode: string | null;
  /** The municipality or the intercommunal body. */
  territory: string | null;
  approvalDate: string | null;
  /** The page of the plan on the Géoportail de l'urbanisme. */
  url: string;
};

export type UrbanRule = {
  kind: 'prescription' | 'easement' | 'preemption';
  /** The national (CNIG) code within `kind`, such as `17`, `AC1` or `04-01`. */
  typeCode: string | null;
  label: string | null;
  detail: string | null;
};

/** `geometry` is null for a line, a point and an easement. */
export type UrbanRuleFeature = {
  rule: UrbanRule;
  link: RegulationLink | null;
  geometry: MultiPolygon | null;
};

export type ParcelRule = UrbanRule & {
  /** From 0 to 1. Null when the rule is only known to cover or touch the parcel. */
  share: number | null;
  links: RegulationLink[];
};

export type UrbanPlanReport = {
  zoning: ParcelZoning;
  /** The plans that define the zones of the parcel. */
  plans: Verifiable<UrbanPlan[]>;
  prescriptions: Verifiable<ParcelRule[]>;
  easements: Verifiable<ParcelRule[]>;
  preemptionRights: Verifiable<ParcelRule[]>;
};

function getRuleKey({ typeCode, label, detail }: UrbanRule): string {
  return [typeCode, label, detail].join('\t');
}

/** `features` are those of one rule. */
function buildParcelRule(
  parcelGeometry: MultiPolygon,
  features: UrbanRuleFeature[],
): ParcelRule | null {
  const geometries = features.flatMap((feature) => feature.geometry ?? []);
  const isMeasurable = geometries.length === features.length;
  const overlap = isMeasurable ? computeOverlap(parcelGeometry, geometries) : null;
  if (!features[0] || (overlap && isSliver(overlap))) return null;
  const links = features.flatMap((feature) => feature.link ?? []);
  return {
    ...features[0].rule,
    share: overlap?.share ?? null,
    links: deduplicateByKey(links, (link) => link.url),
  };
}

/** Merges the `features` that read alike and drops slivers. Sorted by type code, then label. */
export async function selectParcelRules(
  parcelGeometry: MultiPolygon,
  features: UrbanRuleFeature[],
): Promise<ParcelRule[]> {
  const featuresByRule = groupByKey(features, (feature) => getRuleKey(feature.rule));
  const rules = await mapInTimeSlices([...featuresByRule.values()], (ruleFeatures) =>
    buildParcelRule(parcelGeometry, ruleFeatures),
  );
  return rules
    .filter((rule) => rule !== null)
    .sort((first, second) => compareText(getRuleKey(first), getRuleKey(second)));
}
