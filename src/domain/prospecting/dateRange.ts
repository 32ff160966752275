import { formatISO } from 'date-fns/formatISO';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';

export const RELATIVE_PERIODS = [
  'last30Days',
  'last90Days',
  'thisQuarter',
  'last12Months',
  'last3Years',
] as const;
type RelativePeriod = (typeof RELATIVE_PERIODS)[number];

/** A relative range is resolved each time a query runs, so a saved query moves forward. */
export const dateRangeSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('relative'), period: z.enum(RELATIVE_PERIODS) }),
  z.strictObject({
    kind: z.literal('absolute'),
    startDate: z.iso.date().optional(),
    endDate: z.iso.date().optional(),
  }),
]);
export type DateRange = z.infer<typeof dateRangeSchema>;

/** Inclusive ISO calendar dates. An omitted bound is open. */
export type DateBounds = { startDate?: string; endDate?: string };

const PERIOD_START_GETTERS: Record<RelativePeriod, (now: Date) => Date> = {
  last30Days: (now) => subDays(now, 30),
  last90Days: (now) => subDays(now, 90),
  thisQuarter: (now) => startOfQuarter(now),
  last12Months: (now) => subMonths(now, 12),
  last3Years: (now) => subMonths(now, 36),
};

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function resolveDateRange(range: DateRange | undefined, now = new Date()): DateBounds {
  if (!range) return {};
  if (range.kind === 'absolute') return { startDate: range.startDate, endDate: range.endDate };
  return { startDate: toIsoDate(PERIOD_START_GETTERS[range.period](now)) };
}

export function isDateInBounds(date: string, { startDate, endDate }: DateBounds): boolean {
  return date >= (startDate ?? date) && date <= (endDate ?? date);
}
