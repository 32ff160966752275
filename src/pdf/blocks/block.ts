import type { Localization } from '../../i18n/localization';
import type { Tone } from '../../theme/printColors';
import { layOutMapFigure, type MapFigure } from '../map/mapFigure';
import type { Markup } from '../markup';
import { BLOCK_GAP_MM, type Fragment } from '../pagination';
import { layOutCards, type KeyFigure } from './cards';
import { layOutLegend, type LegendItem } from './legend';
import { layOutDetails, layOutTable, type Detail, type Table } from './table';
import { layOutHeading, layOutNote } from './textBlocks';

/** What a template lists, from top to bottom. Every string is plain text. */
export type Block =
  | { kind: 'cards'; cards: KeyFigure[] }
  | ({ kind: 'map' } & MapFigure)
  | { kind: 'legend'; items: LegendItem[] }
  | { kind: 'heading'; text: string; caption?: string }
  /** A tinted remark. The default tone suits "No data available". */
  | { kind: 'note'; text: string; tone?: Tone }
  | { kind: 'details'; items: Detail[] }
  | ({ kind: 'table' } & Table)
  /** Free SVG such as a chart, as wide as `getContentWidth`. It is never split. */
  | { kind: 'graphic'; heightMm: number; content: Markup };

type LayoutOptions = { widthMm: number; localization: Localization; signal?: AbortSignal };

export async function layOutBlock(
  block: Block,
  { widthMm, localization, signal }: LayoutOptions,
): Promise<Fragment[]> {
  switch (block.kind) {
    case 'cards':
      return [layOutCards(block.cards, widthMm)];
    case 'map':
      return [await layOutMapFigure(block, localization, signal)];
    case 'legend':
      return layOutLegend(block.items, widthMm);
    case 'heading':
      return layOutHeading(block.text, widthMm, block.caption);
    case 'note':
      return layOutNote(block.text, block.tone ?? 'neutral', widthMm);
    case 'details':
      return layOutDetails(block.items, widthMm);
    case 'table':
      return layOutTable(block, widthMm, signal);
    case 'graphic':
      return [{ content: block.content, heightMm: block.heightMm, gapBeforeMm: BLOCK_GAP_MM }];
  }
}
