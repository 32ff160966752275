import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = { shapeCount: number };

/** Shows the base map and the number of shapes that the documents will print. */
export function MapContentLine({ shapeCount }: Props): ReactNode {
  const { t } = useLocalization();
  const baseMap = useStore(useServices().stores.map, (state) => state.activeBaseMap);
  return (
    <View style={styles.line}>
      <Icon name="layers-outline" size={16} color="textMuted" />
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {joinDetails([
          t(`documents.generate.baseMaps.${baseMap}`),
          shapeCount > 0 ? t('documents.generate.shapes', { count: shapeCount }) : null,
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
