import {
  countActiveFilters,
  findReversedRanges,
  normalizeFilters,
  parcelFiltersSchema,
} from '../../../src/domain/prospecting/filters';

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

it('counts the two bounds of an area range as one filter', () => {
  expect(countActiveFilters({ minAreaM2: 500, maxAreaM2: 900 })).toBe(1);
});

it('counts a maxBuiltRatio of 0 as one more filter', () => {
  expect(countActiveFilters({ minAreaM2: 500, maxAreaM2: 900, maxBuiltRatio: 0 })).toBe(2);
});

it.each([
  [{ minAreaM2: 900, maxAreaM2: 500 }, ['area']],
  [{ minAreaM2: 500, maxAreaM2: 500 }, []],
  [{ dateRange: { kind: 'absolute', startDate: '2026-02-01', endDate: '2026-01-31' } }, ['date']],
])('finds the reversed ranges of %j', (filters, expectedRanges) => {
  expect(findReversedRanges(filters)).toEqual(expectedRanges);
});
