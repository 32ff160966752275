import { LocalizationContext } from '../context/contexts';
import type { Localization } from '../i18n/localization';
import { useRequiredContext } from './useRequiredContext';

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext);
}
