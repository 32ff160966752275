import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startServices, type Services } from '../services/createServices';
import { fontFamilies } from '../theme';

const FONTS = {
  ...Ionicons.font,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extraBold]: Inter_800ExtraBold,
};

/** Loads the fonts and the stores behind the splash screen. Returns true once both are ready. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areServicesStarted, setAreServicesStarted] = useState(false);
  const isReady = areServicesStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startServices(services).then(() => setAreServicesStarted(true));
  }, [services]);

  useEffect(() => {
    if (isReady) services.platform.hideSplashScreen();
  }, [isReady, services]);

  return isReady;
}
