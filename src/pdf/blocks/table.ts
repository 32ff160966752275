import { mapInTimeSlices } from '../../domain/scheduling';
import { colors } from '../../theme';
import { BLOCK_GAP_MM, type Fragment } from '../pagination';
import { layOutRow, type Cell, type ColumnLayout } from './tableRow';

const DETAIL_LABEL_WIDTH_MM = 52;

/** Columns share the page width in proportion to `weight`. */
type Column = { title: string; weight: number; align?: ColumnLayout['align'] };

export type Table = { columns: Column[]; rows: { cells: Cell[]; isHighlighted?: boolean }[] };

export type Detail = { label: string; value: Cell };

function layOutColumns(columns: Column[], tableWidthMm: number): ColumnLayout[] {
  let totalWeight = 0;
  for (const { weight } of columns) totalWeight += weight;
  const layouts: ColumnLayout[] = [];
  let x = 0;
  for (const { weight, align } of columns) {
    const widthMm = (tableWidthMm * weight) / totalWeight;
    layouts.push({ x, widthMm, align });
    x += widthMm;
  }
  return layouts;
}

export async function layOutTable(
  { columns, rows }: Table,
  widthMm: number,
  signal?: AbortSignal,
): Promise<Fragment[]> {
  const layouts = layOutColumns(columns, widthMm);
  const titles = columns.map(({ title }): Cell => ({
    text: title,
    isStrong: true,
    colors: { text: colors.onDark },
  }));
  const [header] = layOutRow(titles, layouts, colors.navy);
  if (!header) throw new RangeError('columns.length must be at least 1, received 0');

  const rowFragments = await mapInTimeSlices(
    rows,
    ({ cells, isHighlighted }) => {
      const fragments = layOutRow(cells, layouts, isHighlighted ? colors.goldTint : undefined);
      return fragments.map((fragment) => ({ ...fragment, repeatedHeader: header }));
    },
    signal,
  );
  const body: Fragment[] = rowFragments.flat();
  // Neither the first row nor the last is left alone on a page.
  const leadingFragments = body.slice(0, -1);
  for (const fragment of [leadingFragments[0], leadingFragments.at(-1)]) {
    if (fragment) fragment.keepWithNext = true;
  }
  return [{ ...header, gapBeforeMm: BLOCK_GAP_MM, keepWithNext: true }, ...body];
}

/** Lays out a label–value list. */
export function layOutDetails(items: Detail[], widthMm: number): Fragment[] {
  const columns = [
    { x: 0, widthMm: DETAIL_LABEL_WIDTH_MM },
    { x: DETAIL_LABEL_WIDTH_MM, widthMm: widthMm - DETAIL_LABEL_WIDTH_MM },
  ];
  const [first, ...others] = items.flatMap(({ label, value }) =>
    layOutRow([{ text: label, colors: { text: colors.textMuted } }, value], columns),
  );
  return first ? [{ ...first, gapBeforeMm: BLOCK_GAP_MM / 2 }, ...others] : [];
}
