import { useCallback } from 'react';
import type { Settings } from '../domain/settings';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { stores } = useServices();
  const reportError = useReportError();
  return useCallback(
    (changes) => {
      stores.settings.update((settings) => ({ ...settings, ...changes })).catch(reportError);
    },
    [stores, reportError],
  );
}
