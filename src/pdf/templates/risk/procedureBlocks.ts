import type {
  DisasterOrder,
  PreventionPlanFamily,
  PreventionPlanList,
  RiskReport,
} from '../../../domain/risk';
import { joinDetails } from '../../../domain/text';
import type { Verifiable } from '../../../domain/verifiable';
import type { Localization } from '../../../i18n/localization';
import type { Block } from '../../blocks/block';
import type { Table } from '../../blocks/table';
import type { Cell } from '../../blocks/tableRow';
import { MISSING_VALUE } from '../missingValue';

const PLAN_FAMILIES: PreventionPlanFamily[] = ['natural', 'technological', 'mining'];

/** Returns the plan and zone cells of each row of one family. */
function listPlanCells(list: Verifiable<PreventionPlanList>, { t }: Localization): Cell[][] {
  if (list.status === 'notVerified') return [[{ text: t('common.notVerified'), tone: 'warning' }]];
  const { plans, totalCount } = list.value;
  const rows = plans.map(({ id, name, procedureCode, zones }): Cell[] => [
    { text: name, detail: joinDetails([procedureCode, id]), isStrong: true },
    zones.map((zone) => joinDetails([zone.code, zone.name, zone.regime])).join('\n') ||
      MISSING_VALUE,
  ]);
  if (totalCount > plans.length) {
    rows.push([t('risks.extract.unlistedPlans', { count: totalCount - plans.length })]);
  }
  return rows.length > 0
    ? rows
    : [[{ text: t('common.noData'), detail: t('risks.extract.noPlan') }]];
}

export function buildPreventionPlanBlocks(
  { preventionPlans }: RiskReport,
  localization: Localization,
): Block[] {
  const { t } = localization;
  return [
    {
      kind: 'heading',
      text: t('risks.extract.preventionPlans'),
      caption: t('risks.extract.preventionPlansCaption'),
    },
    {
      kind: 'table',
      columns: [
        { title: t('risks.extract.columns.family'), weight: 52 },
        { title: t('risks.extract.columns.plan'), weight: 76 },
        { title: t('risks.extract.columns.planZones'), weight: 58 },
      ],
      rows: PLAN_FAMILIES.flatMap((family) =>
        listPlanCells(preventionPlans[family], localization).map((cells) => ({
          cells: [t(`risks.preventionPlanFamilies.${family}`), ...cells],
        })),
      ),
    },
  ];
}

/** Says on the first page that a plan applies. Returns null when none is known to. */
export function describePreventionPlans(
  { preventionPlans }: RiskReport,
  { t }: Localization,
): string | null {
  let count = 0;
  for (const list of Object.values(preventionPlans)) {
    if (list.status === 'verified') count += list.value.totalCount;
  }
  return count > 0 ? t('risks.extract.planCount', { count }) : null;
}

/** Returns one row per event that `order` recognises. */
function listOrderRows(order: DisasterOrder, { formatDate }: Localization): Table['rows'] {
  const formatOptionalDate = (date: string | null): string =>
    date ? formatDate(date, 'numeric') : MISSING_VALUE;
  return order.events.map(({ hazard, startDate, endDate }) => ({
    cells: [
      hazard,
      [...new Set([startDate, endDate])].map(formatOptionalDate).join(' – '),
      formatOptionalDate(order.orderDate),
      formatOptionalDate(order.publicationDate),
      order.id,
    ],
  }));
}

export function buildDisasterOrderBlocks(
  { disasterOrders }: RiskReport,
  localization: Localization,
): Block[] {
  const { t } = localization;
  const heading = { kind: 'heading', text: t('risks.extract.disasterOrders') } as const;
  if (disasterOrders.status === 'notVerified') {
    return [heading, { kind: 'note', tone: 'warning', text: t('pdf.notVerified') }];
  }
  const orders = disasterOrders.value;
  if (orders.length === 0) return [heading, { kind: 'note', text: t('common.noData') }];
  return [
    { ...heading, caption: t('risks.extract.orderCount', { count: orders.length }) },
    {
      kind: 'table',
      columns: [
        { title: t('risks.extract.columns.event'), weight: 73 },
        { title: t('risks.extract.columns.period'), weight: 42 },
        { title: t('risks.extract.columns.orderDate'), weight: 21 },
        { title: t('risks.extract.columns.publicationDate'), weight: 21 },
        { title: t('risks.extract.columns.orderId'), weight: 29 },
      ],
      rows: orders.flatMap((order) => listOrderRows(order, localization)),
    },
  ];
}
