import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radius, sizes, spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The system picker: a drop-down menu on Android, and a wheel that opens in a dialog on iOS. */
export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useLocalization();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const closeWheel = (): void => setIsWheelOpen(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<Value>
      accessibilityLabel={label}
      mode="dropdown"
      dropdownIconColor={colors.textMuted}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      style={!isWheel && styles.dropdown}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={colors.text} />
      ))}
    </Picker>
  );
  if (!isWheel) return <View style={styles.frame}>{picker}</View>;

  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueLabel}`}
        onPress={() => setIsWheelOpen(true)}
        style={({ pressed }) => [styles.frame, styles.button, pressed && styles.pressed]}
      >
        <AppText variant="input">{valueLabel}</AppText>
        <Icon name="chevron-expand" size={18} color="textMuted" />
      </Pressable>
      {isWheelOpen && (
        <Dialog
          icon="options-outline"
          title={label}
          onDismiss={closeWheel}
          actions={[{ label: t('common.done'), onPress: closeWheel }]}
        >
          {picker}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  dropdown: {
    ...typography.input,
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.transparent,
  },
  button: {
    minHeight: sizes.mapControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
});
