import { Keyboard } from 'react-native';
import { useReportError } from '../../hooks/useReportError';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that shows the home map while `operation` completes, and reports its failure. */
export function useReturnToMap(): (operation: Promise<void>) => void {
  const navigation = useAppNavigation();
  const reportError = useReportError();
  return (operation) => {
    Keyboard.dismiss();
    navigation.popTo('Map');
    operation.catch(reportError);
  };
}
