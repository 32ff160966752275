import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import {
  buildParcelReference,
  DEFAULT_PREFIX,
  parseParcelReference,
  REFERENCE_FIELD_VALIDATORS,
  type ParcelReference,
} from '../../domain/parcelReference';
import { useLocalization } from '../../hooks/useLocalization';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { TextButton } from '../ui/TextButton';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { InseeCodeStatus } from './InseeCodeStatus';
import { ReferenceOutcome } from './ReferenceOutcome';
import { useReferenceSearch } from './useReferenceSearch';

type FieldName = keyof ParcelReference;

const DIGIT = /\d/;
const MASKS: Record<FieldName, RegExp[]> = {
  inseeCode: [DIGIT, /[\dAB]/, DIGIT, DIGIT, DIGIT],
  prefix: [DIGIT, DIGIT, DIGIT],
  section: [/[\dA-Z]/, /[\dA-Z]/],
  number: [DIGIT, DIGIT, DIGIT, DIGIT],
};

const EMPTY_FIELDS = { inseeCode: '', prefix: DEFAULT_PREFIX, section: '', number: '' };

export type ReferenceFormHandle = { setInseeCode(inseeCode: string): void };

type Props = { onLookUpCode: () => void; ref: Ref<ReferenceFormHandle> };

export function ReferenceForm({ onLookUpCode, ref }: Props): ReactNode {
  const { t } = useLocalization();
  const search = useReferenceSearch();
  const sectionRef = useRef<TextInput>(null);
  const numberRef = useRef<TextInput>(null);
  const [fields, setFields] = useState<ParcelReference>(EMPTY_FIELDS);
  const [focusedName, setFocusedName] = useState<FieldName | null>(null);
  const reference = buildParcelReference(fields);

  /** A whole reference pasted into any field fills all four. */
  function setField(name: FieldName, text: string): void {
    const { masked } = formatWithMask({ text: text.toUpperCase(), mask: MASKS[name] });
    search.reset();
    setFields(parseParcelReference(text) ?? { ...fields, [name]: masked });
  }

  function hasError(name: FieldName): boolean {
    const text = fields[name];
    const isIncomplete = text === '' || (name === focusedName && text.length < MASKS[name].length);
    return !isIncomplete && !REFERENCE_FIELD_VALIDATORS[name](text);
  }

  function getFieldProps(name: FieldName): TextFieldProps {
    return {
      label: t(`search.reference.fields.${name}`),
      value: fields[name],
      isInvalid: hasError(name),
      autoCapitalize: 'characters',
      selectTextOnFocus: true,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onChangeText: (text) => setField(name, text),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName(null),
    };
  }

  function handleSubmit(): void {
    if (reference) search.run(reference);
  }

  const setInseeCode = (inseeCode: string): void => setField('inseeCode', inseeCode);
  useImperativeHandle(ref, () => ({ setInseeCode }));

  return (
    <>
      <Card>
        <TextField
          {...getFieldProps('inseeCode')}
          placeholder="80021"
          error={hasError('inseeCode') ? t('search.reference.invalidInseeCode') : undefined}
          trailing={<TextButton label={t('search.reference.lookUpCode')} onPress={onLookUpCode} />}
          onSubmitEditing={() => sectionRef.current?.focus()}
        />
        <InseeCodeStatus code={fields.inseeCode} onSelectCode={setInseeCode} />
        <View style={styles.row}>
          <TextField
            {...getFieldProps('prefix')}
            placeholder={DEFAULT_PREFIX}
            keyboardType="number-pad"
            onSubmitEditing={() => sectionRef.current?.focus()}
            style={styles.rowField}
          />
          <TextField
            {...getFieldProps('section')}
            ref={sectionRef}
            placeholder="AB"
            onSubmitEditing={() => numberRef.current?.focus()}
            style={styles.rowField}
          />
          <TextField
            {...getFieldProps('number')}
            ref={numberRef}
            placeholder="123"
            keyboardType="number-pad"
            returnKeyType="search"
            onSubmitEditing={handleSubmit}
            style={styles.rowField}
          />
        </View>
        {hasError('section') && <FieldError message={t('search.reference.invalidSection')} />}
        <Button
          icon="search"
          label={t('search.submit')}
          disabled={!reference}
          isBusy={search.isRunning}
          onPress={handleSubmit}
        />
      </Card>
      <ReferenceOutcome search={search} onAcceptSuggestion={setFields} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  rowField: { flex: 1 },
});
