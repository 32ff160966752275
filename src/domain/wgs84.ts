import { toRadians, type PlanarPoint } from './geo';

export const SEMI_MAJOR_AXIS_M = 6_378_137;
export const FLATTENING = 1 / 298.257223563;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

/**
 * Returns the ground length of one degree of longitude (`x`) and of latitude (`y`) at `lat`.
 * Multiplying degree offsets by it gives a local plane in metres.
 */
export function getMetersPerDegree(lat: number): PlanarPoint {
  const latRadians = toRadians(lat);
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(latRadians) ** 2;
  const primeVerticalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (primeVerticalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  return {
    x: toRadians(1) * primeVerticalRadiusM * Math.cos(latRadians),
    y: toRadians(1) * meridianRadiusM,
  };
}
