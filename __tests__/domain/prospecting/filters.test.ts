import { resolveDateRange } from '../../../src/domain/prospecting/dateRange';
import {
  countActiveFilters,
  findReversedRanges,
  normalizeFilters,
  parcelFiltersSchema,
} from '../../../src/domain/prospecting/filters';
import { isPresetActive, togglePreset } from '../../../src/domain/prospecting/presets';

const THIS_QUARTER = { kind: 'relative', period: 'thisQuarter' } as const;

it.each([{ minArea: 500 }, { maxBuiltRatio: 15 }, { minAreaM2: -1 }])(
  'rejects the parcel filters %j',
  (filters) => {
    expect(parcelFiltersSchema.safeParse(filters).success).toBe(false);
  },
);

it('omits the filters that restrict nothing', () => {
  expect(
    normalizeFilters({
      minAreaM2: 0,
      zoneTypes: [],
      zoneCode: ' , ',
      dateRange: { kind: 'absolute' },
    }),
  ).toStrictEqual({});
});

it('counts an area range once, and "unbuilt" as a filter', () => {
  expect(countActiveFilters({ minAreaM2: 500, maxAreaM2: 900, maxBuiltRatio: 0 })).toBe(2);
});

it.each([
  [{ minAreaM2: 900, maxAreaM2: 500 }, ['area']],
  [{ minAreaM2: 500, maxAreaM2: 500 }, []],
  [{ dateRange: { kind: 'absolute', startDate: '2026-02-01', endDate: '2026-01-31' } }, ['date']],
])('finds the reversed ranges of %j', (filters, expectedRanges) => {
  expect(findReversedRanges(filters)).toEqual(expectedRanges);
});

it.each([
  ['last30Days', '2027-04-15'],
  ['thisQuarter', '2027-04-01'],
  ['last12Months', '2026-05-15'],
])('starts %s on %s on 15 May 2027', (period, startDate) => {
  expect(resolveDateRange({ kind: 'relative', period }, new Date(2027, 4, 15))).toEqual({
    startDate,
  });
});

it('replaces one preset by another and keeps the date range', () => {
  const filters = togglePreset(togglePreset({ dateRange: THIS_QUARTER }, 'housesFG'), 'classesFG');

  expect(filters).toEqual({ energyClasses: ['F', 'G'], dateRange: THIS_QUARTER });
});

it('combines the date preset with the other filters', () => {
  expect(togglePreset({ energyClasses: ['G'] }, 'last30Days')).toEqual({
    energyClasses: ['G'],
    dateRange: { kind: 'relative', period: 'last30Days' },
  });
});

it('clears the filters of an active preset', () => {
  expect(togglePreset({ maxBuiltRatio: 0.15, minAreaM2: 800 }, 'barelyBuilt')).toEqual({});
});

it('recognises a preset whose values were chosen in another order', () => {
  expect(isPresetActive({ energyClasses: ['G', 'F'] }, 'classesFG')).toBe(true);
});
