import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ExportSheet } from '../components/exports/ExportSheet';
import { Screen } from '../components/layout/Screen';
import { CriteriaBar } from '../components/prospecting/CriteriaBar';
import { ExportButton } from '../components/prospecting/ExportButton';
import { ExtentPicker } from '../components/prospecting/ExtentPicker';
import { FilterSheet } from '../components/prospecting/filters/FilterSheet';
import { SearchResults } from '../components/prospecting/list/SearchResults';
import { ResultsMap } from '../components/prospecting/map/ResultsMap';
import { ResultSearchField } from '../components/prospecting/ResultSearchField';
import { SortSheet } from '../components/prospecting/SortSheet';
import { useProspectingSearch } from '../components/prospecting/useProspectingSearch';
import { IconButton } from '../components/ui/IconButton';
import { buildQuery } from '../domain/prospecting/criteria';
import type { ProspectingRow } from '../domain/prospecting/rows';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useLocalization } from '../hooks/useLocalization';
import { useServices } from '../hooks/useServices';

type SheetName = 'extent' | 'municipality' | 'filters' | 'sort' | 'export';

export function ProspectingScreen(): ReactNode {
  const { t } = useLocalization();
  const { stores } = useServices();
  const criteria = useStore(stores.prospecting);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [mapView, setMapView] = useState<{ initialRowId?: string } | null>(null);
  const isSearchOpen = useStore(stores.resultSearchText, (text) => text !== null);
  const query = useMemo(() => buildQuery(criteria), [criteria]);
  const { state, rows } = useProspectingSearch(query);
  const hasRows = query !== null && state.status === 'ready' && rows.length > 0;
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
    stores.resultSearchText.setState(null, true);
  }

  const searchButton = (hasRows || isSearchOpen) && (
    <IconButton
      variant="onDark"
      icon={isSearchOpen ? 'close' : 'search'}
      label={t(`prospecting.search.${isSearchOpen ? 'close' : 'open'}`)}
      onPress={() => stores.resultSearchText.setState(isSearchOpen ? null : '', true)}
    />
  );

  const headerContent = isSearchOpen ? (
    <ResultSearchField onClose={closeSearch} />
  ) : (
    <CriteriaBar
      criteria={criteria}
      onEditExtent={() => openSheet('extent')}
      onEditFilters={() => openSheet('filters')}
    />
  );

  const exportButton = hasRows && (
    <ExportButton allRows={rows} onPress={() => openSheet('export')} />
  );

  const overlay = (
    <>
      {hasRows && mapView && (
        <ResultsMap
          query={query}
          allRows={rows}
          initialRowId={mapView.initialRowId}
          footer={exportButton}
          isCovered={sheetName !== null}
          onClose={() => setMapView(null)}
        />
      )}
      {(sheetName === 'extent' || sheetName === 'municipality') && (
        <ExtentPicker showsCurrentViewRow={sheetName === 'extent'} onClose={closeSheet} />
      )}
      {sheetName === 'filters' && <FilterSheet criteria={criteria} onClose={closeSheet} />}
      {hasRows && sheetName === 'sort' && <SortSheet query={query} onClose={closeSheet} />}
      {hasRows && sheetName === 'export' && (
        <ExportSheet
          query={query}
          allRows={rows}
          retrievedAt={state.retrievedAt}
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
      <SearchResults
        criteria={criteria}
        query={query}
        state={state}
        allRows={rows}
        showsPresets={!isSearchOpen}
        showsNotes={!isTyping}
        onOpenSheet={openSheet}
        onOpenMap={openMap}
        onCloseSearch={closeSearch}
      />
    </Screen>
  );
}
