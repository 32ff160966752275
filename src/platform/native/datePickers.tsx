import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { colors } from '../../theme';
import type { DatePickerProps } from '../platform';

/** Opens the dialog once. The library's component reopens it whenever a callback changes. */
export function AndroidDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export function IosDatePicker({
  value,
  maximumDate,
  language,
  onSelect,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.accent}
      locale={language}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}
