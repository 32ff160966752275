import { chooseScaleBarLength } from '../../src/domain/scaleBar';

it.each([
  { maxLengthM: 73, setting: 'm', expected: { value: 50, unit: 'm', lengthM: 50 } },
  { maxLengthM: 2600, setting: 'm', expected: { value: 2, unit: 'km', lengthM: 2000 } },
  { maxLengthM: 19, setting: 'km', expected: { value: 10, unit: 'm', lengthM: 10 } },
  { maxLengthM: 40, setting: 'ft', expected: { value: 100, unit: 'ft', lengthM: 30.48 } },
])(
  'fits a round length in $maxLengthM m with the unit $setting',
  ({ maxLengthM, setting, expected }) => {
    expect(chooseScaleBarLength(maxLengthM, setting)).toEqual(expected);
  },
);
