import { useMemo, type ReactNode } from 'react';
import { resolveLanguage } from '../domain/settings';
import { useServices } from '../hooks/useServices';
import { useSetting } from '../hooks/useSetting';
import { createLocalization } from '../i18n/localization';
import { LocalizationContext } from './contexts';

type Props = { children: ReactNode };

export function LocalizationProvider({ children }: Props): ReactNode {
  const { i18n, platform } = useServices();
  const language = resolveLanguage(useSetting('language'), platform.languageCode);
  const lengthUnit = useSetting('lengthUnit');
  const areaUnit = useSetting('areaUnit');
  const localization = useMemo(
    () => createLocalization(i18n, { language, lengthUnit, areaUnit }),
    [i18n, language, lengthUnit, areaUnit],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
