import type { RecordList } from '../../../domain/collections';
import { listZoneShares, type ParcelZoning } from '../../../domain/parcelZoning';
import { joinDetails } from '../../../domain/text';
import type { UrbanPlanReport } from '../../../domain/urbanRule';
import type { Sector, Zone } from '../../../domain/zone';
import { describeShare, describeZoneType } from '../../../i18n/describeUrbanPlan';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { KeyFigure } from '../../blocks/cards';
import type { FramedImage } from '../../map/mapFigure';
import { MISSING_VALUE } from '../missingValue';
import { buildNotes } from '../noteBlocks';
import type { DocumentBody, DocumentSubject } from '../parcelDocument';
import { buildRuleBlocks, buildRuleCard, RULE_SECTIONS } from './ruleBlocks';
import { buildZoneFigure } from './zoneFigure';
import { buildZoningBlocks, buildZoningNotes } from './zoningBlocks';

export const URBAN_PLAN_FRAME = { heightMm: 100, minScale: 2000 };
const MAX_CARD_ZONE_COUNT = 3;

type UrbanPlanData = {
  map: FramedImage;
  report: UrbanPlanReport;
  visibleZones: RecordList<Zone | Sector>;
  /** False when their request was refused: `visibleZones` then holds only the parcel's own. */
  hasNeighborZones: boolean;
};

function buildZoningCard(zoning: ParcelZoning, localization: Localization): KeyFigure {
  const { t } = localization;
  if (!('shares' in zoning)) {
    return { label: t('urbanPlan.tile.other'), value: t(`urbanPlan.tile.${zoning.status}`) };
  }
  const { shares, unzonedShare } = zoning;
  const label = t(`urbanPlan.tile.${zoning.status}`);
  if (shares.length > MAX_CARD_ZONE_COUNT) {
    const value = t('urbanPlan.extract.zoneCount', { count: shares.length });
    return { label, value, detail: t('urbanPlan.extract.seeList') };
  }
  const isInOneZone = shares.length === 1 && unzonedShare === 0;
  return {
    label,
    value: joinDetails(shares.map(({ zone }) => zone.code)),
    detail: isInOneZone
      ? describeZoneType(shares[0].zone, localization)
      : joinDetails(shares.map(({ share }) => describeShare(share, localization))),
  };
}

function buildPlanCard({ plans }: UrbanPlanReport, { t, formatDate }: Localization): KeyFigure {
  const label = t('urbanPlan.extract.plan');
  if (plans.status === 'notVerified') {
    return { label, value: MISSING_VALUE, detail: t('common.notVerified') };
  }
  if (plans.value.length === 0) {
    return { label, value: MISSING_VALUE, detail: t('urbanPlan.tile.nothingPublished') };
  }
  const dates = plans.value.map(({ approvalDate }) =>
    approvalDate
      ? t('urbanPlan.extract.planDate', { date: formatDate(approvalDate, 'numeric') })
      : MISSING_VALUE,
  );
  const typeCodes = plans.value.map(({ typeCode }) => typeCode ?? MISSING_VALUE);
  return { label, value: joinDetails(typeCodes), detail: joinDetails(dates) };
}

function buildFigure(
  subject: DocumentSubject,
  { map, report, visibleZones, hasNeighborZones }: UrbanPlanData,
): Block[] {
  const { t } = subject.localization;
  const shares = listZoneShares(report.zoning);
  const { records, skippedCount } = visibleZones;
  const warnings = [
    skippedCount > 0 && t('urbanPlan.extract.skipped', { count: skippedCount }),
    !hasNeighborZones && t('urbanPlan.extract.neighborsNotVerified'),
  ];
  return [...buildZoneFigure(subject, map, records, shares[0]), ...buildNotes(warnings, 'warning')];
}

export function buildUrbanPlanExtract(subject: DocumentSubject, data: UrbanPlanData): DocumentBody {
  const { localization } = subject;
  const { t } = localization;
  const { report } = data;
  const name = t('pdf.sources.urbanPlan');
  const plans = report.plans.status === 'verified' ? report.plans.value : [];
  const planCredits = plans.map(({ typeCode, approvalDate }) => ({
    name: [name, typeCode].filter(Boolean).join(', '),
    editionDate: approvalDate,
  }));
  const cards = [
    buildZoningCard(report.zoning, localization),
    buildPlanCard(report, localization),
    ...RULE_SECTIONS.map((section) => buildRuleCard(section, report, localization)),
  ];
  return {
    blocks: [
      { kind: 'cards', cards },
      ...buildZoningNotes(report.zoning, localization),
      ...buildFigure(subject, data),
      ...buildZoningBlocks(report, localization),
      ...RULE_SECTIONS.flatMap((section) => buildRuleBlocks(section, report, localization)),
    ],
    sources: planCredits.length > 0 ? planCredits : [{ name }],
    disclaimer: t('urbanPlan.extract.disclaimer'),
  };
}
