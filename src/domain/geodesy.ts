/**
 * Lengths and areas on the WGS84 ellipsoid. Greek variable names follow the two sources:
 * - T. Vincenty, "Direct and inverse solutions of geodesics on the ellipsoid", 1975.
 * - C. Karney, "Algorithms for geodesics", 2013, section 6 (area).
 */
import { toRadians, type LatLon } from './geo';
import { ECCENTRICITY_SQUARED, FLATTENING, SEMI_MAJOR_AXIS_M } from './wgs84';

const SEMI_MINOR_AXIS_M = SEMI_MAJOR_AXIS_M * (1 - FLATTENING);
const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
const SECOND_ECCENTRICITY_SQUARED = ECCENTRICITY_SQUARED / (1 - ECCENTRICITY_SQUARED);
const AUTHALIC_RADIUS_SQUARED_M2 =
  (SEMI_MAJOR_AXIS_M ** 2 + (SEMI_MINOR_AXIS_M ** 2 * Math.atanh(ECCENTRICITY)) / ECCENTRICITY) / 2;
const HEMISPHERE_AREA_M2 = 2 * Math.PI * AUTHALIC_RADIUS_SQUARED_M2;

/** Each iteration gains 2.5 digits. Nearly antipodal points never converge, but stay finite. */
const ITERATION_COUNT = 7;

/** A geodesic, mapped to a great-circle arc of the auxiliary sphere. All angles are in radians. */
type Arc = {
  /** Reduced latitudes of the two ends. */
  beta1: number;
  beta2: number;
  /** Longitude difference on the sphere. */
  omega: number;
  /** Arc from the equator crossing to the start, and from the start to the end. */
  sigma1: number;
  sigma: number;
  /** Azimuth at the equator crossing. */
  sinAlpha0: number;
  cosAlpha0: number;
};

function getLongitudeDifference(start: LatLon, end: LatLon): number {
  // Across the antimeridian, shifting each end by 180° before subtracting loses no digit.
  const shift = 180 * Math.round((end.lon - start.lon) / 360);
  return toRadians(end.lon - shift - (start.lon + shift));
}

function getReducedLatitude(lat: number): number {
  return Math.atan((1 - FLATTENING) * Math.tan(toRadians(lat)));
}

function solveSphericalArc(beta1: number, beta2: number, omega: number): Arc {
  const [sinBeta1, cosBeta1] = [Math.sin(beta1), Math.cos(beta1)];
  const [sinBeta2, cosBeta2] = [Math.sin(beta2), Math.cos(beta2)];
  const east = cosBeta2 * Math.sin(omega);
  const north = cosBeta1 * sinBeta2 - sinBeta1 * cosBeta2 * Math.cos(omega);
  const cosSigma = sinBeta1 * sinBeta2 + cosBeta1 * cosBeta2 * Math.cos(omega);
  const alpha1 = Math.atan2(east, north);
  return {
    beta1,
    beta2,
    omega,
    sigma1: Math.atan2(sinBeta1, Math.cos(alpha1) * cosBeta1),
    sigma: Math.atan2(Math.hypot(east, north), cosSigma),
    sinAlpha0: Math.sin(alpha1) * cosBeta1,
    cosAlpha0: Math.hypot(Math.cos(alpha1), Math.sin(alpha1) * sinBeta1),
  };
}

/** Vincenty's inverse method: iterates on the longitude difference of the auxiliary sphere. */
function solveGeodesic(start: LatLon, end: LatLon): Arc {
  const lambda = getLongitudeDifference(start, end);
  let arc = solveSphericalArc(getReducedLatitude(start.lat), getReducedLatitude(end.lat), lambda);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const { sigma1, sigma, sinAlpha0, cosAlpha0 } = arc;
    const cos2SigmaM = Math.cos(2 * sigma1 + sigma);
    const c = (FLATTENING / 16) * cosAlpha0 ** 2 * (4 + FLATTENING * (4 - 3 * cosAlpha0 ** 2));
    const series = cos2SigmaM + c * Math.cos(sigma) * (2 * cos2SigmaM ** 2 - 1);
    const correction = (1 - c) * FLATTENING * sinAlpha0 * (sigma + c * Math.sin(sigma) * series);
    arc = solveSphericalArc(arc.beta1, arc.beta2, lambda + correction);
  }
  return arc;
}

