import { formatCoordinates } from '../domain/coordinates';
import type { LatLon } from '../domain/geo';
import { useLocalization } from './useLocalization';
import { usePlatform } from './usePlatform';
import { useReportError } from './useReportError';
import { useShowToast } from './useShowToast';

export function useCopyCoordinates(): (point: LatLon) => void {
  const { t } = useLocalization();
  const platform = usePlatform();
  const showToast = useShowToast();
  const reportError = useReportError();

  async function copyCoordinates(point: LatLon): Promise<void> {
    await platform.copyText(formatCoordinates(point));
    platform.playHaptic('success');
    showToast(t('common.coordinatesCopied'));
  }

  return (point) => void copyCoordinates(point).catch(reportError);
}
