import type { LatLon } from './geo';
import type { RowAddress } from './prospecting/rowAddress';

export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export type EnergyClass = (typeof ENERGY_CLASSES)[number];
export type EnergyClassCounts = Record<EnergyClass, number>;

export const BUILDING_TYPES = ['house', 'flat', 'building'] as const;
export type BuildingType = (typeof BUILDING_TYPES)[number];

/** An energy performance diagnostic (DPE) of an existing dwelling or residential building. */
export type Diagnostic = {
  /** The 13-character ADEME number. */
  id: string;
  energyClass: EnergyClass;
  emissionsClass: EnergyClass | null;
  date: string;
  buildingType: BuildingType | null;
  /** The area of the whole building when `buildingType` is `building`. */
  livingAreaM2: number | null;
  /** Primary energy per year. */
  consumptionKwhPerM2: number | null;
  /** `avant 1948` has only `endYear`, and `après 2021` only `startYear`. */
  constructionPeriod: { startYear: number | null; endYear: number | null } | null;
  /** The older diagnostic that this one replaces. */
  replacedId: string | null;
  address: RowAddress;
  point: LatLon | null;
};

/** Independent diagnostics of one dwelling are not linked, so a shared address removes nothing. */
export function removeSupersededDiagnostics(diagnostics: Diagnostic[]): Diagnostic[] {
  const replacedIds = new Set<string>();
  for (const { id, replacedId } of diagnostics) {
    if (replacedId !== null && replacedId !== id) replacedIds.add(replacedId);
  }
  return diagnostics.filter(({ id }) => !replacedIds.has(id));
}

/** Sums every class when `energyClasses` is omitted. */
export function sumClassCounts(
  counts: EnergyClassCounts,
  energyClasses: readonly EnergyClass[] = ENERGY_CLASSES,
): number {
  let total = 0;
  for (const energyClass of energyClasses) total += counts[energyClass];
  return total;
}
