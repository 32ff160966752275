import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform as OperatingSystem } from 'react-native';
import type { HapticEffect } from '../device';
import type { Platform } from '../platform';
import { AndroidDatePicker, IosDatePicker } from './datePickers';
import { createNativeFileSystem } from './nativeFileSystem';
import { nativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { createNativeNetwork } from './nativeNetwork';
import { nativePdfRenderer } from './nativePdfRenderer';
import { NativePdfView } from './NativePdfView';
import { nativeSharing } from './nativeSharing';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Also keeps the splash screen visible until the app calls `hideSplashScreen`. */
export function createNativePlatform(): Platform {
  void preventAutoHideAsync();
  const isAndroid = OperatingSystem.OS === 'android';
  const canShowMap = !isAndroid || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

  return {
    MapView: canShowMap ? NativeMapView : null,
    PdfView: NativePdfView,
    DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    documentFiles: createNativeFileSystem(Paths.document),
    cacheFiles: createNativeFileSystem(Paths.cache),
    keyValueStorage: AsyncStorage,
    pdfRenderer: nativePdfRenderer,
    sharing: nativeSharing,
    location: nativeLocation,
    network: createNativeNetwork(),
    languageCode: getLocales()[0].languageCode ?? 'en',
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    hideSplashScreen,
    // A device without a vibrator can reject.
    playHaptic: (effect) => void Promise.allSettled([HAPTIC_EFFECTS[effect]()]),

    async copyText(text) {
      await setStringAsync(text);
    },

    async openUrl(url) {
      await openURL(url);
    },

    openSystemSettings: (page) =>
      isAndroid && page === 'location'
        ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : openSettings(),
  };
}
