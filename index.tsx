import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createSources } from './src/api/createSources';
import { App } from './src/App';
import { PROVIDER_BASE_URLS } from './src/config/providers';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();
const sources = createSources({
  baseUrls: PROVIDER_BASE_URLS,
  isOnline: platform.network.isOnline,
});

function PhoneApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App sources={sources} platform={platform} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);
