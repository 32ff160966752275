import type { ReactNode } from 'react';
import { MAX_COUNTS } from '../../../domain/prospecting/limits';
import type { ProspectingQuery } from '../../../domain/prospecting/query';
import type { OverLimitResult } from '../../../domain/prospecting/result';
import { suggestNarrowerQuery, type Suggestion } from '../../../domain/prospecting/suggestion';
import { useCriteriaActions } from '../../../hooks/useCriteriaActions';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeSuggestion } from '../../../i18n/describeProspectingQuery';
import { describeRowCount } from '../../../i18n/describeProspectingRows';
import type { ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';

const SUGGESTION_ICONS: Record<Suggestion['kind'], IconName> = {
  minArea: 'resize-outline',
  period: 'calendar-outline',
  centralArea: 'scan-outline',
};

type Props = { query: ProspectingQuery; result: OverLimitResult; editAction: ButtonProps };

export function OverLimitState({ query, result, editAction }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { applySuggestion } = useCriteriaActions();
  const { limit, matchCount } = result;
  const maxCount = MAX_COUNTS[limit];
  const message =
    matchCount === null
      ? t(`prospecting.states.overLimit.uncounted.${limit}`, { maxCount })
      : t(`prospecting.states.overLimit.counted.${limit}`, {
          rows: describeRowCount(query.dataset, matchCount, localization),
          matchCount,
          maxCount,
        });
  const suggestion = suggestNarrowerQuery(query, limit);
  const suggestionAction = suggestion && {
    label: describeSuggestion(suggestion, localization),
    icon: SUGGESTION_ICONS[suggestion.kind],
    onPress: () => applySuggestion(suggestion),
  };
  return (
    <EmptyState
      icon="funnel-outline"
      title={t('prospecting.states.overLimit.title')}
      message={message}
      action={suggestionAction ?? undefined}
      secondaryAction={editAction}
    />
  );
}
