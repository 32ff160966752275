import type { ReactNode } from 'react';
import type { Failure } from '../../domain/failure';
import { useLocalization } from '../../hooks/useLocalization';
import { describeFailure } from '../../i18n/describeFailure';
import { EmptyState } from '../ui/EmptyState';
import { getFailureIcon } from './failureIcon';

type Props = { failure: Failure; onRetry: () => void };

/** The error state of a whole screen. */
export function FailureState({ failure, onRetry }: Props): ReactNode {
  const { t } = useLocalization();
  const { title, message } = describeFailure(failure, t);
  return (
    <EmptyState
      tone="warning"
      icon={getFailureIcon(failure)}
      title={title}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
