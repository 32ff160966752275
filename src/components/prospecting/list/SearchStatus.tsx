import type { ReactNode } from 'react';
import { countActiveFilters } from '../../../domain/prospecting/filters';
import type { ProspectingQuery } from '../../../domain/prospecting/query';
import { useCriteriaActions } from '../../../hooks/useCriteriaActions';
import { useLocalization } from '../../../hooks/useLocalization';
import { useServices } from '../../../hooks/useServices';
import type { SearchState } from '../../../services/prospecting/prospectingService';
import { FailureState } from '../../common/FailureState';
import type { ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ExtentPrompt } from './ExtentPrompt';
import { ExtentTooLargeState } from './ExtentTooLargeState';
import { LoadingState } from './LoadingState';
import { OverLimitState } from './OverLimitState';

type Props = {
  query: ProspectingQuery | null;
  state: SearchState;
  searchText: string;
  onOpenSheet: (name: 'extent' | 'municipality' | 'filters') => void;
  onCloseSearch: () => void;
};

/** The content of a list without rows: the state of the search, and the actions that apply. */
export function SearchStatus({
  query,
  state,
  searchText,
  onOpenSheet,
  onCloseSearch,
}: Props): ReactNode {
  const { t } = useLocalization();
  const { prospecting } = useServices();
  const { setFilters } = useCriteriaActions();
  const chooseMunicipality = (): void => onOpenSheet('municipality');
  if (!query) return <ExtentPrompt onChooseMunicipality={chooseMunicipality} />;

  const runSearch = (): void => void prospecting.runSearch(query);
  const editAction: ButtonProps = {
    label: t('prospecting.states.editFilters'),
    icon: 'options-outline',
    onPress: () => onOpenSheet('filters'),
  };
  const extentAction: ButtonProps = {
    label: t('prospecting.states.changeExtent'),
    icon: 'location-outline',
    onPress: () => onOpenSheet('extent'),
  };

  switch (state.status) {
    case 'idle':
      return null;
    case 'loading':
      return (
        <LoadingState
          step={state.step}
          progress={state.progress}
          onCancel={prospecting.cancelSearch}
        />
      );
    case 'failed':
      return <FailureState failure={state.failure} onRetry={runSearch} />;
    case 'overLimit':
      return <OverLimitState query={query} result={state} editAction={editAction} />;
    case 'extentTooLarge':
      return <ExtentTooLargeState onChooseMunicipality={chooseMunicipality} />;
    case 'cancelled':
      return (
        <EmptyState
          icon="stop-circle-outline"
          title={t('prospecting.states.cancelled.title')}
          message={t('prospecting.states.cancelled.message')}
          action={{
            label: t('prospecting.states.cancelled.restart'),
            icon: 'refresh',
            onPress: runSearch,
          }}
          secondaryAction={editAction}
        />
      );
    case 'noZoning':
      return (
        <EmptyState
          icon="map-outline"
          title={t(`prospecting.states.noZoning.${state.reason}.title`)}
          message={t(`prospecting.states.noZoning.${state.reason}.message`)}
          action={{
            label: t('prospecting.states.noZoning.removeFilter'),
            onPress: () =>
              setFilters({ ...query.filters, zoneTypes: undefined, zoneCode: undefined }),
          }}
          secondaryAction={extentAction}
        />
      );
    case 'ready': {
      if (state.rows.length > 0) {
        return (
          <EmptyState
            icon="search"
            title={t('prospecting.search.noMatchTitle')}
            message={t('prospecting.search.noMatchMessage', { text: searchText })}
            action={{ label: t('prospecting.search.showAll'), onPress: onCloseSearch }}
          />
        );
      }
      const hasFilters = countActiveFilters(query.filters) > 0;
      return (
        <EmptyState
          icon="file-tray-outline"
          title={t('prospecting.states.empty.title')}
          message={t(`prospecting.states.empty.${hasFilters ? 'message' : 'unfilteredMessage'}`)}
          action={hasFilters ? editAction : extentAction}
          secondaryAction={hasFilters ? extentAction : undefined}
        />
      );
    }
  }
}
