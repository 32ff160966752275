import { brandMark, colors } from '../theme';
import { markup, type Markup } from './markup';
import type { Fragment } from './pagination';
import { stackTexts, type StyledText } from './text';
import { measureText } from './textMetrics';

const MARK_SIZE_MM = 11.6;
const FIELD_PADDING_MM = 3.2;
const MAX_FIELD_WIDTH_MM = 50;
const RULE_HEIGHT_MM = 0.7;

export type PageHeader = {
  title: string;
  subtitle: string;
  /** At most three in portrait, and four in landscape. */
  fields: { label: string; value: string }[];
};

function renderMark(): Markup {
  const { size, cornerRadius, strokeWidth, outlinePath, filledPlotPath } = brandMark;
  return markup`
    <g transform="scale(${MARK_SIZE_MM / size})" stroke-width="${strokeWidth}"
      stroke-linejoin="round">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${colors.navy}" />
      <path d="${outlinePath}" fill="none" stroke="${colors.mint}" />
      <path d="${filledPlotPath}" fill="${colors.gold}" stroke="${colors.gold}" />
    </g>`;
}

function renderRule(y: number, widthMm: number): Markup {
  return markup`
    <linearGradient id="header-rule">
      <stop offset="0" stop-color="${colors.goldDark}" />
      <stop offset="0.5" stop-color="${colors.accent}" />
      <stop offset="1" stop-color="${colors.navy}" />
    </linearGradient>
    <rect y="${y}" width="${widthMm}" height="${RULE_HEIGHT_MM}" fill="url(#header-rule)" />`;
}

function layOutField({
  label,
  value,
}: PageHeader['fields'][number]): Fragment & { widthMm: number } {
  const texts: StyledText[] = [
    { text: label.toUpperCase(), style: 'label' },
    { text: value, style: 'field' },
  ];
  const lineWidths = texts.flatMap(({ text, style }) =>
    text.split('\n').map((line) => measureText(line, style)),
  );
  const textWidthMm = Math.min(MAX_FIELD_WIDTH_MM, Math.max(...lineWidths));
  const top = 1.7;
  const { content, heightMm } = stackTexts(texts, textWidthMm, { x: FIELD_PADDING_MM, y: top });
  return {
    widthMm: FIELD_PADDING_MM + textWidthMm,
    heightMm: top + heightMm,
    content: markup`
      <rect y="${top}" width="0.25" height="${heightMm}" fill="${colors.border}" />${content}`,
  };
}

export function layOutHeader({ title, subtitle, fields }: PageHeader, widthMm: number): Fragment {
  const fieldContents: Markup[] = [];
  let right = widthMm;
  let heightMm = MARK_SIZE_MM;
  for (const field of fields.map(layOutField).reverse()) {
    const x = right - field.widthMm;
    fieldContents.unshift(markup`<g transform="translate(${x} 0)">${field.content}</g>`);
    right = x - FIELD_PADDING_MM;
    heightMm = Math.max(heightMm, field.heightMm);
  }

  const titleX = MARK_SIZE_MM + FIELD_PADDING_MM;
  const titleTexts: StyledText[] = [
    { text: title, style: 'title' },
    { text: subtitle, style: 'secondary' },
  ];
  const titles = stackTexts(titleTexts, right - titleX, { x: titleX, y: 0 });
  const ruleY = Math.max(heightMm, titles.heightMm) + 3.6;
  return {
    heightMm: ruleY + RULE_HEIGHT_MM,
    content: [renderMark(), ...titles.content, ...fieldContents, renderRule(ruleY, widthMm)],
  };
}
