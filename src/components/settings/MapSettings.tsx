import type { ReactNode } from 'react';
import { BASE_MAPS } from '../../domain/mapLayers';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { ChoiceRow } from './ChoiceRow';

export function MapSettings(): ReactNode {
  const { t } = useLocalization();
  const updateSettings = useUpdateSettings();
  const showParcelNumbers = useSetting('showParcelNumbers');
  const showBuilt = useSetting('showBuilt');
  const defaultBaseMap = useSetting('defaultBaseMap');
  return (
    <Section title={t('settings.map')}>
      <RowGroup>
        <SwitchRow
          icon="grid-outline"
          title={t('settings.parcelNumbers')}
          subtitle={t('settings.onMapAndPlan')}
          value={showParcelNumbers}
          onValueChange={(value) => updateSettings({ showParcelNumbers: value })}
        />
        <SwitchRow
          icon="home-outline"
          title={t('settings.builtAreas')}
          subtitle={t('settings.onMapAndPlan')}
          value={showBuilt}
          onValueChange={(value) => updateSettings({ showBuilt: value })}
        />
        <ChoiceRow
          icon="layers-outline"
          title={t('settings.defaultBaseMap')}
          subtitle={t('settings.defaultBaseMapHint')}
        >
          <SegmentedControl
            segments={BASE_MAPS.map((value) => ({ value, label: t(`common.baseMaps.${value}`) }))}
            value={defaultBaseMap}
            onChange={(value) => updateSettings({ defaultBaseMap: value })}
          />
        </ChoiceRow>
      </RowGroup>
    </Section>
  );
}
