import { useCallback, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BannerProps } from '../components/ui/Banner';
import { FloatingBanner } from '../components/ui/FloatingBanner';
import { useTransientState } from '../hooks/useTransientState';
import { ToastContext, type ShowToast, type ToastTone } from './contexts';

const TOAST_DURATION_MS = 3500;
/** Clears the footer of a screen, the map's controls and the drawing toolbar. */
const BOTTOM_OFFSET = 140;

const TOAST_ICONS: Record<ToastTone, Pick<BannerProps, 'icon' | 'iconColor'>> = {
  success: { icon: 'checkmark-circle', iconColor: 'mint' },
  information: { icon: 'information-circle', iconColor: 'gold' },
  error: { icon: 'alert-circle', iconColor: 'onDarkError' },
};

type Props = { children: ReactNode };

export function ToastProvider({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useTransientState<BannerProps>(TOAST_DURATION_MS);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      setToast({ ...TOAST_ICONS[tone], title: message });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [setToast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <FloatingBanner {...toast} position={{ bottom: insets.bottom + BOTTOM_OFFSET }} />}
    </ToastContext>
  );
}
