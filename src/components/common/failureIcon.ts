import type { Failure } from '../../domain/failure';
import type { IconName } from '../ui/Icon';

export function getFailureIcon(failure: Failure): IconName {
  return 'source' in failure ? 'cloud-offline-outline' : 'alert-circle-outline';
}
