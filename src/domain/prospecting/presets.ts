import { areFiltersEqual, normalizeFilters, type ProspectingFilters } from './filters';
import type { Dataset } from './query';

export const PRESETS = {
  parcels: ['barelyBuilt', 'unbuiltUrbanLand', 'landReserves'],
  diagnostics: ['classesFG', 'last30Days', 'housesFG'],
  permits: ['worksNotStarted', 'newHomes', 'worksInProgress', 'developments', 'demolitions'],
} as const;
export type Preset = (typeof PRESETS)[Dataset][number];

const PRESET_FILTERS: Record<Preset, ProspectingFilters> = {
  barelyBuilt: { minAreaM2: 800, maxBuiltRatio: 0.15 },
  unbuiltUrbanLand: { zoneTypes: ['U'], maxBuiltRatio: 0 },
  landReserves: { zoneTypes: ['AU'], minAreaM2: 2000 },
  classesFG: { energyClasses: ['F', 'G'] },
  last30Days: { dateRange: { kind: 'relative', period: 'last30Days' } },
  housesFG: { energyClasses: ['F', 'G'], buildingTypes: ['house'] },
  worksNotStarted: { permitStatuses: ['granted'] },
  newHomes: { projectType: 'newBuilding', minDwellingCount: 1 },
  worksInProgress: { permitStatuses: ['started'] },
  developments: { permitKinds: ['PA'] },
  demolitions: { permitKinds: ['PD'] },
};

/** A preset controls either the date range or every other filter, so the two kinds combine. */
function replaceControlledFilters(
  filters: ProspectingFilters,
  preset: Preset,
  replacement: ProspectingFilters,
): ProspectingFilters {
  if (PRESET_FILTERS[preset].dateRange) return { ...filters, dateRange: replacement.dateRange };
  return { ...replacement, dateRange: filters.dateRange };
}

export function isPresetActive(filters: ProspectingFilters, preset: Preset): boolean {
  return areFiltersEqual(
    filters,
    replaceControlledFilters(filters, preset, PRESET_FILTERS[preset]),
  );
}

/** Sets the filters of `preset`, or clears them when it is active. */
export function togglePreset(filters: ProspectingFilters, preset: Preset): ProspectingFilters {
  const replacement = isPresetActive(filters, preset) ? {} : PRESET_FILTERS[preset];
  return normalizeFilters(replaceControlledFilters(filters, preset, replacement));
}
