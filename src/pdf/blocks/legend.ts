import { colors } from '../../theme';
import { renderDots, renderMarker, type MarkerStyle } from '../map/symbols';
import { markup, type Markup } from '../markup';
import type { Fragment } from '../pagination';
import { renderLines } from '../text';
import { measureText, wrapText } from '../textMetrics';
import { TEXT_STYLES } from '../textStyles';

const SYMBOL_WIDTH_MM = 4.6;
const TEXT_OFFSET_MM = SYMBOL_WIDTH_MM + 1.6;
const ITEM_GAP_MM = 5;
const { lineHeightMm } = TEXT_STYLES.secondary;

type LegendSymbol =
  | { kind: 'area' | 'line' | 'dashedLine' | 'dot'; color: string; outlineColor?: string }
  | ({ kind: 'marker' } & MarkerStyle);

export type LegendItem = { symbol: LegendSymbol; text: string };

function renderSymbol(symbol: LegendSymbol, x: number): Markup {
  const y = lineHeightMm / 2;
  if (symbol.kind === 'marker') return renderMarker({ x: x + SYMBOL_WIDTH_MM / 2, y }, symbol);
  const { kind, color, outlineColor } = symbol;
  if (kind === 'dot') return renderDots([{ x: x + SYMBOL_WIDTH_MM / 2, y }], color);
  if (kind === 'area') {
    return markup`<rect x="${x + 0.5}" y="${y - 1.8}" width="3.6" height="3.6" rx="0.9"
      fill="${color}" stroke="${outlineColor ?? colors.backdrop}" stroke-width="0.2" />`;
  }
  const path = markup`M${x} ${y}h${SYMBOL_WIDTH_MM}`;
  return markup`
    <path d="${path}" stroke="${outlineColor ?? 'none'}" stroke-width="1" />
    <path d="${path}" stroke="${color}" stroke-width="0.45"
      stroke-dasharray="${kind === 'dashedLine' ? '1.1 0.65' : 'none'}" />`;
}

/** Flows the items into rows. Each row is a fragment. */
export function layOutLegend(items: LegendItem[], widthMm: number): Fragment[] {
  const rows: (Fragment & { content: Markup[] })[] = [];
  let x = 0;
  for (const { symbol, text } of items) {
    const lines = wrapText(text, 'secondary', widthMm - TEXT_OFFSET_MM);
    const itemWidthMm = TEXT_OFFSET_MM + measureText(text, 'secondary');
    let row = rows.at(-1);
    if (!row || x + itemWidthMm > widthMm) {
      row = { content: [], heightMm: 0, gapBeforeMm: row ? 1.4 : 3.2 };
      rows.push(row);
      x = 0;
    }
    row.content.push(
      renderSymbol(symbol, x),
      ...renderLines(lines, 'secondary', { x: x + TEXT_OFFSET_MM, y: 0 }),
    );
    row.heightMm = Math.max(row.heightMm, lines.length * lineHeightMm);
    x += itemWidthMm + ITEM_GAP_MM;
  }
  return rows;
}
