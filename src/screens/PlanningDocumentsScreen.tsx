import { useState, type ReactNode } from 'react';
import { MunicipalityButton } from '../components/common/MunicipalityButton';
import { MunicipalityPicker } from '../components/common/MunicipalityPicker';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { MunicipalityPlans } from '../components/planning/MunicipalityPlans';
import { RecentMunicipalities } from '../components/planning/RecentMunicipalities';
import { EmptyState } from '../components/ui/EmptyState';
import type { Municipality } from '../domain/municipality';
import { useLocalization } from '../hooks/useLocalization';
import { useSelectedMunicipality } from '../hooks/useSelectedMunicipality';

export function PlanningDocumentsScreen(): ReactNode {
  const { t } = useLocalization();
  const parcelMunicipality = useSelectedMunicipality();
  const [chosenMunicipality, setChosenMunicipality] = useState<Municipality | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const municipality = chosenMunicipality ?? parcelMunicipality;
  const chooseLabel = t('planningDocuments.chooseMunicipality');

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  function handleSelect(selectedMunicipality: Municipality): void {
    setChosenMunicipality(selectedMunicipality);
    setIsPickerOpen(false);
  }

  const recentMunicipalities = <RecentMunicipalities onSelect={handleSelect} />;
  const picker = (
    <MunicipalityPicker onSelect={handleSelect} onClose={() => setIsPickerOpen(false)}>
      {municipality && recentMunicipalities}
    </MunicipalityPicker>
  );

  return (
    <Screen
      title={t('planningDocuments.title')}
      subtitle={t('planningDocuments.subtitle')}
      headerContent={
        <MunicipalityButton label={municipality?.name ?? chooseLabel} onPress={openPicker} />
      }
      overlay={isPickerOpen && picker}
    >
      {municipality ? (
        <MunicipalityPlans
          key={municipality.inseeCode}
          municipality={municipality}
          onChangeMunicipality={openPicker}
        />
      ) : (
        <ScreenScrollView>
          {recentMunicipalities}
          <EmptyState
            icon="business-outline"
            title={t('planningDocuments.start.title')}
            message={t('planningDocuments.start.message')}
            action={{ label: chooseLabel, icon: 'search', onPress: openPicker }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
