export const LENGTH_UNITS = ['m', 'km', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const AREA_UNITS = ['m2', 'ha', 'a', 'ft2'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

const METERS_PER_FOOT = 0.3048;

/** `siValue` is the size of one unit, in metres or square metres. */
export const UNITS: Record<LengthUnit | AreaUnit, { symbol: string; siValue: number }> = {
  m: { symbol: 'm', siValue: 1 },
  km: { symbol: 'km', siValue: 1000 },
  ft: { symbol: 'ft', siValue: METERS_PER_FOOT },
  m2: { symbol: 'm²', siValue: 1 },
  ha: { symbol: 'ha', siValue: 10_000 },
  a: { symbol: 'a', siValue: 100 },
  ft2: { symbol: 'ft²', siValue: METERS_PER_FOOT ** 2 },
};
