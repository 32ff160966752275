import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findLabelPosition } from '../../domain/geometry';
import type { Parcel } from '../../domain/parcel';
import { useCopyCoordinates } from '../../hooks/useCopyCoordinates';
import { useCriteriaActions } from '../../hooks/useCriteriaActions';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';

type Props = { parcel: Parcel };

export function ParcelActions({ parcel }: Props): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const copyCoordinates = useCopyCoordinates();
  const { setPermitsNearby } = useCriteriaActions();

  function showPermitsNearby(): void {
    setPermitsNearby(parcel);
    navigation.navigate('Prospecting');
  }

  return (
    <View style={styles.actions}>
      <Button
        icon="document-text-outline"
        label={t('parcel.generateDocument')}
        onPress={() => navigation.navigate('GenerateDocument')}
        style={styles.mainAction}
      />
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('parcel.coordinates')}
        accessibilityLabel={t('parcel.copyCoordinates')}
        onPress={() => copyCoordinates(findLabelPosition(parcel.geometry).point)}
        style={styles.secondaryAction}
      />
      <Button
        variant="secondary"
        icon="hammer-outline"
        label={t('parcel.permitsNearby')}
        onPress={showPermitsNearby}
        style={styles.secondaryAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { width: '100%' },
  secondaryAction: { flexGrow: 1 },
});
