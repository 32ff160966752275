import { computeCoveredArea } from './clipping';
import type { MultiPolygon } from './geo';

/** Smaller overlaps are drawing errors along a boundary shared with a neighbour's building. */
const MIN_FOOTPRINT_M2 = 5;

export type Building = { kind: 'permanent' | 'light'; geometry: MultiPolygon };

/**
 * Returns the area in m² of `parcelGeometry` under `buildings`. The cadastre merges adjoining
 * buildings across parcels, so they are clipped rather than assigned to one parcel.
 */
export function computeBuiltFootprint(parcelGeometry: MultiPolygon, buildings: Building[]): number {
  const geometries = buildings.map((building) => building.geometry);
  const footprintM2 = computeCoveredArea(parcelGeometry, geometries);
  return footprintM2 < MIN_FOOTPRINT_M2 ? 0 : footprintM2;
}
