import type { CoveredLandValueReport } from '../../../domain/landValue';
import { MIN_REPRESENTATIVE_SAMPLE_SIZE, type MedianPrice } from '../../../domain/medianPrice';
import { PROPERTY_TYPES, type PropertyType } from '../../../domain/transaction';
import type { Localization } from '../../../i18n/localization';
import { applyOpacity, colors } from '../../../theme';
import { propertyTypeColors } from '../../../theme/printColors';
import type { Block } from '../../blocks/block';
import type { LegendItem } from '../../blocks/legend';
import { markup, type Markup } from '../../markup';
import { getContentWidth } from '../../pageGeometry';
import { renderText, stackTexts } from '../../text';

const AXIS_LABEL_WIDTH_MM = 12;
const MAX_BAR_HEIGHT_MM = 20;
const MAX_BAR_PITCH_MM = 14;
const BAR_GAP_MM = 1.2;
const YEAR_GAP_MM = 2.5;
const BASELINE_Y = MAX_BAR_HEIGHT_MM + 4.5;
const SAMPLE_SIZE_Y = BASELINE_Y + 2.6;
const YEAR_Y = BASELINE_Y + 6.8;
const CHART_HEIGHT_MM = YEAR_Y + 1.4;
const SMALL_SAMPLE_OPACITY = 0.12;

type Bar = { type: PropertyType; median: MedianPrice | null };
type YearGroup = { year: number; bars: Bar[]; hasSales: boolean };
type Slot = { centerX: number; widthMm: number; maxPricePerM2: number };

/** Returns every year of the period, so that a year without a sale leaves a visible gap. */
function listYearGroups(
  { startDate, endDate, yearlyMedians, nearbyTransactions }: CoveredLandValueReport,
  types: PropertyType[],
): YearGroup[] {
  const saleYears = new Set(
    nearbyTransactions.map(({ transaction }) => parseInt(transaction.date, 10)),
  );
  const groups: YearGroup[] = [];
  for (let year = parseInt(startDate, 10); year <= parseInt(endDate, 10); year++) {
    const medians = yearlyMedians.find((entry) => entry.year === year)?.medians;
    const bars = types.map((type) => ({ type, median: medians?.[type] ?? null }));
    groups.push({ year, bars, hasSales: saleYears.has(year) });
  }
  return groups;
}

/** Bars start at zero, and that of a small sample is hollow. */
function renderBar({ type, median }: Bar, slot: Slot, { formatNumber }: Localization): Markup {
  const position = { x: slot.centerX, anchor: 'middle' } as const;
  const sampleSize = renderText(formatNumber(median?.sampleSize ?? 0), 'small', {
    ...position,
    y: SAMPLE_SIZE_Y,
  });
  if (!median) return sampleSize;

  const widthMm = slot.widthMm - BAR_GAP_MM;
  const heightMm = (MAX_BAR_HEIGHT_MM * median.pricePerM2) / slot.maxPricePerM2;
  const top = BASELINE_Y - heightMm;
  const color = propertyTypeColors[type];
  const opacity = median.sampleSize < MIN_REPRESENTATIVE_SAMPLE_SIZE ? SMALL_SAMPLE_OPACITY : 1;
  return markup`
    <rect x="${slot.centerX - widthMm / 2}" y="${top}" width="${widthMm}" height="${heightMm}"
      rx="0.5" fill="${color}" fill-opacity="${opacity}" stroke="${color}" stroke-width="0.25" />
    ${renderText(formatNumber(median.pricePerM2), 'strongSmall', { ...position, y: top - 2 })}
    ${sampleSize}`;
}

function renderBars(
  { bars, hasSales }: YearGroup,
  slot: Slot,
  localization: Localization,
): Markup[] {
  if (bars.every(({ median }) => !median)) {
    const text = localization.t(`transactions.notice.${hasSales ? 'noSample' : 'nonePublished'}`);
    const position = { x: slot.centerX, y: BASELINE_Y - 8.5, anchor: 'middle' } as const;
    return stackTexts([{ text, style: 'small' }], slot.widthMm - 2 * YEAR_GAP_MM, position).content;
  }
  const widthMm = Math.min(MAX_BAR_PITCH_MM, (slot.widthMm - YEAR_GAP_MM) / bars.length);
  return bars.map((bar, index) => {
    const centerX = slot.centerX + (index - (bars.length - 1) / 2) * widthMm;
    return renderBar(bar, { ...slot, centerX, widthMm }, localization);
  });
}

function renderChart(groups: YearGroup[], localization: Localization): Markup {
  const { t } = localization;
  const chartWidthMm = getContentWidth('portrait');
  const widthMm = (chartWidthMm - AXIS_LABEL_WIDTH_MM) / groups.length;
  const prices = groups.flatMap(({ bars }) => bars.map(({ median }) => median?.pricePerM2 ?? 0));
  const maxPricePerM2 = Math.max(1, ...prices);
  const years = groups.map((group, index) => {
    const left = AXIS_LABEL_WIDTH_MM + index * widthMm;
    const centerX = left + widthMm / 2;
    return markup`
      <rect x="${left}" width="0.2" height="${CHART_HEIGHT_MM}" fill="${colors.border}" />
      ${renderText(String(group.year), 'strongCell', { x: centerX, y: YEAR_Y, anchor: 'middle' })}
      ${renderBars(group, { centerX, widthMm, maxPricePerM2 }, localization)}`;
  });
  return markup`
    ${renderText(t('transactions.notice.columns.pricePerM2'), 'small', { x: 0, y: BASELINE_Y - 2.6 })}
    ${renderText(t('transactions.notice.sales'), 'small', { x: 0, y: SAMPLE_SIZE_Y })}
    ${years}
    <rect y="${BASELINE_Y}" width="${chartWidthMm}" height="0.25" fill="${colors.textMuted}" />`;
}

/** Returns no block when no property type has a median. */
export function buildMedianChart(
  report: CoveredLandValueReport,
  localization: Localization,
): Block[] {
  const { t } = localization;
  const types = PROPERTY_TYPES.filter((type) => report.medians[type]);
  if (types.length === 0) return [];
  const items = types.map((type): LegendItem => ({
    symbol: { kind: 'area', color: propertyTypeColors[type] },
    text: t(`transactions.propertyTypes.${type}`),
  }));
  items.push({
    symbol: { kind: 'area', color: applyOpacity(colors.textMuted, SMALL_SAMPLE_OPACITY) },
    text: t('transactions.notice.chartSmallSample', { minimum: MIN_REPRESENTATIVE_SAMPLE_SIZE }),
  });
  const content = renderChart(listYearGroups(report, types), localization);
  return [
    {
      kind: 'heading',
      text: t('transactions.notice.chart'),
      caption: t('transactions.notice.chartCaption'),
    },
    { kind: 'graphic', heightMm: CHART_HEIGHT_MM, content },
    { kind: 'legend', items },
  ];
}
