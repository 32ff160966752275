import { z } from 'zod';
import { findInteriorPoint } from '../geometry';
import type { Parcel } from '../parcel';
import { formatParcelLabel } from '../parcelReference';
import { normalizeFilters, type ProspectingFilters } from './filters';
import { DATASETS, LIST_SETTINGS_SCHEMAS, SORTS, type ProspectingQuery, type Sort } from './query';
import { searchExtentSchema } from './searchExtent';

/** The datasets share the extent, and each keeps its own filters and sort. */
export const prospectingCriteriaSchema = z.object({
  dataset: z.enum(DATASETS),
  /** Null until the user chooses one. */
  extent: searchExtentSchema.nullable(),
  ...LIST_SETTINGS_SCHEMAS,
});
export type ProspectingCriteria = z.infer<typeof prospectingCriteriaSchema>;

export const DEFAULT_PROSPECTING_CRITERIA: ProspectingCriteria = {
  dataset: 'parcels',
  extent: null,
  parcels: { filters: {}, sort: SORTS.parcels[0] },
  diagnostics: { filters: {}, sort: SORTS.diagnostics[0] },
  permits: { filters: {}, sort: SORTS.permits[0] },
};

/** Returns the query of the current dataset; null without an extent. */
export function buildQuery(criteria: ProspectingCriteria): ProspectingQuery | null {
  const { dataset, extent } = criteria;
  if (!extent) return null;
  switch (dataset) {
    case 'parcels':
      return { dataset, extent, ...criteria.parcels };
    case 'diagnostics':
      return { dataset, extent, ...criteria.diagnostics };
    case 'permits':
      return { dataset, extent, ...criteria.permits };
  }
}

/** Changes the current dataset's settings. Throws for a filter or sort of another dataset. */
export function updateListSettings(
  criteria: ProspectingCriteria,
  changes: { filters?: ProspectingFilters; sort?: Sort },
): ProspectingCriteria {
  const { dataset } = criteria;
  const { filters = criteria[dataset].filters, sort = criteria[dataset].sort } = changes;
  const settings = { filters: normalizeFilters(filters), sort };
  return { ...criteria, [dataset]: LIST_SETTINGS_SCHEMAS[dataset].parse(settings) };
}

/** Clears the permit filters, so that the list has every permit around `parcel`. */
export function selectPermitsNearby(
  criteria: ProspectingCriteria,
  parcel: Parcel,
): ProspectingCriteria {
  return {
    ...criteria,
    dataset: 'permits',
    extent: {
      kind: 'nearby',
      center: findInteriorPoint(parcel.geometry),
      parcelLabel: formatParcelLabel(parcel),
      municipalityName: parcel.municipality,
    },
    permits: DEFAULT_PROSPECTING_CRITERIA.permits,
  };
}
