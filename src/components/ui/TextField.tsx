import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  radius,
  shadows,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** The label remains available to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  /** A unit or a button, inside the frame. */
  trailing?: ReactNode;
  /** Makes the enclosing `Sheet` rise above the keyboard. Such a field takes no `ref`. */
  isInSheet?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  icon,
  trailing,
  isInSheet = false,
  style,
  ref,
  ...callerProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const inputProps: TextInputProps = {
    'aria-label': label,
    autoCorrect: false,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.accent,
    ...callerProps,
    style: [styles.input, !callerProps.value && styles.emptyInput],
    onFocus(event) {
      setIsFocused(true);
      callerProps.onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      callerProps.onBlur?.(event);
    },
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        {isInSheet ? (
          <BottomSheetTextInput {...inputProps} />
        ) : (
          <TextInput ref={ref} {...inputProps} />
        )}
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: shadows.focus },
  invalid: { borderColor: colors.error, boxShadow: 'none' },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: 46,
    padding: 0,
    color: colors.text,
  },
  emptyInput: { fontFamily: fontFamilies.regular },
});
