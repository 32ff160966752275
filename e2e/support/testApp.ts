import path from 'node:path';
import { test } from 'node:test';
import { launchChromium } from '../../dev/chromium';
import type { Driver } from '../../dev/preview/driver/driver';
import { runInApp } from '../../dev/preview/driver/runInApp';

const FAILURE_DIRECTORY = path.resolve(__dirname, '../../output/e2e');

/** Declares a test on a fresh install, in English. A failure saves a screenshot. */
export function testApp(name: string, runSteps: (app: Driver) => Promise<void>): void {
  void test(name, async (context) => {
    const serverUrl = process.env.PREVIEW_URL;
    if (!serverUrl) throw new Error('PREVIEW_URL is not set; use "npm run test:e2e"');
    const browser = await launchChromium();
    context.after(() => browser.close());
    const failureImagePath = path.join(FAILURE_DIRECTORY, `${name.replace(/\W+/g, '-')}.png`);
    await runInApp({ browser, serverUrl, language: 'en' }, { failureImagePath }, runSteps);
  });
}
