import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Municipality } from '../../domain/municipality';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getRecentMunicipalitiesQuery } from '../../services/planning/recentMunicipalities';
import { MunicipalityRow } from '../common/MunicipalityRow';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';

type Props = { onSelect: (municipality: Municipality) => void };

export function RecentMunicipalities({ onSelect }: Props): ReactNode {
  const { t } = useLocalization();
  const { data: municipalities = [] } = useQuery(getRecentMunicipalitiesQuery(useServices()));
  if (municipalities.length === 0) return null;
  return (
    <Section title={t('planningDocuments.recent')}>
      <RowGroup>
        {municipalities.map((municipality) => (
          <MunicipalityRow
            key={municipality.inseeCode}
            municipality={municipality}
            onPress={() => onSelect(municipality)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