/** Returns the geodesic distance in metres, by Vincenty's series. */
export function computeDistance(start: LatLon, end: LatLon): number {
  const { sigma1, sigma, cosAlpha0 } = solveGeodesic(start, end);
  const u2 = SECOND_ECCENTRICITY_SQUARED * cosAlpha0 ** 2;
  const a = 1 + (u2 / 16384) * (4096 + u2 * (-768 + u2 * (320 - 175 * u2)));
  const b = (u2 / 1024) * (256 + u2 * (-128 + u2 * (74 - 47 * u2)));
  const sinSigma = Math.sin(sigma);
  const cos2SigmaM = Math.cos(2 * sigma1 + sigma);
  const secondOrder = Math.cos(sigma) * (2 * cos2SigmaM ** 2 - 1);
  const thirdOrder = (b / 6) * cos2SigmaM * (4 * sinSigma ** 2 - 3) * (4 * cos2SigmaM ** 2 - 3);
  const deltaSigma = b * sinSigma * (cos2SigmaM + (b / 4) * (secondOrder - thirdOrder));
  return SEMI_MINOR_AXIS_M * a * (sigma - deltaSigma);
}

/** Karney's integral I4, to the third order in e′² and k². */
function computeAreaIntegral(sigma: number, cosAlpha0: number): number {
  const e2 = SECOND_ECCENTRICITY_SQUARED;
  const k2 = e2 * cosAlpha0 ** 2;
  const order0 = 2 / 3 - e2 / 15 + (4 * e2 ** 2) / 105 - (8 * e2 ** 3) / 315;
  const order1 = (1 / 20 - e2 / 35 + (2 * e2 ** 2) / 105) * k2;
  const order2 = (1 / 42 - e2 / 63) * k2 ** 2;
  const order3 = k2 ** 3 / 72;
  return (
    (order0 - order1 + order2 - order3) * Math.cos(sigma) +
    (order1 / 9 - order2 / 6 + order3 / 5) * Math.cos(3 * sigma) +
    (order2 / 50 - order3 / 25) * Math.cos(5 * sigma) +
    (order3 / 245) * Math.cos(7 * sigma)
  );
}

/** Returns the signed area in m² between a geodesic and the equator. */
function computeAreaToEquator(start: LatLon, end: LatLon): number {
  const { beta1, beta2, omega, sigma1, sigma, sinAlpha0, cosAlpha0 } = solveGeodesic(start, end);
  const latitudeFactor = Math.sin((beta1 + beta2) / 2) / Math.cos((beta2 - beta1) / 2);
  const sphericalExcess = 2 * Math.atan(Math.tan(omega / 2) * latitudeFactor);
  const integral =
    computeAreaIntegral(sigma1 + sigma, cosAlpha0) - computeAreaIntegral(sigma1, cosAlpha0);
  return (
    AUTHALIC_RADIUS_SQUARED_M2 * sphericalExcess +
    ECCENTRICITY_SQUARED * SEMI_MAJOR_AXIS_M ** 2 * cosAlpha0 * sinAlpha0 * integral
  );
}

function sumOverSegments(
  points: LatLon[],
  measureSegment: (start: LatLon, end: LatLon) => number,
): number {
  let total = 0;
  let previous: LatLon | undefined;
  for (const point of points) {
    if (previous) total += measureSegment(previous, point);
    previous = point;
  }
  return total;
}

/** Returns the length in metres of the open path through `points`. */
export function computeLineLength(points: LatLon[]): number {
  return sumOverSegments(points, computeDistance);
}

/** Returns the area in m² of the simple polygon with vertices `points`; 0 below 3 points. */
export function computePolygonArea(points: LatLon[]): number {
  if (points.length < 3) return 0;
  const ring = [...points, ...points.slice(0, 1)];
  const areaM2 = Math.abs(sumOverSegments(ring, computeAreaToEquator));
  const enclosesPole = Math.abs(sumOverSegments(ring, getLongitudeDifference)) > Math.PI;
  return enclosesPole ? Math.abs(HEMISPHERE_AREA_M2 - areaM2) : areaM2;
}
