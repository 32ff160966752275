import { Keyboard } from 'react-native';
import { useAppNavigation } from '../navigation/routes';
import { useReportError } from './useReportError';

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
