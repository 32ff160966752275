import type { ParcelRule, UrbanPlanReport } from '../../../domain/urbanRule';
import type { RegulationLink } from '../../../domain/zone';
import { describeShare, describeUrbanRule } from '../../../i18n/describeUrbanPlan';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { KeyFigure } from '../../blocks/cards';
import type { Detail, Table } from '../../blocks/table';
import type { Cell } from '../../blocks/tableRow';
import { MISSING_VALUE } from '../missingValue';

export const RULE_SECTIONS = ['prescriptions', 'easements', 'preemptionRights'] as const;
type RuleSection = (typeof RULE_SECTIONS)[number];

export function buildLinkCell(link: RegulationLink | null, { t }: Localization): Cell {
  return link ? { text: t('pdf.openLink'), url: link.url } : MISSING_VALUE;
}

/** Publication is incomplete in many municipalities, so an empty list never reads 0 or "No". */
export function buildRuleCard(
  section: RuleSection,
  report: UrbanPlanReport,
  { t, formatNumber }: Localization,
): KeyFigure {
  const label = t(`urbanPlan.extract.${section}.card`);
  const rules = report[section];
  if (rules.status === 'notVerified') {
    return { label, value: MISSING_VALUE, detail: t('common.notVerified') };
  }
  if (rules.value.length === 0) {
    return { label, value: MISSING_VALUE, detail: t('urbanPlan.extract.nonePublished') };
  }
  const value =
    section === 'preemptionRights' ? t('urbanPlan.extract.yes') : formatNumber(rules.value.length);
  return { label, value, detail: t('urbanPlan.extract.seeList') };
}

/** A rule with several documents has one more row for each further link. */
function listRuleRows(rule: ParcelRule, localization: Localization): Table['rows'] {
  const { t } = localization;
  const { title, detail } = describeUrbanRule(rule, localization);
  const extent =
    rule.share === null
      ? t('urbanPlan.extract.coversOrTouches')
      : describeShare(rule.share, localization);
  const [firstLink = null, ...otherLinks] = rule.links;
  return [
    {
      cells: [
        { text: title, detail, isStrong: true },
        extent,
        buildLinkCell(firstLink, localization),
      ],
    },
    ...otherLinks.map((link) => ({ cells: [title, '', buildLinkCell(link, localization)] })),
  ];
}

/** Returns one line for each section that has no table, with the reason. */
export function listEmptyRuleDetails(report: UrbanPlanReport, { t }: Localization): Detail[] {
  return RULE_SECTIONS.flatMap((section): Detail[] => {
    const label = t(`urbanPlan.extract.${section}.title`);
    const rules = report[section];
    if (rules.status === 'notVerified') return [{ label, value: t('pdf.notVerified') }];
    return rules.value.length === 0 ? [{ label, value: t('urbanPlan.extract.noRule') }] : [];
  });
}

export function buildRuleBlocks(
  section: RuleSection,
  report: UrbanPlanReport,
  localization: Localization,
): Block[] {
  const { t } = localization;
  const rules = report[section];
  if (rules.status === 'notVerified' || rules.value.length === 0) return [];
  return [
    { kind: 'heading', text: t(`urbanPlan.extract.${section}.title`) },
    {
      kind: 'table',
      columns: [
        { title: t('urbanPlan.extract.columns.label'), weight: 118 },
        { title: t('urbanPlan.extract.columns.extent'), weight: 46, align: 'right' },
        { title: t('urbanPlan.extract.columns.document'), weight: 22, align: 'right' },
      ],
      rows: rules.value.flatMap((rule) => listRuleRows(rule, localization)),
    },
  ];
}
