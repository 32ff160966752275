import { computeBuiltFootprint, type Building } from './building';
import type { MultiPolygon } from './geo';
import { findInteriorPoint, isPointInGeometry } from './geometry';
import type { LandUse, ParcelTransactions } from './transaction';
import type { Verifiable } from './verifiable';

/** A lieu-dit: a named area of the cadastral plan. */
export type Locality = { name: string | null; geometry: MultiPolygon };

/** The open data has no registered area and no land use for a subdivision. */
export type FiscalSubdivision = {
  letter: string | null;
  measuredAreaM2: number;
  geometry: MultiPolygon;
};

export type BuiltFootprint = { totalM2: number; permanentM2: number; lightM2: number };

/** `none` also stands for sales that state no land use, such as those of flats. */
export type LastSaleLandUse =
  { status: 'notCovered' | 'none' } | { status: 'known'; date: string; landUses: LandUse[] };

/** What the statement adds to the fields and the addresses of the parcel. It names no owner. */
export type MatrixReport = {
  measuredAreaM2: number;
  /** Null where no lieu-dit is mapped. */
  localityName: Verifiable<string | null>;
  subdivisions: Verifiable<FiscalSubdivision[]>;
  builtFootprint: Verifiable<BuiltFootprint>;
  landUse: Verifiable<LastSaleLandUse>;
};

export function findLocalityName(
  parcelGeometry: MultiPolygon,
  localities: Locality[],
): string | null {
  const point = findInteriorPoint(parcelGeometry);
  return localities.find((locality) => isPointInGeometry(point, locality.geometry))?.name ?? null;
}

export function computeFootprintByKind(
  parcelGeometry: MultiPolygon,
  buildings: Building[],
): BuiltFootprint {
  const permanentBuildings = buildings.filter((building) => building.kind === 'permanent');
  const totalM2 = computeBuiltFootprint(parcelGeometry, buildings);
  const permanentM2 = computeBuiltFootprint(parcelGeometry, permanentBuildings);
  return { totalM2, permanentM2, lightM2: Math.max(0, totalM2 - permanentM2) };
}

/** Returns the land uses of the parcel in the latest transaction that states them. */
export function findLastSaleLandUse(
  history: ParcelTransactions,
  parcelId: string,
): LastSaleLandUse {
  if (history.status === 'notCovered') return history;
  for (const { date, parcels } of history.transactions) {
    const landUses = parcels.find((parcel) => parcel.id === parcelId)?.landUses ?? [];
    if (landUses.length > 0) return { status: 'known', date, landUses };
  }
  return { status: 'none' };
}
