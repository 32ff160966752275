import type { MultiPolygon } from './geo';

export const ZONE_TYPES = ['U', 'AU', 'A', 'N'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export type SectorType = 'open' | 'activities' | 'closed' | 'nationalRules';

/** A `pdf` opens in the app's viewer, and a `web` link in the browser. `url` is always HTTPS. */
export type RegulationLink = { kind: 'pdf' | 'web'; url: string };

type PlanArea = {
  /** The local code, such as `UBa`. It does not determine `type`. */
  code: string;
  label: string | null;
  /** The Géoportail de l'urbanisme id of the plan version that defines the area. */
  planId: string | null;
  regulationLink: RegulationLink | null;
  geometry: MultiPolygon;
};

/** A zone of a PLU, PLUi or similar plan. `type` is null for a value outside the standard. */
export type Zone = PlanArea & { kind: 'zone'; type: ZoneType | null };

/** A sector of a carte communale. */
export type Sector = PlanArea & { kind: 'sector'; type: SectorType | null };
