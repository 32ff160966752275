import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';

const MAX_SEARCH_LENGTH = 200;

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

/** A text field with a magnifier and a button that clears it. */
export function SearchField(props: Props): ReactNode {
  const { t } = useLocalization();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        color="textMuted"
        label={t('common.clearText')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      placeholder={props.label}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
