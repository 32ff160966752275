import { execFileSync } from 'node:child_process';
import type { Browser } from 'playwright-core';
import { launchChromium, printPdf } from '../../dev/chromium';
import type { PrintJob } from '../../src/platform/device';

const MM_PER_INCH = 25.4;
const MM_PER_POINT = MM_PER_INCH / 72;
const PIXELS_PER_MM = 10;

/** Keeps one Chromium open for the calling test file, and returns its print function. */
export function setUpPrinter() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());
  return (job: PrintJob) => printPdf(browser, job);
}

export function runPoppler(command: string, args: string[], pdf: Uint8Array) {
  return execFileSync(command, args, { input: pdf, maxBuffer: Infinity });
}

/** Returns the text of each page, with one plain space for each run of white space. */
export function readPageTexts(pdf: Uint8Array) {
  const pages = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString().split('\f');
  return pages.slice(0, -1).map((text) => text.replace(/\s+/g, ' '));
}

/** Returns the edges of every word, in millimetres from the top-left corner of its page. */
export function readWordBoxes(pdf: Uint8Array) {
  const xml = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf).toString();
  const matches = xml.matchAll(/xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g);
  return [...matches].map((match) => {
    const [left, top, right, bottom] = match
      .slice(1, 5)
      .map((value) => Number(value) * MM_PER_POINT);
    return { left, top, right, bottom, text: match[5] };
  });
}

/** Rasterizes the first page, and returns the position in millimetres of each pixel of `hexColor`. */
export function findColorPositions(pdf: Uint8Array, hexColor: string) {
  const ppm = runPoppler(
    'pdftoppm',
    ['-r', String(MM_PER_INCH * PIXELS_PER_MM), '-l', '1', '-'],
    pdf,
  );
  const [header, width] = /^P6\s(\d+)\s\d+\s255\s/.exec(ppm.toString('latin1', 0, 32));
  const expectedValue = parseInt(hexColor.slice(1), 16);
  const positions: { x: number; y: number }[] = [];
  for (let offset = header.length; offset < ppm.length; offset += 3) {
    if (ppm.readUIntBE(offset, 3) !== expectedValue) continue;
    const index = (offset - header.length) / 3;
    positions.push({
      x: (index % Number(width)) / PIXELS_PER_MM,
      y: Math.floor(index / Number(width)) / PIXELS_PER_MM,
    });
  }
  return positions;
}
