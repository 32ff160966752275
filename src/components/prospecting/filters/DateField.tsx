import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { endOfToday } from 'date-fns/endOfToday';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { toIsoDate } from '../../../domain/prospecting/dateRange';
import { useLocalization } from '../../../hooks/useLocalization';
import { usePlatform } from '../../../hooks/usePlatform';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';

type Props = {
  label: string;
  clearLabel: string;
  /** An ISO calendar date. */
  value: string | undefined;
  isInvalid: boolean;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onChange: (value: string | undefined) => void;
};

/** An optional past date, chosen with the system picker. */
export function DateField({
  label,
  clearLabel,
  value,
  isInvalid,
  isOpen,
  onOpenChange,
  onChange,
}: Props): ReactNode {
  const { t, language, formatDate } = useLocalization();
  const { DatePicker } = usePlatform();
  const text = value ? formatDate(value) : t('prospecting.filters.chooseDate');

  function handleToggle(): void {
    // The calendar of iOS opens on today, and reports no tap on the day that is already selected.
    if (Platform.OS === 'ios' && !isOpen && !value) onChange(toIsoDate(startOfToday()));
    onOpenChange(!isOpen);
  }

  function handleSelect(date: Date): void {
    onChange(toIsoDate(date));
    // The inline calendar of iOS also reports a date when only its month or year changes.
    if (Platform.OS !== 'ios') onOpenChange(false);
  }

  return (
    <>
      <View style={[styles.frame, isOpen && styles.open, isInvalid && styles.invalid]}>
        <Pressable
          role="button"
          aria-label={`${label}, ${text}`}
          aria-expanded={isOpen}
          onPress={handleToggle}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon name="calendar-outline" size={18} color="accent" />
          <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant={value ? 'input' : 'body'} color={value ? 'text' : 'textMuted'}>
            {text}
          </AppText>
        </Pressable>
        {value !== undefined && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={clearLabel}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      {isOpen && (
        <View style={styles.picker}>
          <DatePicker
            value={value ? parseISO(value) : startOfToday()}
            maximumDate={endOfToday()}
            language={language}
            onSelect={handleSelect}
            onDismiss={() => onOpenChange(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  open: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  pressed: { opacity: 0.6 },
  label: { minWidth: 36 },
  // The iOS calendar is 320 points wide, so it extends under the sheet's padding.
  picker: { alignItems: 'center', marginHorizontal: -spacing.lg },
});
