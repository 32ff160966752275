import type { Page } from 'playwright-core';

const IDLE_PERIOD_MS = 250;
/** A skeleton or a progress bar animates indefinitely. */
const MAX_ANIMATION_MS = 1500;

/** Waits until the DOM stops changing, and the fonts, map tiles and PDF pages have loaded. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idlePeriodMs, maxAnimationMs }) => {
      const startMs = performance.now();
      let lastChangeMs = startMs;
      const observer = new MutationObserver(() => (lastChangeMs = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (performance.now() < Math.min(lastChangeMs + idlePeriodMs, startMs + maxAnimationMs)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    { idlePeriodMs: IDLE_PERIOD_MS, maxAnimationMs: MAX_ANIMATION_MS },
  );
  await page.waitForFunction(
    () =>
      [...document.images].every((image) => image.complete) &&
      !document.querySelector('.pdf-view[aria-busy="true"]'),
  );
}
