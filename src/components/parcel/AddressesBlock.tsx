import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatStreetAddress, type ParcelAddresses } from '../../domain/address';
import type { Parcel } from '../../domain/parcel';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getParcelAddressesQuery } from '../../services/parcels/parcelQueries';
import { QueryBlock } from '../common/QueryBlock';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function AddressRows({ match }: { match: ParcelAddresses }): ReactNode {
  const { t, formatDistance } = useLocalization();
  if (match.precision === 'municipality') {
    return (
      <AppText variant="secondary" color="textMuted">
        {t('parcel.noAddress')}
      </AppText>
    );
  }
  if (match.precision === 'nearby') {
    return (
      <ListRow
        isFlush
        icon="trail-sign-outline"
        iconColor="warning"
        title={formatStreetAddress(match.address)}
        subtitle={t('parcel.nearbyAddressNote', { distance: formatDistance(match.distanceM) })}
      />
    );
  }
  return match.addresses.map((address) => (
    <ListRow
      key={address.id}
      isFlush
      icon="location-outline"
      iconColor="information"
      title={formatStreetAddress(address)}
      subtitle={`${address.postcode} ${address.municipality}`}
    />
  ));
}

type Props = { parcel: Parcel };

export function AddressesBlock({ parcel }: Props): ReactNode {
  const { t } = useLocalization();
  const query = useQuery(getParcelAddressesQuery(useServices(), parcel));
  const count = query.data?.precision === 'exact' ? query.data.addresses.length : 1;
  return (
    <Section title={t('parcel.addresses', { count })}>
      <QueryBlock query={query}>{(match) => <AddressRows match={match} />}</QueryBlock>
    </Section>
  );
}
