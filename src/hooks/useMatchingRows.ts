import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { filterRowsByText } from '../domain/prospecting/rowList';
import type { ProspectingRow } from '../domain/prospecting/rows';
import { useServices } from './useServices';

/** Applies the text search to `allRows`. Only the components that call it render on a keystroke. */
export function useMatchingRows(allRows: ProspectingRow[]): {
  rows: ProspectingRow[];
  searchText: string;
} {
  const typedText = useStore(useServices().stores.resultSearchText);
  const searchText = useDeferredValue(typedText?.trim() ?? '');
  const rows = useMemo(() => filterRowsByText(allRows, searchText), [allRows, searchText]);
  return { rows, searchText };
}
