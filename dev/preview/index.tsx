import 'leaflet/dist/leaflet.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { createPreview } from './createPreview';
import { DesktopPage } from './DesktopPage';
import { PhoneSafeArea } from './PhoneSafeArea';

const MAX_PHONE_WIDTH_PX = 500;

async function startApp(): Promise<void> {
  // BottomSheetTextInput calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // Unlike a phone, a browser scrolls clipped views to reach a field in a sheet that is opening.
  HTMLInputElement.prototype.focus = function focusWithoutScrolling() {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };

  const { sources, platform, handle } = await createPreview(
    new URLSearchParams(window.location.search),
  );
  window.arpentPreview = handle;
  registerRootComponent(() => (
    <PhoneSafeArea>
      <App sources={sources} platform={platform} />
    </PhoneSafeArea>
  ));
}

if (window.innerWidth > MAX_PHONE_WIDTH_PX) registerRootComponent(DesktopPage);
else void startApp();
