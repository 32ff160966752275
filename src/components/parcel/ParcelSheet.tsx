import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Parcel } from '../../domain/parcel';
import { useLocalization } from '../../hooks/useLocalization';
import { useMapSheetHeight } from '../../hooks/useMapSheetHeight';
import { useParcelAddressLine } from '../../hooks/useParcelAddressLine';
import { useServices } from '../../hooks/useServices';
import { describeParcel } from '../../i18n/describeParcel';
import { spacing } from '../../theme';
import { Sheet } from '../layout/Sheet';
import { AddressesBlock } from './AddressesBlock';
import { AreaTile } from './AreaTile';
import { IdentificationBlock } from './IdentificationBlock';
import { ParcelActions } from './ParcelActions';

type Props = { parcel: Parcel };

export function ParcelSheet({ parcel }: Props): ReactNode {
  const localization = useLocalization();
  const { selection } = useServices();
  const addressLine = useParcelAddressLine(parcel);
  const restingHeight = useMapSheetHeight();
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  return (
    <Sheet
      title={describeParcel(parcel, localization)}
      subtitle={addressLine}
      snapPoints={snapPoints}
      isModal={false}
      onClose={selection.clearSelection}
    >
      <View style={styles.tiles}>
        <AreaTile parcel={parcel} />
      </View>
      <ParcelActions parcel={parcel} />
      <IdentificationBlock parcel={parcel} />
      <AddressesBlock parcel={parcel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
