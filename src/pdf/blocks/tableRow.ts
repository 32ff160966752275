import { colors } from '../../theme';
import { toneColors, type Tone } from '../../theme/printColors';
import { markup, type Markup } from '../markup';
import type { Fragment } from '../pagination';
import { renderLines } from '../text';
import { wrapText } from '../textMetrics';
import { TEXT_STYLES, type TextStyleName } from '../textStyles';
import { splitLineRanges, type LineRange } from './textBlocks';

const PADDING_MM = { x: 2, y: 1.8 };

type StyledCell = {
  text: string;
  /** Muted lines under `text`. */
  detail?: string | null;
  isStrong?: boolean;
  /** Makes a status cell: bold coloured text on a tint. */
  tone?: Tone;
  /** Explicit colours, such as those of an energy class. */
  colors?: { text: string; background?: string };
  /** Makes the text a link. A URL that is not HTTPS is ignored. */
  url?: string | null;
};

export type Cell = string | StyledCell;

export type ColumnLayout = { x: number; widthMm: number; align?: 'center' | 'right' };

type CellLayout = {
  cell: StyledCell;
  column: ColumnLayout;
  style: TextStyleName;
  lines: string[];
  detailLines: string[];
};

function layOutCell(value: Cell, column: ColumnLayout): CellLayout {
  const cell = typeof value === 'string' ? { text: value } : value;
  const style = cell.isStrong || cell.tone ? 'strongCell' : 'cell';
  const widthMm = column.widthMm - 2 * PADDING_MM.x;
  const detailLines = cell.detail ? wrapText(cell.detail, 'cell', widthMm) : [];
  return { cell, column, style, lines: wrapText(cell.text, style, widthMm), detailLines };
}

function getTextAnchor({ x, widthMm, align }: ColumnLayout): {
  x: number;
  anchor?: 'middle' | 'end';
} {
  if (align === 'right') return { x: x + widthMm - PADDING_MM.x, anchor: 'end' };
  if (align === 'center') return { x: x + widthMm / 2, anchor: 'middle' };
  return { x: x + PADDING_MM.x };
}

function renderDetail({ column, lines, detailLines }: CellLayout, range: LineRange): Markup[] {
  const startIndex = Math.max(0, range.startIndex - lines.length);
  const endIndex = Math.max(0, range.endIndex - lines.length);
  const precedingLineCount = Math.max(0, lines.length - range.startIndex);
  return renderLines(detailLines.slice(startIndex, endIndex), 'cell', {
    ...getTextAnchor(column),
    y: range.textTop + precedingLineCount * TEXT_STYLES.cell.lineHeightMm,
    color: colors.textMuted,
  });
}

function renderCell({ cell, column, style, lines }: CellLayout, range: LineRange): Markup {
  const url = cell.url?.startsWith('https://') ? cell.url : undefined;
  const toneColor = cell.tone && toneColors[cell.tone];
  const fill = cell.colors?.background ?? toneColor;
  const background =
    fill &&
    markup`<rect x="${column.x}" width="${column.widthMm}" height="${range.heightMm}"
      fill="${fill}" fill-opacity="${cell.colors?.background ? 1 : 0.1}" />`;
  const text = renderLines(lines.slice(range.startIndex, range.endIndex), style, {
    ...getTextAnchor(column),
    y: range.textTop,
    color: cell.colors?.text ?? toneColor ?? (url && colors.accent),
  });
  if (!url) return markup`${background}${text}`;
  return markup`${background}<a href="${url}" text-decoration="underline"
    fill="${colors.accent}">${text}</a>`;
}

/** Returns one fragment, or several for a row so tall that a page can break inside it. */
export function layOutRow(cells: Cell[], columns: ColumnLayout[], fill?: string): Fragment[] {
  const layouts = columns.map((column, index) => layOutCell(cells[index] ?? '', column));
  const widthMm = Math.max(...columns.map((column) => column.x + column.widthMm));
  const lineCount = Math.max(
    ...layouts.map(({ lines, detailLines }) => lines.length + detailLines.length),
  );
  return splitLineRanges(lineCount, TEXT_STYLES.cell.lineHeightMm, PADDING_MM.y).map((range) => {
    const { heightMm } = range;
    const background =
      fill && markup`<rect width="${widthMm}" height="${heightMm}" fill="${fill}" />`;
    const border =
      range.endIndex === lineCount &&
      markup`<rect y="${heightMm - 0.2}" width="${widthMm}" height="0.2" fill="${colors.border}" />`;
    const texts = layouts.flatMap((layout) => [
      renderCell(layout, range),
      ...renderDetail(layout, range),
    ]);
    return { content: markup`${background}${texts}${border}`, heightMm };
  });
}
