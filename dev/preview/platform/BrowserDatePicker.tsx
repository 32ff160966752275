import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../../src/platform/platform';

const INPUT_FORMAT = 'yyyy-MM-dd';
/** Keeps a partly typed year, such as 0020, from being selected. */
const MIN_DATE = '1900-01-01';

export function BrowserDatePicker({
  value,
  maximumDate,
  language,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      className="date-picker"
      data-testid="date-picker"
      lang={language}
      autoFocus
      required
      defaultValue={format(value, INPUT_FORMAT)}
      min={MIN_DATE}
      max={format(maximumDate, INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.validity.valid) onSelect(parseISO(target.value));
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') onDismiss();
      }}
    />
  );
}
