import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { AppSettings } from '../components/settings/AppSettings';
import { MapSettings } from '../components/settings/MapSettings';
import { UnitSettings } from '../components/settings/UnitSettings';
import { useLocalization } from '../hooks/useLocalization';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <ScreenScrollView>
        <UnitSettings />
        <MapSettings />
        <AppSettings />
      </ScreenScrollView>
    </Screen>
  );
}
