import { TEXT_STYLES, type TextStyleName } from './textStyles';

/**
 * The print engine runs no script, so text cannot be measured there. These advances, in em, are
 * upper bounds for Helvetica, Arial and Roboto.
 */
const WIDTH_CLASSES: [characters: string, regularEm: number, boldEm: number][] = [
  ["ijl'’", 0.25, 0.28],
  [' \u00a0.,îïIÎÏ|', 0.28, 0.3],
  [':;!·', 0.34, 0.34],
  ['ftr()[]-', 0.35, 0.39],
  ['/"*°²', 0.44, 0.48],
  ['cçksvxyÿzJ', 0.55, 0.56],
  ['0123456789aàâäeéèêë€«»_', 0.57, 0.58],
  ['bdghnñoôöpquùûü?L', 0.58, 0.62],
  ['FTZ+<=>#–', 0.66, 0.66],
  ['EÉÈÊËPSVXY', 0.67, 0.67],
  ['AÀÂBCÇDHKNRUÙÛÜ&', 0.73, 0.73],
  ['GOÔÖQw', 0.78, 0.78],
  ['mM%æ', 0.89, 0.89],
  ['WœŒÆ@—…©', 1.02, 1.02],
];

/** Wide enough for ideographs and emoji. */
const UNLISTED_WIDTH_EM = 1.3;
/** Absorbs rounding, so that text fits a box of its own measured width. */
const TOLERANCE_MM = 0.001;

const REGULAR_WIDTHS = new Map<string, number>();
const BOLD_WIDTHS = new Map<string, number>();
for (const [characters, regularEm, boldEm] of WIDTH_CLASSES) {
  for (const character of characters) {
    REGULAR_WIDTHS.set(character, regularEm);
    BOLD_WIDTHS.set(character, boldEm);
  }
}

/** Returns an upper bound of the printed width of one line. */
export function measureText(text: string, style: TextStyleName): number {
  const { sizeMm, isBold, letterSpacingMm = 0 } = TEXT_STYLES[style];
  const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let widthEm = 0;
  for (const character of text) widthEm += widths.get(character) ?? UNLISTED_WIDTH_EM;
  return widthEm * sizeMm + text.length * letterSpacingMm;
}

/** In order of preference: at spaces, after hyphens and slashes, between any two characters. */
const BREAK_RULES = [
  { separator: ' ', splitText: (text: string) => text.split(' ') },
  { separator: '', splitText: (text: string) => text.match(/[^/-]+[/-]*|[/-]+/g) ?? [] },
  { separator: '', splitText: (text: string) => [...text] },
];

function breakLine(
  text: string,
  style: TextStyleName,
  maxWidthMm: number,
  ruleIndex = 0,
): string[] {
  const rule = BREAK_RULES[ruleIndex];
  if (!rule || measureText(text, style) <= maxWidthMm) return [text];

  const segments = rule
    .splitText(text)
    .flatMap((segment) => breakLine(segment, style, maxWidthMm, ruleIndex + 1));
  const separatorWidthMm = measureText(rule.separator, style);
  const lines: string[] = [];
  let lineWidthMm = Infinity;
  for (const segment of segments) {
    const segmentWidthMm = measureText(segment, style);
    lineWidthMm += separatorWidthMm + segmentWidthMm;
    if (lineWidthMm <= maxWidthMm) {
      lines[lines.length - 1] += rule.separator + segment;
    } else {
      lines.push(segment);
      lineWidthMm = segmentWidthMm;
    }
  }
  return lines;
}

/** Returns at least one line, none wider than `widthMm`. Line feeds in `text` are kept. */
export function wrapText(text: string, style: TextStyleName, widthMm: number): string[] {
  return text
    .trim()
    .split(/[\r\n]+/)
    .flatMap((line) => breakLine(line.replace(/[ \t]+/g, ' '), style, widthMm + TOLERANCE_MM));
}
