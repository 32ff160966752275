import { createSources, type Sources } from '../../src/api/createSources';
import type { ProviderBaseUrls } from '../../src/config/providers';
import type { Platform } from '../../src/platform/platform';
import { createFakeSources } from '../fakes/createFakeSources';
import type { FakeContext } from '../fakes/fakeContext';
import { createFixture, getSamplePlot } from '../fixtures/createFixture';
import { BrowserDatePicker } from './platform/BrowserDatePicker';
import { createBrowserDevice } from './platform/browserDevice';
import { LeafletMapView, moveMap, projectPoint } from './platform/LeafletMapView';
import { PdfJsView } from './platform/PdfJsView';
import type { PreviewHandle } from './previewHandle';
import { getScenarioBehaviors, parseScenario } from './scenarios';
import { fetchBytes, SERVER_URL } from './serverClient';

/** Long enough for loading states to show. */
const DEFAULT_LATENCY_MS = 200;

type Preview = { sources: Sources; platform: Platform; handle: PreviewHandle };

async function createLiveSources(isOnline: () => boolean): Promise<Sources> {
  const response = await fetch(`${SERVER_URL}/base-urls.json`);
  const baseUrls: ProviderBaseUrls = await response.json();
  return createSources({ baseUrls, isOnline });
}

/** Builds the app's dependencies from the `scenario`, `language` and `latency` of `query`. */
export async function createPreview(query: URLSearchParams): Promise<Preview> {
  const scenario = parseScenario(query.get('scenario'));
  const fixture = createFixture();
  const point = getSamplePlot(fixture).center;
  const fakes: FakeContext = {
    fixture,
    behaviors: getScenarioBehaviors(scenario),
    failingBaseMaps: scenario === 'tile-failure' ? ['satellite'] : [],
    latencyMs: Number(query.get('latency') ?? DEFAULT_LATENCY_MS),
    isOnline: () => device.network.isOnline(),
    serverUrl: SERVER_URL,
    requestLog: [],
  };

  const device = await createBrowserDevice({
    languageCode: query.get('language') ?? navigator.language.slice(0, 2),
    locationResult:
      scenario === 'location-denied' ? { status: 'denied' } : { status: 'located', point },
    async fetchBytes(url, signal) {
      await new Promise((resolve) => setTimeout(resolve, fakes.latencyMs));
      if (!fakes.isOnline()) throw new Error(`Download of "${url}" failed: the device is offline`);
      return fetchBytes(url, { signal });
    },
  });
  if (scenario === 'offline') device.setOnline(false);

  const sources =
    scenario === 'live' ? await createLiveSources(fakes.isOnline) : createFakeSources(fakes);
  return {
    sources,
    platform: {
      ...device,
      MapView:
        scenario === 'no-map-key'
          ? null
          : (props) => <LeafletMapView {...props} readFile={device.readFile} />,
      PdfView: (props) => <PdfJsView {...props} readFile={device.readFile} />,
      DatePicker: BrowserDatePicker,
    },
    handle: {
      fakes,
      sources,
      device,
      projectPoint,
      moveMap,
      readFile: device.readFile,
      setLocationResult(result) {
        device.location.getCurrentLocation = async () => result;
      },
    },
  };
}
