import { colors } from '../../theme';
import { toneColors, type Tone } from '../../theme/printColors';
import { markup } from '../markup';
import { BLOCK_GAP_MM, type Fragment } from '../pagination';
import { stackTexts, type StyledText } from '../text';
import { measureText } from '../textMetrics';

const CARD_GAP_MM = 2.2;
const PADDING_MM = 3.2;

export type KeyFigure = { label: string; value: string; detail?: string; tone?: Tone };

function listCardTexts({ label, value, detail = '', tone }: KeyFigure): StyledText[] {
  return [
    { text: label.toUpperCase(), style: 'label' },
    { text: value, style: 'figure', color: tone && toneColors[tone] },
    ...detail.split('\n').map((text): StyledText => ({ text, style: 'secondary' })),
  ];
}

/** Divides a surplus of `totalMm` equally. With a deficit, only the widest cards shrink. */
function distributeWidth(naturalWidths: number[], totalMm: number): number[] {
  let surplusMm = totalMm;
  for (const widthMm of naturalWidths) surplusMm -= widthMm;
  if (surplusMm >= 0) {
    return naturalWidths.map((natural) => natural + surplusMm / naturalWidths.length);
  }

  const ascendingWidths = [...naturalWidths].sort((first, second) => first - second);
  let remainingMm = totalMm;
  let shareMm = 0;
  for (const [index, widthMm] of ascendingWidths.entries()) {
    shareMm = remainingMm / (ascendingWidths.length - index);
    if (widthMm > shareMm) break;
    remainingMm -= widthMm;
  }
  return naturalWidths.map((natural) => Math.min(natural, shareMm));
}

function measureCard(texts: StyledText[]): number {
  return 2 * PADDING_MM + Math.max(...texts.map(({ text, style }) => measureText(text, style)));
}

function splitDetailWords({ text, style }: StyledText): StyledText[] {
  return (style === 'secondary' ? text.split(' ') : [text]).map((part) => ({ text: part, style }));
}

/** In a narrow `totalMm`, details wrap before labels and values, so that values stay aligned. */
function chooseCardWidths(cardTexts: StyledText[][], totalMm: number): number[] {
  const widths = distributeWidth(cardTexts.map(measureCard), totalMm);
  const minWidths = cardTexts.map((texts) => measureCard(texts.flatMap(splitDetailWords)));
  const isFitting = (candidate: number[]): boolean =>
    minWidths.every((minWidth, index) => minWidth <= (candidate[index] ?? 0));
  return [widths, distributeWidth(minWidths, totalMm)].find(isFitting) ?? widths;
}

/** Lays out one row, which suits four cards in portrait, or five short ones. */
export function layOutCards(cards: KeyFigure[], widthMm: number): Fragment {
  const cardTexts = cards.map(listCardTexts);
  const widths = chooseCardWidths(cardTexts, widthMm - (cards.length - 1) * CARD_GAP_MM);

  let nextX = 0;
  const layouts = cardTexts.map((texts, index) => {
    const x = nextX;
    const width = widths[index] ?? 0;
    nextX += width + CARD_GAP_MM;
    const position = { x: x + PADDING_MM, y: PADDING_MM };
    return { x, width, ...stackTexts(texts, width - 2 * PADDING_MM, position) };
  });

  const heightMm = Math.max(0, ...layouts.map((layout) => layout.heightMm + 2 * PADDING_MM));
  const content = layouts.map(
    (layout) => markup`
      <rect x="${layout.x}" width="${layout.width}" height="${heightMm}" rx="2.8"
        fill="${colors.surfaceMuted}" stroke="${colors.border}" stroke-width="0.25" />
      ${layout.content}`,
  );
  return { content, heightMm, gapBeforeMm: BLOCK_GAP_MM };
}
