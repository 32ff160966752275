import { resolveDateRange } from '../../../src/domain/prospecting/dateRange';

it.each([
  ['last30Days', '2027-04-15'],
  ['thisQuarter', '2027-04-01'],
  ['last12Months', '2026-05-15'],
])('starts %s on %s on 15 May 2027', (period, startDate) => {
  expect(resolveDateRange({ kind: 'relative', period }, new Date(2027, 4, 15))).toEqual({
    startDate,
  });
});
