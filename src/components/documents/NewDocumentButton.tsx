import type { ReactNode } from 'react';
import { formatParcelLabel } from '../../domain/parcelReference';
import { useLocalization } from '../../hooks/useLocalization';
import { useSelectedParcel } from '../../hooks/useSelectedParcel';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';

/** Navigates to the document picker, or to the map while no parcel is selected. */
export function NewDocumentButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const parcel = useSelectedParcel();
  if (!parcel) {
    return (
      <Button
        icon="map-outline"
        label={t('documents.noParcel.action')}
        onPress={() => navigation.popTo('Map')}
      />
    );
  }
  return (
    <Button
      icon="add"
      label={t('documents.history.generateFor', { label: formatParcelLabel(parcel) })}
      onPress={() => navigation.navigate('GenerateDocument')}
    />
  );
}
