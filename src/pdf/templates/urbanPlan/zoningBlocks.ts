import type { ParcelZoning, ZoneShare } from '../../../domain/parcelZoning';
import type { UrbanPlanReport } from '../../../domain/urbanRule';
import {
  describeShare,
  describeUrbanPlan,
  describeZone,
  describeZoneType,
} from '../../../i18n/describeUrbanPlan';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { Detail } from '../../blocks/table';
import { buildNotes } from '../noteBlocks';
import { buildLinkCell, listEmptyRuleDetails } from './ruleBlocks';

function listPlanDetails({ plans }: UrbanPlanReport, localization: Localization): Detail[] {
  const { t, formatDate } = localization;
  const label = t('urbanPlan.planTypes.unknown');
  if (plans.status === 'notVerified') return [{ label, value: t('common.notVerified') }];
  if (plans.value.length === 0) return [{ label, value: t('common.noData') }];
  return plans.value.map((plan) => ({
    label,
    value: {
      text: describeUrbanPlan(plan, localization),
      url: plan.url,
      detail: plan.approvalDate
        ? t('urbanPlan.extract.approvedOn', { date: formatDate(plan.approvalDate, 'numeric') })
        : t('urbanPlan.extract.noApprovalDate'),
    },
  }));
}

function buildZoneTable(shares: ZoneShare[], localization: Localization): Block {
  const { t, formatLandArea } = localization;
  const isLocalPlan = shares.some(({ zone }) => zone.kind === 'zone');
  return {
    kind: 'table',
    columns: [
      { title: t('urbanPlan.extract.columns.zone'), weight: 22 },
      { title: t('urbanPlan.extract.columns.label'), weight: 98 },
      { title: t('urbanPlan.extract.columns.share'), weight: 16, align: 'right' },
      { title: t('urbanPlan.extract.columns.area'), weight: 28, align: 'right' },
      {
        title: t(isLocalPlan ? 'zoning.regulation' : 'urbanPlan.extract.columns.document'),
        weight: 22,
        align: 'right',
      },
    ],
    rows: shares.map(({ zone, share, areaM2 }) => {
      const typeName = describeZoneType(zone, localization);
      const { detail: label } = describeZone(zone, localization);
      return {
        cells: [
          { text: zone.code, isStrong: true },
          { text: label, detail: label === typeName ? null : typeName },
          { text: describeShare(share, localization), isStrong: true },
          formatLandArea(areaM2),
          buildLinkCell(zone.regulationLink, localization),
        ],
      };
    }),
  };
}

/** Says which rules apply when no local plan covers the whole parcel. */
export function buildZoningNotes(zoning: ParcelZoning, localization: Localization): Block[] {
  const { t } = localization;
  const { status } = zoning;
  const unzonedShare = 'shares' in zoning ? zoning.unzonedShare : 0;
  return buildNotes(
    [
      status !== 'localPlan' && t(`urbanPlan.${status}.message`),
      unzonedShare > 0 &&
        t('urbanPlan.unzoned', { share: describeShare(unzonedShare, localization) }),
    ],
    status === 'nothingPublished' || unzonedShare > 0 ? 'warning' : 'neutral',
  );
}

/** Spells out each address, since a link cannot be followed on paper. */
function listRegulationDetails(shares: ZoneShare[], { t }: Localization): Detail[] {
  const urls = shares.flatMap(({ zone }) => zone.regulationLink?.url.split('#')[0] ?? []);
  return [...new Set(urls)].map((url) => ({
    label: t('zoning.regulation'),
    value: { text: url, url },
  }));
}

export function buildZoningBlocks(report: UrbanPlanReport, localization: Localization): Block[] {
  const { t } = localization;
  const text = t('urbanPlan.extract.zones');
  const { zoning } = report;
  const emptyRuleDetails = listEmptyRuleDetails(report, localization);
  if (!('shares' in zoning)) {
    const value = t(
      zoning.status === 'nationalRules' ? 'urbanPlan.nationalRules.title' : 'common.noData',
    );
    const items = [{ label: t('urbanPlan.tile.other'), value }, ...emptyRuleDetails];
    return [
      { kind: 'heading', text },
      { kind: 'details', items },
    ];
  }
  const regulationDetails =
    zoning.status === 'localPlan' ? listRegulationDetails(zoning.shares, localization) : [];
  return [
    { kind: 'heading', text, caption: t('urbanPlan.extract.zonesCaption') },
    buildZoneTable(zoning.shares, localization),
    {
      kind: 'details',
      items: [...listPlanDetails(report, localization), ...regulationDetails, ...emptyRuleDetails],
    },
  ];
}
