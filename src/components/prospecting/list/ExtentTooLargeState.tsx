import type { ReactNode } from 'react';
import { isExtentTooLarge, MAX_VIEW_AREA_KM2 } from '../../../domain/prospecting/searchExtent';
import { useLocalization } from '../../../hooks/useLocalization';
import { useAppNavigation } from '../../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { useViewExtent } from '../useViewExtent';
import { ExtentPrompt } from './ExtentPrompt';

type Props = { onChooseMunicipality: () => void };

export function ExtentTooLargeState({ onChooseMunicipality }: Props): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const navigation = useAppNavigation();
  const viewExtent = useViewExtent();
  // The user has zoomed in since the extent was stored.
  if (!isExtentTooLarge(viewExtent)) {
    return <ExtentPrompt onChooseMunicipality={onChooseMunicipality} />;
  }
  return (
    <EmptyState
      icon="scan-outline"
      title={t('prospecting.states.extentTooLarge.title')}
      message={t('prospecting.states.extentTooLarge.message', {
        maxArea: formatQuantity(MAX_VIEW_AREA_KM2, 'km²'),
      })}
      action={{
        label: t('prospecting.extent.chooseMunicipality'),
        icon: 'search',
        onPress: onChooseMunicipality,
      }}
      secondaryAction={{
        label: t('prospecting.states.extentTooLarge.backToMap'),
        icon: 'map-outline',
        onPress: () => navigation.popTo('Map'),
      }}
    />
  );
}
