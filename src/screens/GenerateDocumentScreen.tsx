import type { ReactNode } from 'react';
import { GenerateForm } from '../components/documents/GenerateForm';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { EmptyState } from '../components/ui/EmptyState';
import { useLocalization } from '../hooks/useLocalization';
import { useSelectedParcel } from '../hooks/useSelectedParcel';
import type { ScreenProps } from '../navigation/routes';

export function GenerateDocumentScreen({ navigation }: ScreenProps<'GenerateDocument'>): ReactNode {
  const { t } = useLocalization();
  const parcel = useSelectedParcel();
  if (parcel) return <GenerateForm parcel={parcel} />;

  return (
    <Screen title={t('documents.generate.title')} subtitle={t('common.tagline')}>
      <ScreenScrollView>
        <EmptyState
          icon="map-outline"
          title={t('documents.noParcel.title')}
          message={t('documents.noParcel.message')}
          action={{ label: t('documents.noParcel.action'), onPress: () => navigation.popTo('Map') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
