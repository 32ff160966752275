import type { ReactNode } from 'react';
import type { ProspectingCriteria } from '../../../domain/prospecting/criteria';
import type { ProspectingQuery } from '../../../domain/prospecting/query';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { useMatchingRows } from '../../../hooks/useMatchingRows';
import type { SearchState } from '../../../services/prospecting/prospectingService';
import { PresetChips } from './PresetChips';
import { ResultList } from './ResultList';
import { ResultNotes } from './ResultNotes';
import { ResultSummary } from './ResultSummary';
import { SearchStatus } from './SearchStatus';

type Props = {
  criteria: ProspectingCriteria;
  query: ProspectingQuery | null;
  state: SearchState;
  allRows: ProspectingRow[];
  showsPresets: boolean;
  showsNotes: boolean;
  onOpenSheet: (name: 'extent' | 'municipality' | 'filters' | 'sort') => void;
  onOpenMap: (row?: ProspectingRow) => void;
  onCloseSearch: () => void;
};

/** The body of the Prospecting screen: presets, summary, then the rows or why there are none. */
export function SearchResults({
  criteria,
  query,
  state,
  allRows,
  showsPresets,
  showsNotes,
  onOpenSheet,
  onOpenMap,
  onCloseSearch,
}: Props): ReactNode {
  const { rows, searchText } = useMatchingRows(allRows);
  const header = (
    <>
      {showsPresets && <PresetChips criteria={criteria} />}
      {query && rows.length > 0 && (
        <ResultSummary
          query={query}
          totalCount={allRows.length}
          matchCount={rows.length}
          onEditSort={() => onOpenSheet('sort')}
          onShowMap={() => onOpenMap()}
        />
      )}
      {showsNotes && (
        <ResultNotes criteria={criteria} result={state.status === 'ready' ? state : null} />
      )}
    </>
  );

  return (
    <ResultList
      dataset={criteria.dataset}
      rows={rows}
      header={header}
      emptyState={
        <SearchStatus
          query={query}
          state={state}
          searchText={searchText}
          onOpenSheet={onOpenSheet}
          onCloseSearch={onCloseSearch}
        />
      }
      onRowPress={onOpenMap}
    />
  );
}
