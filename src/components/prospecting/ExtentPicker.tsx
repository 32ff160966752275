import type { ReactNode } from 'react';
import type { SearchExtent } from '../../domain/prospecting/searchExtent';
import { useCriteriaActions } from '../../hooks/useCriteriaActions';
import { useLocalization } from '../../hooks/useLocalization';
import { MunicipalityPicker } from '../common/MunicipalityPicker';
import { Section } from '../ui/Section';
import { CurrentViewRow } from './CurrentViewRow';

type Props = { showsCurrentViewRow: boolean; onClose: () => void };

export function ExtentPicker({ showsCurrentViewRow, onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const { setExtent } = useCriteriaActions();

  function handleSelect(extent: SearchExtent): void {
    setExtent(extent);
    onClose();
  }

  return (
    <MunicipalityPicker
      title={t('prospecting.extent.title')}
      onSelect={(municipality) => handleSelect({ kind: 'municipality', municipality })}
      onClose={onClose}
    >
      {showsCurrentViewRow && (
        <Section title={t('prospecting.views.map')}>
          <CurrentViewRow isFlush onSelect={handleSelect} />
        </Section>
      )}
    </MunicipalityPicker>
  );
}
