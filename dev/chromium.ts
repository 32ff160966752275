import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import type { PrintJob } from '../src/platform/device';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const POINTS_PER_INCH = 72;
/** The page size that the phone passes to expo-print. */
const PAGE_SIZE = { width: `${595 / POINTS_PER_INCH}in`, height: `${842 / POINTS_PER_INCH}in` };

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory: string) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: ['--disable-quic'] });
}

/** Prints as Android's WebView does for expo-print: A4, no margins, no scripts. */
export async function printPdf(
  browser: Browser,
  { html, orientation }: PrintJob,
): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ ...PAGE_SIZE, landscape: orientation === 'landscape' }));
  } finally {
    await page.close();
  }
}
