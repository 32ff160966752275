import { useCallback } from 'react';
import { toFailure } from '../domain/failure';
import { describeFailure } from '../i18n/describeFailure';
import { useLocalization } from './useLocalization';
import { useShowToast } from './useShowToast';

/** Returns a function that shows the cause of an error in a toast: `promise.catch(reportError)`. */
export function useReportError(): (error: unknown) => void {
  const { t } = useLocalization();
  const showToast = useShowToast();
  return useCallback(
    (error) => showToast(describeFailure(toFailure(error), t).summary, 'error'),
    [showToast, t],
  );
}
