import { joinDetails, normalizeText } from '../domain/text';
import type { UrbanPlan, UrbanRule } from '../domain/urbanRule';
import type { Sector, Zone } from '../domain/zone';
import type { Localization } from './localization';
import { NO_BREAK_SPACE } from './numberFormat';

const MIN_DISPLAYED_SHARE = 0.01;

type TitledText = { title: string; detail: string };

/** Returns a percentage that never reads 0 %. `share` goes from 0 to 1. */
export function describeShare(share: number, { formatPercent }: Localization): string {
  if (share >= MIN_DISPLAYED_SHARE) return formatPercent(share);
  return `<${NO_BREAK_SPACE}${formatPercent(MIN_DISPLAYED_SHARE)}`;
}

export function describeZoneType({ type }: Zone | Sector, { t }: Localization): string {
  return t(`zoning.types.${type ?? 'unknown'}`);
}

/** `detail` is the plan's label, or the zone type when that label only repeats the code. */
export function describeZone(zone: Zone | Sector, localization: Localization): TitledText {
  const labelWords = normalizeText(zone.label ?? '').replace(/^(zone|secteur) /, '');
  const label = labelWords === normalizeText(zone.code) ? null : zone.label;
  return {
    title: localization.t(`zoning.${zone.kind}`, { code: zone.code }),
    detail: label ?? describeZoneType(zone, localization),
  };
}

/** Returns a name such as "Local urban plan (PLU) · Valmery". */
export function describeUrbanPlan({ typeCode, territory }: UrbanPlan, { t }: Localization): string {
  const names: Record<string, string> = t('urbanPlan.planTypes', { returnObjects: true });
  return joinDetails([names[typeCode?.toUpperCase() ?? 'unknown'] ?? typeCode, territory]);
}

function describeRuleType({ kind, typeCode }: UrbanRule, { t }: Localization): string | null {
  if (kind === 'prescription' || typeCode === null) return null;
  const names: Record<string, string> = t(`urbanPlan.${kind}Types`, { returnObjects: true });
  if (kind === 'easement') return joinDetails([typeCode, names[typeCode]]);
  return names[typeCode] ?? names[typeCode.slice(0, 2)] ?? null;
}

/** Leaves out a text that an earlier one already contains. `detail` can be empty. */
export function describeUrbanRule(rule: UrbanRule, localization: Localization): TitledText {
  const texts: string[] = [];
  for (const text of [describeRuleType(rule, localization), rule.label, rule.detail]) {
    const earlierWords = ` ${normalizeText(texts.join(' '))} `;
    if (text && !earlierWords.includes(` ${normalizeText(text)} `)) texts.push(text);
  }
  const [title = localization.t('urbanPlan.unnamedRule'), ...details] = texts;
  return { title, detail: joinDetails(details) };
}
