import {
  countConcerningHazards,
  HAZARD_FAMILIES,
  selectHazards,
  type Exposure,
  type Hazard,
  type HazardFamily,
  type RiskReport,
} from '../../../domain/risk';
import { joinDetails } from '../../../domain/text';
import { describeExposure, describeHazard } from '../../../i18n/describeHazard';
import type { Localization } from '../../../i18n/localization';
import { colors } from '../../../theme';
import type { Block } from '../../blocks/block';
import type { KeyFigure } from '../../blocks/cards';
import type { Table } from '../../blocks/table';
import type { Cell } from '../../blocks/tableRow';
import { MISSING_VALUE } from '../missingValue';

const STATUS_RANKS: Record<Exposure['status'], number> = {
  concerned: 0,
  notEstablished: 1,
  notConcerned: 2,
  notListed: 3,
};
const MUTED_COLORS = { text: colors.textMuted };

export function buildHazardCard({ summary }: RiskReport, { t }: Localization): KeyFigure {
  const label = t('risks.extract.atAddress');
  if (summary.status === 'notVerified') {
    return { label, value: MISSING_VALUE, detail: t('common.noData') };
  }
  const count = countConcerningHazards(summary.value);
  const unknownCount = selectHazards(summary.value, 'notEstablished').length;
  return {
    label,
    value: count === null ? MISSING_VALUE : t('risks.extract.hazardCount', { count }),
    detail: unknownCount > 0 ? t('risks.extract.notEstablishedCount', { count: unknownCount }) : '',
    tone: count ? 'warning' : undefined,
  };
}

function buildExposureCell(exposure: Exposure, localization: Localization): Cell {
  const text = describeExposure(exposure, localization);
  switch (exposure.status) {
    case 'concerned':
      return { text, tone: exposure.level === 'high' ? 'error' : 'warning' };
    case 'notConcerned':
      return { text, tone: 'success' };
    case 'notEstablished':
      return { text, tone: 'neutral' };
    case 'notListed':
      return { text, colors: MUTED_COLORS };
  }
}

function isUnlisted({ atAddress, inMunicipality }: Hazard): boolean {
  return atAddress.status === 'notListed' && inMunicipality.status === 'notListed';
}

/** The hazards that concern the address come first. Those that are not listed share the last row. */
function listHazardRows(hazards: Hazard[], localization: Localization): Table['rows'] {
  const rows: Table['rows'] = hazards
    .filter((hazard) => !isUnlisted(hazard))
    .sort(
      (first, second) =>
        STATUS_RANKS[first.atAddress.status] - STATUS_RANKS[second.atAddress.status],
    )
    .map((hazard) => ({
      cells: [
        {
          text: describeHazard(hazard, localization),
          isStrong: hazard.atAddress.status === 'concerned',
        },
        buildExposureCell(hazard.atAddress, localization),
        buildExposureCell(hazard.inMunicipality, localization),
      ],
    }));
  const names = hazards.filter(isUnlisted).map((hazard) => describeHazard(hazard, localization));
  if (names.length > 0) {
    const statusCell = buildExposureCell({ status: 'notListed' }, localization);
    rows.push({
      cells: [{ text: joinDetails(names), colors: MUTED_COLORS }, statusCell, statusCell],
    });
  }
  return rows;
}

function buildFamilyTable(
  family: HazardFamily,
  hazards: Hazard[],
  localization: Localization,
): Block {
  const { t } = localization;
  const familyHazards = hazards.filter((hazard) => hazard.family === family);
  const rows = listHazardRows(familyHazards, localization);
  return {
    kind: 'table',
    columns: [
      { title: t(`risks.families.${family}`), weight: 108 },
      { title: t('risks.extract.atAddress'), weight: 39 },
      { title: t('risks.extract.inMunicipality'), weight: 39 },
    ],
    rows: rows.length > 0 ? rows : [{ cells: [t('common.noData')] }],
  };
}

export function buildHazardBlocks({ summary }: RiskReport, localization: Localization): Block[] {
  const { t } = localization;
  const text = t('risks.extract.hazards');
  if (summary.status === 'notVerified') {
    return [
      { kind: 'heading', text },
      { kind: 'note', tone: 'warning', text: `${t('common.noData')}. ${t('risks.noReport')}` },
    ];
  }
  const { address, hazards } = summary.value;
  const scope = address ? t('risks.reportAddress', { address }) : t('risks.extract.unknownAddress');
  return [
    { kind: 'heading', text, caption: `${scope}\n${t('risks.extract.statusKey')}` },
    ...HAZARD_FAMILIES.map((family) => buildFamilyTable(family, hazards, localization)),
  ];
}
