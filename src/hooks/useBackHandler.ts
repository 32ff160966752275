import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android Back while the screen is focused. The layer mounted last receives it. */
export function useBackHandler(onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    if (isFocused) onBack();
    return isFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
