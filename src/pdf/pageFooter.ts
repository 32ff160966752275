import type { Localization } from '../i18n/localization';
import { colors } from '../theme';
import { markup, type Markup } from './markup';
import { renderLines, renderText } from './text';
import { wrapText } from './textMetrics';
import { TEXT_STYLES } from './textStyles';

const TEXT_TOP_MM = 2.4;
const PAGE_NUMBER_WIDTH_MM = 24;

/** `editionDate` is an ISO date, absent or null when the source does not publish one. */
export type SourceCredit = { name: string; editionDate?: string | null };

export type PageFooter = {
  sources: SourceCredit[];
  /** An ISO timestamp. */
  retrievedAt: string;
  /** Follows the sentence that says that the document is not official. */
  disclaimer?: string;
};

type FooterLayout = {
  heightMm: number;
  renderFooter(pageNumber: number, pageCount: number): Markup;
};

function describeSources(footer: PageFooter, { t, formatDate }: Localization): string {
  const credits = footer.sources.map(({ name, editionDate }) =>
    editionDate
      ? t('pdf.footer.edition', { name, date: formatDate(editionDate, 'numeric') })
      : name,
  );
  return t('pdf.footer.sources', {
    count: credits.length,
    sources: credits.join(t('pdf.footer.sourceSeparator')),
    date: formatDate(footer.retrievedAt, 'numeric'),
  });
}

export function layOutFooter(
  footer: PageFooter,
  widthMm: number,
  localization: Localization,
): FooterLayout {
  const { t } = localization;
  const paragraphs = [
    describeSources(footer, localization),
    `${t('pdf.footer.notOfficial')} ${footer.disclaimer ?? ''}`,
  ];
  const lines = wrapText(paragraphs.join('\n'), 'small', widthMm - PAGE_NUMBER_WIDTH_MM);
  const { lineHeightMm } = TEXT_STYLES.small;
  const heightMm = TEXT_TOP_MM + lines.length * lineHeightMm;
  const content = markup`
    <rect width="${widthMm}" height="0.25" fill="${colors.border}" />
    ${renderLines(lines, 'small', { x: 0, y: TEXT_TOP_MM })}`;

  return {
    heightMm,
    renderFooter(pageNumber, pageCount) {
      const text = `${t('common.appName')} · ${pageNumber} / ${pageCount}`;
      const y = heightMm - lineHeightMm / 2;
      return markup`${content}${renderText(text, 'strongSmall', { x: widthMm, y, anchor: 'end' })}`;
    },
  };
}
