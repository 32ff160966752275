import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberField } from '../../../domain/prospecting/filterDraft';
import { UNITS } from '../../../domain/units';
import { useLocalization } from '../../../hooks/useLocalization';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FieldError } from '../../ui/FieldError';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import type { FieldProps } from './fieldProps';

const MAX_NUMBER_LENGTH = 15;
const AREA_FIELDS = ['minAreaM2', 'maxAreaM2'] as const;

type NumberInputProps = Partial<TextFieldProps> & {
  form: FieldProps;
  field: NumberField;
  unit?: string;
};

export function NumberInput({ form, field, unit, ...textFieldProps }: NumberInputProps): ReactNode {
  const { t } = useLocalization();
  const error = form.errors[field];
  return (
    <TextField
      isInSheet
      label={t(`prospecting.filters.numberFields.${field}`)}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_NUMBER_LENGTH}
      value={form.draft[field]}
      error={error && t(`prospecting.filters.errors.${error}`)}
      isInvalid={error !== undefined}
      trailing={
        unit !== undefined && (
          <AppText variant="secondaryStrong" color="textMuted">
            {unit}
          </AppText>
        )
      }
      onChangeText={(text) => form.onChange({ [field]: text })}
      {...textFieldProps}
    />
  );
}

/** The two fields share one message, which takes the full width. */
export function AreaRangeFields(form: FieldProps): ReactNode {
  const { t } = useLocalization();
  const error = form.errors.minAreaM2 ?? form.errors.maxAreaM2;
  return (
    <>
      <View style={styles.range}>
        {AREA_FIELDS.map((field) => (
          <NumberInput
            key={field}
            form={form}
            field={field}
            unit={UNITS.m2.symbol}
            error={undefined}
            style={styles.bound}
          />
        ))}
      </View>
      {error && <FieldError message={t(`prospecting.filters.errors.${error}`)} />}
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.sm },
  bound: { flex: 1 },
});
