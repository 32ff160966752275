import { z } from 'zod';
import {
  diagnosticFiltersSchema,
  normalizeFilters,
  parcelFiltersSchema,
  permitFiltersSchema,
} from './filters';
import { searchExtentSchema } from './searchExtent';

export const DATASETS = ['parcels', 'diagnostics', 'permits'] as const;
export type Dataset = (typeof DATASETS)[number];

/** The first sort of each dataset is its default. */
export const SORTS = {
  parcels: ['unbuiltArea', 'area', 'street'],
  diagnostics: ['newest', 'worstClass', 'area', 'street'],
  permits: ['newest', 'floorArea', 'street'],
} as const;
export type Sort = (typeof SORTS)[Dataset][number];

export const LIST_SETTINGS_SCHEMAS = {
  parcels: z.object({ filters: parcelFiltersSchema, sort: z.enum(SORTS.parcels) }),
  diagnostics: z.object({ filters: diagnosticFiltersSchema, sort: z.enum(SORTS.diagnostics) }),
  permits: z.object({ filters: permitFiltersSchema, sort: z.enum(SORTS.permits) }),
};

const extent = searchExtentSchema;

export const prospectingQuerySchema = z.discriminatedUnion('dataset', [
  LIST_SETTINGS_SCHEMAS.parcels.extend({ dataset: z.literal('parcels'), extent }),
  LIST_SETTINGS_SCHEMAS.diagnostics.extend({ dataset: z.literal('diagnostics'), extent }),
  LIST_SETTINGS_SCHEMAS.permits.extend({ dataset: z.literal('permits'), extent }),
]);
export type ProspectingQuery = z.infer<typeof prospectingQuerySchema>;

/** Queries with the same key have the same rows. The sort is not part of it. */
export function getResultKey(query: ProspectingQuery): string {
  return JSON.stringify([query.dataset, query.extent, normalizeFilters(query.filters)]);
}
