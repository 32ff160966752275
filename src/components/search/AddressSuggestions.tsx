import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { AddressSuggestion } from '../../domain/address';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { QueryBlock } from '../common/QueryBlock';
import { RowGroup } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SkeletonRow } from '../ui/Skeleton';
import { useReturnToMap } from './useReturnToMap';

const KIND_ICONS: Record<AddressSuggestion['kind'], IconName> = {
  housenumber: 'location-outline',
  street: 'trail-sign-outline',
  locality: 'flag-outline',
  municipality: 'business-outline',
};

const SKELETON = (
  <RowGroup>
    <SkeletonRow />
    <SkeletonRow />
    <SkeletonRow />
  </RowGroup>
);

type Props = { query: UseQueryResult<AddressSuggestion[]> };

export function AddressSuggestions({ query }: Props): ReactNode {
  const { t } = useLocalization();
  const { search } = useServices();
  const returnToMap = useReturnToMap();

  function renderSuggestions(suggestions: AddressSuggestion[]): ReactNode {
    if (suggestions.length === 0) {
      return (
        <Notice title={t('search.address.notFound')} message={t('search.address.notFoundHint')} />
      );
    }
    return (
      <RowGroup>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.id}
            icon={KIND_ICONS[suggestion.kind]}
            iconColor="information"
            title={suggestion.name}
            subtitle={suggestion.context}
            onPress={() => returnToMap(search.openAddress(suggestion))}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <QueryBlock query={query} skeleton={SKELETON}>
      {renderSuggestions}
    </QueryBlock>
  );
}
