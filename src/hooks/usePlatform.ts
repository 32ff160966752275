import { PlatformContext } from '../context/contexts';
import type { Platform } from '../platform/platform';
import { useRequiredContext } from './useRequiredContext';

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext);
}
