import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Parcel } from '../../domain/parcel';
import { useLocalization } from '../../hooks/useLocalization';
import { useMapSheetHeight } from '../../hooks/useMapSheetHeight';
import { useParcelAddressLine } from '../../hooks/useParcelAddressLine';
import { useServices } from '../../hooks/useServices';
import { describeParcel } from '../../i18n/describeParcel';
import { spacing } from '../../theme';
import { Sheet } from '../layout/Sheet';
import { RisksBlock } from '../report/RisksBlock';
import { RisksTile } from '../report/RisksTile';
import { TransactionsBlock } from '../report/TransactionsBlock';
import { ZoningBlock } from '../report/ZoningBlock';
import { ZoningTile } from '../report/ZoningTile';
import { Section } from '../ui/Section';
import { AddressesBlock } from './AddressesBlock';
import { AreaTile } from './AreaTile';
import { IdentificationBlock } from './IdentificationBlock';
import { ParcelActions } from './ParcelActions';

type Props = { parcel: Parcel };

export function ParcelSheet({ parcel }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { selection } = useServices();
  const addressLine = useParcelAddressLine(parcel);
  const collapsedHeight = useMapSheetHeight();
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const [openDetail, setOpenDetail] = useState<'urbanPlan' | 'risks' | null>(null);
  const title = describeParcel(parcel, localization);
  return (
    <>
      <Sheet
        title={title}
        subtitle={addressLine}
        snapPoints={snapPoints}
        isModal={false}
        isCovered={openDetail !== null}
        onClose={selection.clearSelection}
      >
        <View style={styles.tiles}>
          <AreaTile parcel={parcel} />
          <ZoningTile parcel={parcel} onPress={() => setOpenDetail('urbanPlan')} />
          <RisksTile parcel={parcel} onPress={() => setOpenDetail('risks')} />
        </View>
        <ParcelActions parcel={parcel} />
        <Section title={t('transactions.title')}>
          <TransactionsBlock parcel={parcel} />
        </Section>
        <Section title={t('urbanPlan.title')}>
          <ZoningBlock parcel={parcel} />
        </Section>
        <IdentificationBlock parcel={parcel} />
        <AddressesBlock parcel={parcel} />
      </Sheet>
      {openDetail && (
        <Sheet
          title={t(`${openDetail}.title`)}
          subtitle={title}
          onClose={() => setOpenDetail(null)}
        >
          {openDetail === 'risks' ? (
            <RisksBlock parcel={parcel} />
          ) : (
            <ZoningBlock parcel={parcel} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
