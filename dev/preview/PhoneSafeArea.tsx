import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_WIDTH_PX = 375;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const COMPACT_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

/** Provides the insets of a phone of the window's size. A browser reports none. */
export function PhoneSafeArea({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={width >= MIN_NOTCHED_WIDTH_PX ? NOTCHED_INSETS : COMPACT_INSETS}
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
