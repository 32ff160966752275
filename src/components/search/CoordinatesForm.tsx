import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { MAX_DEGREES, parseCoordinates, parseDegrees, type Axis } from '../../domain/coordinates';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useReturnToMap } from './useReturnToMap';

/** The decimal pad of iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CoordinatesForm(): ReactNode {
  const { t } = useLocalization();
  const { search } = useServices();
  const returnToMap = useReturnToMap();
  const longitudeRef = useRef<TextInput>(null);
  const [texts, setTexts] = useState<Record<Axis, string>>({ lat: '', lon: '' });
  const [focusedAxis, setFocusedAxis] = useState<Axis | null>(null);

  function getError(axis: Axis): string | undefined {
    const degrees = parseDegrees(texts[axis], axis);
    if (degrees !== null) {
      return Math.abs(degrees) > MAX_DEGREES[axis] ? t(`search.coords.${axis}.range`) : undefined;
    }
    // Text such as "-" or "48," is incomplete, not invalid, while its field has the focus.
    const isIncomplete = texts[axis].trim() === '' || axis === focusedAxis;
    return isIncomplete ? undefined : t('search.coords.notANumber');
  }

  /** A pair entered in either field fills both. */
  function splitPair(text: string): void {
    const pair = parseCoordinates(text);
    if (pair) setTexts({ lat: pair.lat.toFixed(6), lon: pair.lon.toFixed(6) });
  }

  function handleChangeText(axis: Axis, text: string): void {
    setTexts({ ...texts, [axis]: text });
    const isTyped = text.slice(0, -1) === texts[axis] || texts[axis].slice(0, -1) === text;
    if (!isTyped) splitPair(text);
  }

  function handleBlur(axis: Axis): void {
    setFocusedAxis(null);
    splitPair(texts[axis]);
  }

  function getFieldProps(axis: Axis): TextFieldProps {
    return {
      label: t(`search.coords.${axis}.label`),
      placeholder: t(`search.coords.${axis}.placeholder`),
      keyboardType: KEYBOARD_TYPE,
      value: texts[axis],
      isInvalid: getError(axis) !== undefined,
      onChangeText: (text) => handleChangeText(axis, text),
      onFocus: () => setFocusedAxis(axis),
      onBlur: () => handleBlur(axis),
      style: styles.field,
    };
  }

  const lat = parseDegrees(texts.lat, 'lat');
  const lon = parseDegrees(texts.lon, 'lon');
  const error = getError('lat') ?? getError('lon');
  const isValid = lat !== null && lon !== null && error === undefined;

  function handleSubmit(): void {
    if (isValid) returnToMap(search.openCoordinates({ lat, lon }));
  }

  return (
    <Card>
      <View style={styles.fields}>
        <TextField
          {...getFieldProps('lat')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => longitudeRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('lon')}
          ref={longitudeRef}
          returnKeyType="search"
          onSubmitEditing={handleSubmit}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
      <AppText variant="secondary" color="textMuted">
        {t('search.coords.hint')}
      </AppText>
      <Button icon="search" label={t('search.submit')} disabled={!isValid} onPress={handleSubmit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
