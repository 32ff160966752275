import type { ReactNode } from 'react';
import type { SearchExtent } from '../../domain/prospecting/searchExtent';
import { useCriteriaActions } from '../../hooks/useCriteriaActions';
import { useLocalization } from '../../hooks/useLocalization';
import { MunicipalityPicker } from '../common/MunicipalityPicker';
import { CurrentViewRow } from './CurrentViewRow';

type Props = { onClose: () => void };

export function ExtentPicker({ onClose }: Props): ReactNode {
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
      <CurrentViewRow isFlush onSelect={handleSelect} />
    </MunicipalityPicker>
  );
}
