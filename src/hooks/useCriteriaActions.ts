import type { Parcel } from '../domain/parcel';
import {
  selectPermitsNearby,
  updateListSettings,
  type ProspectingCriteria,
} from '../domain/prospecting/criteria';
import type { ProspectingFilters } from '../domain/prospecting/filters';
import type { Dataset, Sort } from '../domain/prospecting/query';
import type { SearchExtent } from '../domain/prospecting/searchExtent';
import type { Suggestion } from '../domain/prospecting/suggestion';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

type CriteriaActions = {
  setDataset: (dataset: Dataset) => void;
  setExtent: (extent: SearchExtent) => void;
  setFilters: (filters: ProspectingFilters) => void;
  setSort: (sort: Sort) => void;
  applySuggestion: (suggestion: Suggestion) => void;
  setPermitsNearby: (parcel: Parcel) => void;
};

/** Changes the stored prospecting criteria. A failed write shows in a toast. */
export function useCriteriaActions(): CriteriaActions {
  const { stores } = useServices();
  const reportError = useReportError();

  function updateCriteria(updater: (criteria: ProspectingCriteria) => ProspectingCriteria): void {
    stores.prospecting.update(updater).catch(reportError);
  }

  return {
    setDataset: (dataset) => updateCriteria((criteria) => ({ ...criteria, dataset })),
    setExtent: (extent) => updateCriteria((criteria) => ({ ...criteria, extent })),
    setFilters: (filters) =>
      updateCriteria((criteria) => updateListSettings(criteria, { filters })),
    setSort: (sort) => updateCriteria((criteria) => updateListSettings(criteria, { sort })),
    applySuggestion: ({ extent, filters }) =>
      updateCriteria((criteria) => updateListSettings({ ...criteria, extent }, { filters })),
    setPermitsNearby(parcel) {
      stores.resultSearchText.setState(null, true);
      updateCriteria((criteria) => selectPermitsNearby(criteria, parcel));
    },
  };
}
