import type { Scene, SceneDriver } from '../scene';

/** Exceeds the debounce delay of the search fields. */
const DEBOUNCE_WAIT_MS = 500;

async function openSearch(
  app: SceneDriver,
  mode: 'address' | 'coords' | 'reference',
): Promise<void> {
  await app.press(app.t('map.searchPlaceholder'));
  await app.press(app.t(`search.modes.${mode}`), 'tab');
}

async function captureAfterTyping(
  app: SceneDriver,
  field: { label: string; text: string },
  name: string,
): Promise<void> {
  await app.fill(field.label, field.text);
  await app.page.waitForTimeout(DEBOUNCE_WAIT_MS);
  await app.capture(name);
}

export const scenes: Scene[] = [
  {
    name: 'search-address',
    async run(app) {
      const label = app.t('search.address.label');
      await openSearch(app, 'address');
      await app.capture('search-first-use');
      await captureAfterTyping(app, { label, text: 'rue des' }, 'search-suggestions');
      for (const behavior of ['empty', 'timeout', 'refusal'] as const) {
        await app.setBehaviors({ geocoder: behavior });
        await captureAfterTyping(app, { label, text: `rue ${behavior}` }, `search-${behavior}`);
      }
      await captureAfterTyping(app, { label, text: '10999 ab 123' }, 'search-pasted-reference');
      await app.suspendRequests();
      await captureAfterTyping(app, { label, text: 'chemin' }, 'search-loading');
      await app.setOnline(false);
      await app.capture('search-offline');
    },
  },
  {
    name: 'search-coordinates',
    async run(app) {
      await openSearch(app, 'coords');
      await app.fill(app.t('search.coords.lat.label'), '95');
      await app.fill(app.t('search.coords.lon.label'), '2');
      await app.capture('search-coordinates-range');
      await app.fill(app.t('search.coords.lat.label'), '-1.55, 47.2');
      await app.press(app.t('search.submit'));
      await app.capture('search-outside-france');
    },
  },
  {
    name: 'search-reference',
    async run(app) {
      const label = app.t('search.reference.fields.inseeCode');
      await openSearch(app, 'reference');
      await captureAfterTyping(app, { label, text: '10510' }, 'search-reference-postcode');
      await app.fill(label, '10999 OA 12');
      for (const behavior of ['timeout', 'refusal', 'empty'] as const) {
        await app.setBehaviors({ cadastre: behavior });
        await app.press(app.t('search.submit'));
        await app.capture(`search-reference-${behavior}`);
      }
      await app.setBehaviors({});
      await app.press(app.t('search.reference.trySection', { section: 'A' }));
      await app.capture('search-reference-chooser');
      await app.press('10999 101 A 12');
      await openSearch(app, 'reference');
      await captureAfterTyping(app, { label, text: '10999 AB 123' }, 'search-reference');
      await app.press(app.t('common.clear'));
      await app.capture('search-clear-recent');
    },
  },
  {
    name: 'search-municipality',
    async run(app) {
      const label = app.t('municipalities.searchLabel');
      await openSearch(app, 'reference');
      await app.press(app.t('search.reference.lookUpCode'));
      await app.capture('municipality-start');
      await captureAfterTyping(app, { label, text: 'r' }, 'municipality-results');
      for (const behavior of ['empty', 'timeout', 'refusal'] as const) {
        await app.setBehaviors({ municipalities: behavior });
        await captureAfterTyping(app, { label, text: behavior }, `municipality-${behavior}`);
      }
    },
  },
];
