import { ENERGY_CLASSES } from '../diagnostic';
import { getFloorArea } from '../permit';
import { compareText, createTextMatcher } from '../text';
import type { Sort } from './query';
import type { ProspectingRow } from './rows';

/** Below every real value, so that rows without one come last. */
const UNKNOWN_VALUE = -1;

/** Returns the value by which `row` is ordered, largest first. */
function getSortValue(row: ProspectingRow, sort: Sort): number {
  if (sort === 'street') return 0;
  switch (row.dataset) {
    case 'parcels':
      // Footprints are unknown for a whole list or not at all.
      return sort === 'unbuiltArea' && row.footprint
        ? row.footprint.unbuiltAreaM2
        : row.area.areaM2;
    case 'diagnostics':
      if (sort === 'worstClass') return ENERGY_CLASSES.indexOf(row.diagnostic.energyClass);
      if (sort === 'area') return row.diagnostic.livingAreaM2 ?? UNKNOWN_VALUE;
      return Date.parse(row.diagnostic.date);
    case 'permits':
      if (sort === 'floorArea') return getFloorArea(row.permit) ?? UNKNOWN_VALUE;
      return Date.parse(row.permit.date);
  }
}

/** Returns a sorted copy. Ties are in street order, then in id order. */
export function sortRows<Row extends ProspectingRow>(rows: Row[], sort: Sort): Row[] {
  const entries = rows.map((row) => ({ row, value: getSortValue(row, sort) }));
  entries.sort(
    (first, second) =>
      second.value - first.value ||
      compareText(first.row.streetSortKey, second.row.streetSortKey) ||
      compareText(first.row.id, second.row.id),
  );
  return entries.map((entry) => entry.row);
}

/** Keeps the rows that contain every word of `searchText`, ignoring case and accents. */
export function filterRowsByText<Row extends ProspectingRow>(
  rows: Row[],
  searchText: string,
): Row[] {
  if (searchText.trim() === '') return rows;
  const isMatch = createTextMatcher(searchText);
  return rows.filter((row) => isMatch(row.searchableText));
}
