import type { RegulationLink } from '../domain/zone';
import { useAppNavigation } from '../navigation/routes';
import { useLocalization } from './useLocalization';
import { useOpenUrl } from './useOpenUrl';

/** Returns a function that opens a PDF in the app's viewer, and any other link in the browser. */
export function useOpenRegulation(): (link: RegulationLink, subtitle: string) => void {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  return ({ kind, url }, subtitle) => {
    if (kind === 'web') openUrl(url);
    else navigation.navigate('PlanningFile', { title: t('zoning.regulation'), subtitle, url });
  };
}
