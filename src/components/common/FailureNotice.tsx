import type { ReactNode } from 'react';
import type { Failure } from '../../domain/failure';
import { useLocalization } from '../../hooks/useLocalization';
import { describeFailure } from '../../i18n/describeFailure';
import { Notice } from '../ui/Notice';

type Props = { failure: Failure; onRetry?: () => void };

/** The error state of one block, beside content that stays usable. */
export function FailureNotice({ failure, onRetry }: Props): ReactNode {
  const { t } = useLocalization();
  const { title, message } = describeFailure(failure, t);
  return (
    <Notice
      tone="warning"
      title={title}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
