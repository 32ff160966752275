import { Keyboard } from 'react-native';
import type { PlanningFile } from '../../domain/planningDocument';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that opens a PDF in the app's viewer, and any other file in the browser. */
export function useOpenPlanningFile(municipalityName: string): (file: PlanningFile) => void {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();

  return ({ title, category, link: { kind, url } }) => {
    if (kind === 'web') {
      openUrl(url);
      return;
    }
    Keyboard.dismiss();
    // A file's title can exceed 100 characters, which only the subtitle has room for.
    navigation.navigate('PlanningFile', {
      title: t(`planningDocuments.fileTypes.${category}`),
      subtitle: joinDetails([title, municipalityName]),
      url,
    });
  };
}
