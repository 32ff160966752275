import type { ReactNode } from 'react';
import { getDepartmentCode } from '../../domain/inseeCode';
import type { Parcel } from '../../domain/parcel';
import { formatFullReference } from '../../domain/parcelReference';
import { useLocalization } from '../../hooks/useLocalization';
import { DetailRow } from '../ui/DetailRow';
import { Section } from '../ui/Section';

type Props = { parcel: Parcel };

export function IdentificationBlock({ parcel }: Props): ReactNode {
  const { t, formatCadastralArea } = useLocalization();
  const { municipality, inseeCode, registeredAreaM2 } = parcel;
  return (
    <Section title={t('parcel.identification')}>
      <DetailRow label={t('parcel.reference')} value={formatFullReference(parcel)} />
      <DetailRow
        label={t('parcel.municipality')}
        value={`${municipality} (${getDepartmentCode(inseeCode)})`}
      />
      <DetailRow
        label={t('parcel.registeredArea')}
        value={
          registeredAreaM2 === null ? t('common.noData') : formatCadastralArea(registeredAreaM2)
        }
      />
    </Section>
  );
}
