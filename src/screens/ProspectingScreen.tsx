import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ExportSheet } from '../components/exports/ExportSheet';
import { Screen } from '../components/layout/Screen';
import { CriteriaBar } from '../components/prospecting/CriteriaBar';
import { ExtentPicker } from '../components/prospecting/ExtentPicker';
import { FilterSheet } from '../components/prospecting/filters/FilterSheet';
import { PresetChips } from '../components/prospecting/list/PresetChips';
import { ResultList } from '../components/prospecting/list/ResultList';
import { ResultNotes } from '../components/prospecting/list/ResultNotes';
import { ResultSummary } from '../components/prospecting/list/ResultSummary';
import { SearchStatus } from '../components/prospecting/list/SearchStatus';
import { ResultsMap } from '../components/prospecting/map/ResultsMap';
import { ResultSearchField } from '../components/prospecting/ResultSearchField';
import { SortSheet } from '../components/prospecting/SortSheet';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { buildQuery } from '../domain/prospecting/criteria';
import type { ProspectingRow } from '../domain/prospecting/rows';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useLocalization } from '../hooks/useLocalization';
import { useProspectingSearch } from '../hooks/useProspectingSearch';
import { useServices } from '../hooks/useServices';

type SheetName = 'extent' | 'municipality' | 'filters' | 'sort' | 'export';

export function ProspectingScreen(): ReactNode {
  const { t } = useLocalization();
  const criteria = useStore(useServices().stores.prospecting);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [mapView, setMapView] = useState<{ initialRowId?: string } | null>(null);
  // Null while the search field is closed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const searchText = useDeferredValue(typedText?.trim() ?? '');
  const query = useMemo(() => buildQuery(criteria), [criteria]);
  const { state, rows } = useProspectingSearch(query, searchText);
  const result = state.status === 'ready' ? state : null;
  const hasRows = query !== null && result !== null && rows.length > 0;
  const isSearchOpen = typedText !== null;
  const isTyping = isSearchOpen && isKeyboardVisible;

  const openMap = useCallback((row?: ProspectingRow) => {
    Keyboard.dismiss();
    setMapView({ initialRowId: row?.id });
  }, []);

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function closeSheet(): void {
    setSheetName(null);
  }

  function closeSearch(): void {
    setTypedText(null);
  }

  const searchButton = (hasRows || isSearchOpen) && (
    <IconButton
      variant="onDark"
      icon={isSearchOpen ? 'close' : 'search'}
      label={t(`prospecting.search.${isSearchOpen ? 'close' : 'open'}`)}
      onPress={() => setTypedText(isSearchOpen ? null : '')}
    />
  );

  const headerContent = isSearchOpen ? (
    <ResultSearchField text={typedText} onChangeText={setTypedText} onClose={closeSearch} />
  ) : (
    <CriteriaBar
      criteria={criteria}
      onEditExtent={() => openSheet('extent')}
      onEditFilters={() => openSheet('filters')}
    />
  );

  const listHeader = (
    <>
      {!isSearchOpen && <PresetChips criteria={criteria} />}
      {hasRows && (
        <ResultSummary
          query={query}
          totalCount={result.rows.length}
          matchCount={rows.length}
          onEditSort={() => openSheet('sort')}
          onShowMap={() => openMap()}
        />
      )}
      {!isTyping && <ResultNotes criteria={criteria} result={result} />}
    </>
  );

  const exportButton = hasRows && (
    <Button
      icon="download-outline"
      label={t('prospecting.export', { count: rows.length })}
      onPress={() => openSheet('export')}
    />
  );

  const overlay = (
    <>
      {hasRows && mapView && (
        <ResultsMap
          query={query}
          rows={rows}
          initialRowId={mapView.initialRowId}
          footer={exportButton}
          isCovered={sheetName !== null}
          onClose={() => setMapView(null)}
        />
      )}
      {(sheetName === 'extent' || sheetName === 'municipality') && (
        <ExtentPicker offersMapView={sheetName === 'extent'} onClose={closeSheet} />
      )}
      {sheetName === 'filters' && <FilterSheet criteria={criteria} onClose={closeSheet} />}
      {hasRows && sheetName === 'sort' && <SortSheet query={query} onClose={closeSheet} />}
      {hasRows && sheetName === 'export' && (
        <ExportSheet
          query={query}
          rows={rows}
          searchText={searchText}
          retrievedAt={result.retrievedAt}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('prospecting.title')}
      subtitle={t('prospecting.subtitle')}
      headerAction={searchButton}
      headerContent={headerContent}
      footer={!isTyping && exportButton}
      overlay={overlay}
      isCovered={sheetName !== null || (hasRows && mapView !== null)}
    >
      <ResultList
        dataset={criteria.dataset}
        rows={rows}
        header={listHeader}
        emptyState={
          <SearchStatus
            query={query}
            state={state}
            searchText={searchText}
            onOpenSheet={openSheet}
            onCloseSearch={closeSearch}
          />
        }
        onRowPress={openMap}
      />
    </Screen>
  );
}
