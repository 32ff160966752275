import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { parseParcelId } from '../../domain/parcelReference';
import type { SearchEntry } from '../../domain/searchEntry';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { describeDay } from '../../i18n/describeDay';
import { describeParcel } from '../../i18n/describeParcel';
import { DeleteDialog } from '../common/DeleteDialog';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SEARCH_ICONS } from './searchIcons';
import { useReturnToMap } from './useReturnToMap';

export function RecentSearches(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { stores, search } = useServices();
  const returnToMap = useReturnToMap();
  const entries = useStore(stores.searches);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function getTitle({ mode, query }: SearchEntry): string {
    const reference = mode === 'reference' && parseParcelId(query);
    return reference ? describeParcel(reference, localization) : query;
  }

  if (entries.length === 0) {
    return (
      <Section title={t('search.recent.title')}>
        <RowGroup>
          <ListRow
            icon="time-outline"
            iconColor="textSecondary"
            title={t('search.recent.emptyTitle')}
            subtitle={t('search.recent.emptyMessage')}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section
      title={t('search.recent.title')}
      action={{ label: t('common.clear'), onPress: () => setIsConfirmingClear(true) }}
    >
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            {...SEARCH_ICONS[entry.mode]}
            title={getTitle(entry)}
            subtitle={joinDetails([entry.context, describeDay(entry.createdAt, localization)])}
            onPress={() => returnToMap(search.openRecentSearch(entry))}
          />
        ))}
      </RowGroup>
      {isConfirmingClear && (
        <DeleteDialog
          title={t('search.recent.clearTitle')}
          message={t('search.recent.clearMessage')}
          onConfirm={search.clearRecentSearches}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Section>
  );
}
