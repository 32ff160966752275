/** Every key is optional, and an omitted key is unrestricted. A misspelt key is rejected. */
import { z } from 'zod';
import { BUILDING_TYPES, ENERGY_CLASSES } from '../diagnostic';
import { PERMIT_KINDS, PERMIT_STATUSES, PROJECT_TYPES } from '../permit';
import { ZONE_TYPES } from '../zone';
import { dateRangeSchema, resolveDateRange } from './dateRange';

const areaRangeSchema = z.strictObject({
  minAreaM2: z.number().min(0).optional(),
  maxAreaM2: z.number().min(0).optional(),
});
/** Both bounds are inclusive. */
export type AreaRange = z.infer<typeof areaRangeSchema>;

export const parcelFiltersSchema = areaRangeSchema.extend({
  zoneTypes: z.array(z.enum(ZONE_TYPES)).optional(),
  /** Local zone codes as typed, separated by commas, such as `UB, 1AUa`. */
  zoneCode: z.string().optional(),
  /** 0 keeps only unbuilt parcels. */
  maxBuiltRatio: z.number().min(0).max(1).optional(),
});
export type ParcelFilters = z.infer<typeof parcelFiltersSchema>;

/** The area range is a dwelling's living area, or a building's when only buildings are selected. */
export const diagnosticFiltersSchema = areaRangeSchema.extend({
  energyClasses: z.array(z.enum(ENERGY_CLASSES)).optional(),
  dateRange: dateRangeSchema.optional(),
  buildingTypes: z.array(z.enum(BUILDING_TYPES)).optional(),
});
export type DiagnosticFilters = z.infer<typeof diagnosticFiltersSchema>;

export const permitFiltersSchema = z.strictObject({
  permitKinds: z.array(z.enum(PERMIT_KINDS)).optional(),
  dateRange: dateRangeSchema.optional(),
  permitStatuses: z.array(z.enum(PERMIT_STATUSES)).optional(),
  projectType: z.enum(PROJECT_TYPES).optional(),
  minDwellingCount: z.int().min(0).optional(),
});
export type PermitFilters = z.infer<typeof permitFiltersSchema>;

/** The filters of any one dataset. */
export type ProspectingFilters = ParcelFilters & DiagnosticFilters & PermitFilters;

function normalizeSelection<Item>(
  options: readonly Item[],
  selection: Item[] = [],
): Item[] | undefined {
  return selection.length > 0 ? options.filter((option) => selection.includes(option)) : undefined;
}

/**
 * Omits the keys that restrict nothing, such as an empty list, and puts keys and list items in a
 * fixed order, so that equivalent filters serialise identically.
 */
export function normalizeFilters(filters: ProspectingFilters): ProspectingFilters {
  const { startDate, endDate } = resolveDateRange(filters.dateRange);
  const values: Record<keyof ProspectingFilters, unknown> = {
    minAreaM2: filters.minAreaM2 || undefined,
    maxAreaM2: filters.maxAreaM2,
    zoneTypes: normalizeSelection(ZONE_TYPES, filters.zoneTypes),
    zoneCode: splitZoneCodes(filters.zoneCode).join(', ') || undefined,
    maxBuiltRatio: filters.maxBuiltRatio === 1 ? undefined : filters.maxBuiltRatio,
    energyClasses: normalizeSelection(ENERGY_CLASSES, filters.energyClasses),
    buildingTypes: normalizeSelection(BUILDING_TYPES, filters.buildingTypes),
    permitKinds: normalizeSelection(PERMIT_KINDS, filters.permitKinds),
    permitStatuses: normalizeSelection(PERMIT_STATUSES, filters.permitStatuses),
    projectType: filters.projectType,
    minDwellingCount: filters.minDwellingCount || undefined,
    dateRange: startDate || endDate ? filters.dateRange : undefined,
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

export function splitZoneCodes(zoneCode = ''): string[] {
  return zoneCode
    .split(/[,;]/)
    .map((code) => code.trim())
    .filter(Boolean);
}

export function areFiltersEqual(first: ProspectingFilters, second: ProspectingFilters): boolean {
  return JSON.stringify(normalizeFilters(first)) === JSON.stringify(normalizeFilters(second));
}

/** The two bounds of the area range count as one filter. */
export function countActiveFilters(filters: ProspectingFilters): number {
  const { minAreaM2, maxAreaM2, ...otherFilters } = normalizeFilters(filters);
  return Object.keys(otherFilters).length + (hasAreaRange({ minAreaM2, maxAreaM2 }) ? 1 : 0);
}

/** Returns the ranges whose lower bound exceeds their upper bound. */
export function findReversedRanges(filters: ProspectingFilters): ('area' | 'date')[] {
  const { minAreaM2 = 0, maxAreaM2 = Infinity } = filters;
  const { startDate, endDate } = resolveDateRange(filters.dateRange);
  const reversedRanges: ('area' | 'date')[] = [];
  if (minAreaM2 > maxAreaM2) reversedRanges.push('area');
  if (startDate && endDate && startDate > endDate) reversedRanges.push('date');
  return reversedRanges;
}

export function hasAreaRange({ minAreaM2, maxAreaM2 }: AreaRange): boolean {
  return minAreaM2 !== undefined || maxAreaM2 !== undefined;
}

export function isAreaInRange(
  areaM2: number,
  { minAreaM2 = 0, maxAreaM2 = Infinity }: AreaRange,
): boolean {
  return areaM2 >= minAreaM2 && areaM2 <= maxAreaM2;
}
