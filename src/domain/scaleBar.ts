import { UNITS, type LengthUnit } from './units';

type ScaleBarLength = { lengthM: number; value: number; unit: LengthUnit };

/** Returns the longest round length (1, 2 or 5 × 10ⁿ) up to `maxLengthM`, in feet or metric units. */
export function chooseScaleBarLength(maxLengthM: number, lengthUnit: LengthUnit): ScaleBarLength {
  const metricUnit = maxLengthM >= UNITS.km.siValue ? 'km' : 'm';
  const unit = lengthUnit === 'ft' ? 'ft' : metricUnit;
  const maxValue = maxLengthM / UNITS[unit].siValue;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxValue) ?? 1;
  const value = multiplier * magnitude;
  return { lengthM: value * UNITS[unit].siValue, value, unit };
}
