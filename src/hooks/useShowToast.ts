import { ToastContext, type ShowToast } from '../context/contexts';
import { useRequiredContext } from './useRequiredContext';

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
