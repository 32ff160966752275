import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { createSources } from '../../src/api/createSources';
import { MissingFileError } from '../../src/domain/errors';
import type { PdfRenderer } from '../../src/platform/device';
import { createServices, startServices, type Services } from '../../src/services/createServices';
import { launchChromium, printPdf } from '../chromium';
import { createMemoryDevice } from '../fakes/memoryDevice';
import { resolveBaseUrls } from '../providerProxy';

type LiveEnvironment = {
  services: Services;
  /** Copies a file of the app's document directory to `outputDirectory`, and prints its path. */
  copyFile(filePath: string, outputDirectory: string): Promise<void>;
};

async function startLiveEnvironment(pdfRenderer: PdfRenderer): Promise<LiveEnvironment> {
  const device = createMemoryDevice({ languageCode: 'fr' });
  device.pdfRenderer = pdfRenderer;
  const baseUrls = resolveBaseUrls(process.env.PROVIDER_PROXY_URL);
  const sources = createSources({ baseUrls, isOnline: device.network.isOnline });
  const services = createServices({ sources, platform: device });
  await startServices(services);

  return {
    services,
    async copyFile(filePath, outputDirectory) {
      const bytes = device.documentFiles.contents.get(filePath);
      if (!bytes) throw new MissingFileError(filePath);
      const outputPath = path.join(outputDirectory, path.basename(filePath));
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(outputPath, bytes);
      console.log(outputPath);
    },
  };
}

/** Runs `task` on the real sources and services, in French, with Chromium as the print engine. */
export async function runWithLiveServices(
  task: (environment: LiveEnvironment) => Promise<void>,
): Promise<void> {
  let browser: Browser | undefined;
  const pdfRenderer: PdfRenderer = {
    async renderPdf(job) {
      // A CSV export needs no browser.
      browser ??= await launchChromium();
      return printPdf(browser, job);
    },
  };
  try {
    await task(await startLiveEnvironment(pdfRenderer));
  } finally {
    await browser?.close();
  }
}
