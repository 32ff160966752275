import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatCoordinates } from '../../domain/coordinates';
import { findSwappedPoint } from '../../domain/coverage';
import { useLocalization } from '../../hooks/useLocalization';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { describeFailure } from '../../i18n/describeFailure';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { TextButton } from '../ui/TextButton';

/** The progress or the outcome of a tap or search that has not selected a parcel. */
export function LookupBanner(): ReactNode {
  const { t } = useLocalization();
  const { stores, selection, search } = useServices();
  const reportError = useReportError();
  const state = useStore(stores.selection);
  if (state.status === 'none' || state.status === 'selected') return null;
  if (state.status === 'loading') return <Banner title={t('map.findingParcel')} />;

  const closeButton = (
    <IconButton
      icon="close"
      color="onDarkMuted"
      label={t('common.close')}
      onPress={selection.clearSelection}
    />
  );

  if (state.status === 'failed') {
    const { title, message } = describeFailure(state.failure, t);
    return (
      <Banner icon="cloud-offline-outline" title={title} message={message}>
        <IconButton
          icon="refresh"
          color="mint"
          label={t('common.retry')}
          onPress={selection.retryLookup}
        />
        {closeButton}
      </Banner>
    );
  }

  const swappedPoint = state.lookup.origin === 'search' && findSwappedPoint(state.lookup.point);
  const message = swappedPoint
    ? t('map.swappedCoordinates', { coordinates: formatCoordinates(swappedPoint) })
    : t(`map.${state.status}.message`);
  return (
    <Banner
      icon="information-circle-outline"
      title={t(`map.${state.status}.title`)}
      message={message}
    >
      {swappedPoint && (
        <TextButton
          color="mint"
          label={t('map.swap')}
          onPress={() => search.openCoordinates(swappedPoint).catch(reportError)}
        />
      )}
      {closeButton}
    </Banner>
  );
}
