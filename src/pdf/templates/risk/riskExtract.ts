import { isForOtherMunicipality, type RiskReport } from '../../../domain/risk';
import type { Verifiable } from '../../../domain/verifiable';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { KeyFigure } from '../../blocks/cards';
import type { FramedImage } from '../../map/mapFigure';
import { buildFigureBlocks } from '../figureBlocks';
import { MISSING_VALUE } from '../missingValue';
import { buildNotes } from '../noteBlocks';
import type { DocumentBody, DocumentSubject } from '../parcelDocument';
import { buildHazardBlocks, buildHazardCard } from './hazardBlocks';
import {
  buildDisasterOrderBlocks,
  buildPreventionPlanBlocks,
  describePreventionPlans,
} from './procedureBlocks';

/** The figure only locates the parcel, and leaves room for the hazards on the first page. */
export const RISK_FRAME = { heightMm: 56, minScale: 2000 };

type ZoningLevel = { value: string; detail: string };
type Zoning = KeyFigure & ZoningLevel & { scope: string };

function listZonings(report: RiskReport, { t }: Localization): Zoning[] {
  function describeLevel<Level>(
    level: Verifiable<Level | null>,
    describeValue: (value: Level) => ZoningLevel,
  ): ZoningLevel {
    if (level.status === 'notVerified') {
      return { value: MISSING_VALUE, detail: t('common.notVerified') };
    }
    if (level.value === null) return { value: MISSING_VALUE, detail: t('common.noData') };
    return describeValue(level.value);
  }

  return [
    {
      label: t('risks.extract.seismicZone'),
      scope: t('risks.extract.inMunicipality'),
      ...describeLevel(report.seismicZone, (zone) => ({
        value: t('risks.extract.seismicValue', { zone }),
        detail: t(`risks.seismicZones.${zone}`),
      })),
    },
    {
      label: t('risks.extract.radon'),
      scope: t('risks.extract.inMunicipality'),
      ...describeLevel(report.radonCategory, (category) => ({
        value: t('risks.extract.radonValue', { category }),
        detail: t(`risks.radonCategories.${category}`),
      })),
    },
    {
      label: t('risks.extract.clay'),
      scope: t('risks.extract.atPoint'),
      ...describeLevel(report.clayLevel, (level) => ({
        value: t(`risks.clayLevels.${level}`),
        detail: t('risks.extract.clayDetail'),
      })),
    },
  ];
}

function buildZoningTable(zonings: Zoning[], { t }: Localization): Block {
  return {
    kind: 'table',
    columns: [
      { title: t('risks.extract.columns.zoning'), weight: 52 },
      { title: t('risks.extract.columns.level'), weight: 76 },
      { title: t('risks.extract.columns.scope'), weight: 58 },
    ],
    rows: zonings.map(({ label, value, detail, scope }) => ({
      cells: [
        label,
        value === MISSING_VALUE ? detail : { text: value, detail, isStrong: true },
        scope,
      ],
    })),
  };
}

export function buildRiskExtract(
  subject: DocumentSubject,
  { map, report }: { map: FramedImage; report: RiskReport },
): DocumentBody {
  const { parcel, localization } = subject;
  const { t } = localization;
  const summary = report.summary.status === 'verified' ? report.summary.value : null;
  const zonings = listZonings(report, localization);
  const warnings = [
    describePreventionPlans(report, localization),
    summary && isForOtherMunicipality(summary, parcel.inseeCode) && t('risks.otherMunicipality'),
  ];
  const blocks: Block[] = [
    { kind: 'cards', cards: [buildHazardCard(report, localization), ...zonings] },
    ...buildNotes(warnings, 'warning'),
    ...buildFigureBlocks(subject, map),
    ...buildHazardBlocks(report, localization),
    ...buildPreventionPlanBlocks(report, localization),
    { kind: 'heading', text: t('risks.extract.zonings') },
    buildZoningTable(zonings, localization),
    ...buildDisasterOrderBlocks(report, localization),
  ];
  if (summary?.url) {
    const value = { text: t('risks.openReport'), url: summary.url };
    blocks.push({ kind: 'details', items: [{ label: t('risks.extract.officialReport'), value }] });
  }
  return { blocks, sources: [{ name: t('pdf.sources.risks') }], disclaimer: t('risks.disclaimer') };
}
