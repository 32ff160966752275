import { toneColors, type Tone } from '../../theme/printColors';
import { markup } from '../markup';
import type { Fragment } from '../pagination';
import { renderLines } from '../text';
import { wrapText } from '../textMetrics';
import { TEXT_STYLES } from '../textStyles';

/** Text of up to this many lines stays on one page. */
const MAX_UNSPLIT_LINE_COUNT = 8;
const NOTE_GAP_MM = 2.5;
const NOTE_PADDING_MM = { x: 3.4, y: 1.8 };

/** The lines from `startIndex` up to `endIndex`, whose first one starts at `textTop`. */
export type LineRange = { startIndex: number; endIndex: number; textTop: number; heightMm: number };

/** Divides a padded box of text into the ranges between which a page can break. */
export function splitLineRanges(
  lineCount: number,
  lineHeightMm: number,
  paddingMm = 0,
): LineRange[] {
  const ranges: LineRange[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_UNSPLIT_LINE_COUNT) {
    const endIndex = Math.min(lineCount, startIndex + MAX_UNSPLIT_LINE_COUNT);
    const textTop = startIndex === 0 ? paddingMm : 0;
    const bottomPaddingMm = endIndex === lineCount ? paddingMm : 0;
    const heightMm = textTop + (endIndex - startIndex) * lineHeightMm + bottomPaddingMm;
    ranges.push({ startIndex, endIndex, textTop, heightMm });
  }
  return ranges;
}

function layOutText(
  text: string,
  style: 'heading' | 'caption',
  widthMm: number,
  gapBeforeMm: number,
): Fragment[] {
  const lines = wrapText(text, style, widthMm);
  const ranges = splitLineRanges(lines.length, TEXT_STYLES[style].lineHeightMm);
  return ranges.map(({ startIndex, endIndex, heightMm }) => ({
    content: renderLines(lines.slice(startIndex, endIndex), style, { x: 0, y: 0 }),
    heightMm,
    gapBeforeMm: startIndex === 0 ? gapBeforeMm : 0,
  }));
}

export function layOutHeading(text: string, widthMm: number, caption?: string): Fragment[] {
  const fragments = layOutText(text, 'heading', widthMm, 4.5);
  if (caption) fragments.push(...layOutText(caption, 'caption', widthMm, 0));
  return fragments.map((fragment, index) => ({
    ...fragment,
    gapAfterMm: index === fragments.length - 1 ? 1.6 : 0,
    keepWithNext: true,
  }));
}

export function layOutNote(text: string, tone: Tone, widthMm: number): Fragment[] {
  const { x, y: paddingMm } = NOTE_PADDING_MM;
  const lines = wrapText(text, 'cell', widthMm - 2 * x);
  const ranges = splitLineRanges(lines.length, TEXT_STYLES.cell.lineHeightMm, paddingMm);
  return ranges.map(({ startIndex, endIndex, textTop, heightMm }) => ({
    content: markup`
      <g fill="${toneColors[tone]}">
        <rect width="${widthMm}" height="${heightMm}" fill-opacity="0.08" />
        <rect width="0.7" height="${heightMm}" />
      </g>
      ${renderLines(lines.slice(startIndex, endIndex), 'cell', { x, y: textTop })}`,
    heightMm,
    gapBeforeMm: startIndex === 0 ? NOTE_GAP_MM : 0,
  }));
}
