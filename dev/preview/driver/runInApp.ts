import type { Browser } from 'playwright-core';
import type { Language, Settings } from '../../../src/domain/settings';
import type { Stores } from '../../../src/storage/createStores';
import type { Scenario } from '../scenarios';
import { createDriver, type Driver } from './driver';

type StoreName = 'searches' | 'shapes' | 'documents' | 'exports' | 'prospecting';

/** The state in which the app starts. */
export type AppOptions = {
  scenario?: Scenario;
  /** Applied over the defaults, except that `showHelp` is false unless set. */
  settings?: Partial<Settings>;
  stores?: { [Name in StoreName]?: ReturnType<Stores[Name]['getState']> };
};

export type AppTarget = { browser: Browser; serverUrl: string; language: Language };

const VIEWPORTS: Record<Language, { width: number; height: number }> = {
  fr: { width: 390, height: 844 },
  en: { width: 320, height: 640 },
};

/** Printing six documents on a busy machine can take over 30 s. */
const ACTION_TIMEOUT_MS = 90_000;

/**
 * Opens a fresh install in its own browser context, runs `runSteps`, and closes it. Rejects when
 * the page has thrown an uncaught error.
 */
export async function runInApp(
  { browser, serverUrl, language }: AppTarget,
  {
    scenario = 'default',
    settings,
    stores,
    failureImagePath,
  }: AppOptions & { failureImagePath: string },
  runSteps: (app: Driver) => Promise<void>,
): Promise<void> {
  if (scenario === 'live' && !process.env.PROVIDER_PROXY_URL) {
    throw new Error('An automated run of scenario "live" requires PROVIDER_PROXY_URL');
  }
  const storedStates = { ...stores, settings: { showHelp: false, ...settings } };
  const localStorage = Object.entries(storedStates).map(([name, data]) => ({
    name: `arpent.${name}`,
    value: JSON.stringify({ version: 1, data }),
  }));
  const page = await browser.newPage({
    viewport: VIEWPORTS[language],
    deviceScaleFactor: 2,
    locale: language,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  let pageErrorCount = 0;
  page.on('pageerror', (error) => {
    pageErrorCount++;
    console.error(`Page error: ${error.stack ?? error.message}`);
  });
  page.on('console', (message) => {
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) {
      console.error(`Console error: ${message.text()}`);
    }
  });

  try {
    // External links are recorded and never followed.
    await page.addInitScript(
      'window.open = (url) => void arpentPreview.device.log.openedUrls.push(url)',
    );
    await page.goto(`${serverUrl}/?scenario=${scenario}&latency=0`);
    const app = createDriver(page, language);
    await app.waitForStartup();
    await runSteps(app);
    if (pageErrorCount > 0) throw new Error(`The page threw ${pageErrorCount} uncaught errors`);
  } catch (error) {
    await page.screenshot({ path: failureImagePath });
    throw error;
  } finally {
    await page.close();
  }
}
