import { mapInTimeSlices } from '../domain/scheduling';
import type { Localization } from '../i18n/localization';
import { layOutBlock, type Block } from './blocks/block';
import { markup, type Markup } from './markup';
import { layOutFooter, type PageFooter } from './pageFooter';
import { getContentWidth, PAGE_MARGIN_MM, PAGE_SIZES, type Orientation } from './pageGeometry';
import { layOutHeader, type PageHeader } from './pageHeader';
import { BLOCK_GAP_MM, paginateFragments, type Fragment } from './pagination';
import { renderTextStyleSheet } from './text';

const BOTTOM_MARGIN_MM = 7;

export type PdfContent = {
  orientation: Orientation;
  header: PageHeader;
  blocks: Block[];
  footer: PageFooter;
};

function positionContent(content: Markup | Markup[], y: number): Markup {
  return markup`<g transform="translate(${PAGE_MARGIN_MM} ${y})">${content}</g>`;
}

/**
 * WebKit prints CSS millimetres 6.75 % too large and ignores `@page`. An SVG that fills the width
 * of the sheet has the same scale on both engines, so each page is one.
 */
function renderHtml(title: string, language: string, pages: Markup[]): Markup {
  return markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page { margin: 0; }
          body { margin: 0; font-family: Helvetica, Arial, Roboto, sans-serif; }
          text { text-rendering: geometricPrecision; font-variant-ligatures: none; }
          .page { display: block; width: 100%; }
          .page + .page { break-before: page; }
          ${renderTextStyleSheet()}
        </style>
      </head>
      <body>${pages}</body>
    </html>`;
}

/** Lays out and paginates `content` in time slices. Returns the HTML for the print engine. */
export async function renderPages(
  content: PdfContent,
  localization: Localization,
  signal?: AbortSignal,
): Promise<string> {
  const pageSize = PAGE_SIZES[content.orientation];
  const widthMm = getContentWidth(content.orientation);
  const header = layOutHeader(content.header, widthMm);
  const footer = layOutFooter(content.footer, widthMm, localization);
  const bodyTop = PAGE_MARGIN_MM + header.heightMm + BLOCK_GAP_MM;
  const footerTop = pageSize.heightMm - BOTTOM_MARGIN_MM - footer.heightMm;

  let fragments: Fragment[] = [];
  for (const block of content.blocks) {
    const previous = fragments.at(-1);
    // A legend starts on the page of the figure that it explains.
    if (previous && block.kind === 'legend') previous.keepWithNext = true;
    fragments = fragments.concat(await layOutBlock(block, { widthMm, localization, signal }));
  }
  const bodies = paginateFragments(fragments, footerTop - BLOCK_GAP_MM / 2 - bodyTop);

  const pages = await mapInTimeSlices(
    [...bodies.entries()],
    ([pageIndex, body]) => markup`
      <svg class="page" viewBox="0 0 ${pageSize.widthMm} ${pageSize.heightMm}">
        ${positionContent(header.content, PAGE_MARGIN_MM)}
        ${body.map(({ fragment, y }) => positionContent(fragment.content, bodyTop + y))}
        ${positionContent(footer.renderFooter(pageIndex + 1, bodies.length), footerTop)}
      </svg>`,
    signal,
  );
  return renderHtml(content.header.title, localization.language, pages).toString();
}
