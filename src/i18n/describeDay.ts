import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { Localization } from './localization';

/** Returns "Today", "Yesterday" or the date of `isoTimestamp`. */
export function describeDay(isoTimestamp: string, { t, formatDate }: Localization): string {
  if (isToday(isoTimestamp)) return t('common.today');
  if (isYesterday(isoTimestamp)) return t('common.yesterday');
  return formatDate(isoTimestamp);
}
