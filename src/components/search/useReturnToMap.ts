import { Keyboard } from 'react-native';
import { useReportError } from '../../hooks/useReportError';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that shows the home map while `work` completes, and reports its failure. */
export function useReturnToMap(): (work: Promise<void>) => void {
  const navigation = useAppNavigation();
  const reportError = useReportError();
  return (work) => {
    Keyboard.dismiss();
    navigation.popTo('Map');
    work.catch(reportError);
  };
}
