import { markup, type Markup } from './markup';
import { wrapText } from './textMetrics';
import { TEXT_STYLES, type TextStyleName } from './textStyles';

/**
 * Text is set 10 times too large and scaled down. One SVG unit is one CSS pixel, so true sizes
 * would be below the minimum font size of a web view.
 */
const FONT_MAGNIFICATION = 10;

type TextPosition = {
  x: number;
  y: number;
  anchor?: 'middle' | 'end';
  color?: string;
};

export function renderTextStyleSheet(): Markup[] {
  return Object.entries(TEXT_STYLES).map(
    ([name, { sizeMm, color, isBold, letterSpacingMm = 0 }]) => markup`
      .${name} {
        font-size: ${sizeMm * FONT_MAGNIFICATION}px;
        font-weight: ${isBold ? 700 : 400};
        letter-spacing: ${letterSpacingMm * FONT_MAGNIFICATION}px;
        fill: ${color};
      }`,
  );
}

/** Draws one line, vertically centred on `y`. */
export function renderText(
  text: string,
  style: TextStyleName,
  { x, y, anchor, color }: TextPosition,
): Markup {
  const baselineY = y + 0.35 * TEXT_STYLES[style].sizeMm;
  const transform = markup`translate(${x} ${baselineY}) scale(${1 / FONT_MAGNIFICATION})`;
  const alignment = anchor && markup` text-anchor="${anchor}"`;
  const fill = color && markup` style="fill:${color}"`;
  return markup`<text class="${style}" transform="${transform}"${alignment}${fill}>${text}</text>`;
}

/** Outlines `text`, so that it stays legible over a map. */
export function renderHalo(text: Markup, color: string): Markup {
  return markup`<g stroke="${color}" stroke-width="${0.6 * FONT_MAGNIFICATION}"
    stroke-linejoin="round" paint-order="stroke">${text}</g>`;
}

/** Draws `lines` downwards; `position.y` is the top of the first one. */
export function renderLines(
  lines: string[],
  style: TextStyleName,
  position: TextPosition,
): Markup[] {
  const { lineHeightMm } = TEXT_STYLES[style];
  return lines.map((line, index) =>
    renderText(line, style, { ...position, y: position.y + (index + 0.5) * lineHeightMm }),
  );
}

export type StyledText = { text: string; style: TextStyleName; color?: string };

/** Keeps the header and the cards, which cannot be split, far shorter than a page. */
const MAX_STACKED_LINE_COUNT = 4;

/** Wraps each non-empty text to `widthMm`, and stacks them downwards from `position`. */
export function stackTexts(
  texts: StyledText[],
  widthMm: number,
  position: TextPosition,
): { content: Markup[]; heightMm: number } {
  const content: Markup[] = [];
  let heightMm = 0;
  for (const { text, style, color = position.color } of texts) {
    if (!text) continue;
    const lines = wrapText(text, style, widthMm);
    if (lines.length > MAX_STACKED_LINE_COUNT) {
      const [lastLine = ''] = lines.splice(MAX_STACKED_LINE_COUNT - 1);
      lines.push(`${[...lastLine].slice(0, -2).join('')}…`);
    }
    content.push(...renderLines(lines, style, { ...position, color, y: position.y + heightMm }));
    heightMm += lines.length * TEXT_STYLES[style].lineHeightMm;
  }
  return { content, heightMm };
}
