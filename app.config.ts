import type { ExpoConfig } from 'expo/config';
import frenchTexts from './assets/locales/fr.json';
import { version } from './package.json';

const APP_IDENTIFIER = 'fr.arpent.app';
/** `colors.navy`. Expo evaluates this file without compiling the modules that it imports. */
const BRAND_BACKGROUND_COLOR = '#0c1829';

/** Requested by libraries or by the template, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

export default function createAppConfig(): ExpoConfig {
  const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    name: 'Arpent',
    slug: 'arpent',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    updates: { enabled: false },
    locales: { fr: './assets/locales/fr.json', en: './assets/locales/en.json' },
    extra: { hasAndroidMapKey: Boolean(androidMapKey) },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    },
    plugins: [
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
      ['expo-localization', { supportedLocales: ['fr', 'en'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: frenchTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The App Store rejects a binary that links expo-location without this text.
          motionUsagePermission: frenchTexts.ios.NSMotionUsageDescription,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 220,
          backgroundColor: BRAND_BACKGROUND_COLOR,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
      './plugins/withIosBackupDisabled',
      ...(androidMapKey ? [] : ['./plugins/withAndroidReleaseBlocked']),
    ],
  };
}
