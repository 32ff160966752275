import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { HeaderFieldButton } from '../ui/HeaderFieldButton';
import { Icon } from '../ui/Icon';

type Props = { label: string; onPress: () => void };

/** The header field that shows the chosen area and opens the `MunicipalityPicker`. */
export function MunicipalityButton({ label, onPress }: Props): ReactNode {
  return (
    <HeaderFieldButton onPress={onPress} style={styles.button}>
      <Icon name="location" size={18} color="accent" />
      <AppText variant="rowTitle" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </HeaderFieldButton>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  label: { flex: 1 },
});
