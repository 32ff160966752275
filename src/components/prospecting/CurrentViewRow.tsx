import type { ReactNode } from 'react';
import { getBoundsSize } from '../../domain/bounds';
import { isExtentTooLarge, type SearchExtent } from '../../domain/prospecting/searchExtent';
import { useLocalization } from '../../hooks/useLocalization';
import { ListRow } from '../ui/ListRow';
import { useViewExtent } from './useViewExtent';

type Props = { isFlush?: boolean; onSelect: (extent: SearchExtent) => void };

/** Selects the visible bounds of the home map as the search extent. */
export function CurrentViewRow({ isFlush, onSelect }: Props): ReactNode {
  const { t, formatDistance } = useLocalization();
  const extent = useViewExtent();
  const isTooLarge = isExtentTooLarge(extent);
  const { widthM, heightM } = getBoundsSize(extent.bounds);
  const size = `${formatDistance(widthM)} × ${formatDistance(heightM)}`;
  return (
    <ListRow
      isFlush={isFlush}
      icon="scan-outline"
      title={t('prospecting.extent.currentView')}
      subtitle={isTooLarge ? t('prospecting.extent.viewTooLarge') : size}
      subtitleColor={isTooLarge ? 'warning' : 'textMuted'}
      onPress={() => onSelect(extent)}
    />
  );
}
