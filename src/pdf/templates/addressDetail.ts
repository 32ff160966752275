import { formatPostalAddress, type Address, type ParcelAddresses } from '../../domain/address';
import { groupByKey } from '../../domain/collections';
import type { Verifiable } from '../../domain/verifiable';
import { describeParcelAddress } from '../../i18n/describeParcel';
import type { Detail } from '../blocks/table';
import type { DocumentSubject } from './parcelDocument';

/** Returns one line per street, such as `13, 15 Allée de la Gare, 10510 Valmery`. */
function formatAddressLines(addresses: Address[]): string {
  const streets = groupByKey(addresses, (address) =>
    formatPostalAddress({ ...address, houseNumber: '' }),
  );
  const lines = [...streets].map(([street, streetAddresses]) => {
    const houseNumbers = streetAddresses.map(({ houseNumber }) => houseNumber).filter(Boolean);
    return `${houseNumbers.join(', ')} ${street}`.trim();
  });
  return lines.join('\n');
}

/** Lists every address of the parcel, or says why it has none. */
export function buildAddressDetail(
  { parcel, localization }: DocumentSubject,
  result: Verifiable<ParcelAddresses>,
): Detail {
  const { t } = localization;
  const label = t('parcel.addresses', { count: 1 });
  if (result.status === 'notVerified') return { label, value: t('common.notVerified') };
  if (result.value.precision === 'municipality') return { label, value: t('common.noData') };
  if (result.value.precision === 'nearby') {
    return { label, value: describeParcelAddress(parcel, result.value, localization) };
  }
  const { addresses } = result.value;
  return {
    label: t('parcel.addresses', { count: addresses.length }),
    value: { text: formatAddressLines(addresses), isStrong: true },
  };
}
