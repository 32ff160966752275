import { ServicesContext } from '../context/contexts';
import type { Services } from '../services/createServices';
import { useRequiredContext } from './useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
