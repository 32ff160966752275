/**
 * Operates the preview as a user does. A screenshot scene (dev/screenshots/scenes/preview.ts) and
 * a browser test (e2e/search.test.ts) each receive a driver on a fresh install, showing the map:
 *
 *   await app.selectSampleParcel();
 *   await app.setBehaviors({ risks: 'timeout' });
 *   await app.press(app.t('parcel.generateDocument'));
 *
 * Name controls through `t`, since scenes run in both languages. Use `page` for anything else.
 */
import type { TFunction } from 'i18next';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';
import type { LatLon, PlanarPoint } from '../../../src/domain/geo';
import type { BaseMap } from '../../../src/domain/mapLayers';
import type { Language } from '../../../src/domain/settings';
import { createI18n } from '../../../src/i18n/createI18n';
import type { LocationResult } from '../../../src/platform/device';
import type { FakeContext } from '../../fakes/fakeContext';
import { createFixture, getPlot } from '../../fixtures/createFixture';
import type { Fixture } from '../../fixtures/fixture';
import { PARCEL_IDS } from '../../fixtures/parcelIds';
import { waitUntilIdle } from './waitUntilIdle';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export type Driver = {
  page: Page;
  t: TFunction;
  fixture: Fixture;
  /** A string matches the start of the accessible name. `role` defaults to `button`. */
  press(name: Name, role?: Role): Promise<void>;
  fill(label: Name, text: string): Promise<void>;
  waitForText(text: Name): Promise<void>;
  waitUntilIdle(): Promise<void>;
  waitForStartup(): Promise<void>;
  /** Reloads the page. Records and files stay; behaviours and latency are reset. */
  restart(): Promise<void>;
  openMenuEntry(name: Name): Promise<void>;
  moveMap(center: LatLon, zoom: number): Promise<void>;
  /** `point` must be on the uncovered part of the map: call `moveMap` first. */
  tapMap(point: LatLon): Promise<void>;
  longPressMap(point: LatLon): Promise<void>;
  /** Moves the map to the parcel, taps it and waits for its sheet. */
  selectParcel(parcelId: string): Promise<void>;
  selectSampleParcel(): Promise<void>;
  /** Replaces every behaviour: `{}` restores the records. */
  setBehaviors(behaviors: FakeContext['behaviors']): Promise<void>;
  setFailingBaseMaps(baseMaps: BaseMap[]): Promise<void>;
  /** The latency starts at 0. */
  setLatency(latencyMs: number): Promise<void>;
  /** Keeps every later request pending, so that loading states stay visible. */
  suspendRequests(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  setLocationResult(result: LocationResult): Promise<void>;
  /** Returns the file that `startDownload` shares or saves. */
  readDownload(startDownload: () => Promise<void>): Promise<{ fileName: string; bytes: Buffer }>;
  /** Waits for the PDF viewer, and returns its file. */
  readOpenPdf(): Promise<Buffer>;
};

export const PARCEL_ZOOM = 18;
const SUSPENDED_LATENCY_MS = 600_000;
const fixture = createFixture();
const i18n = createI18n();

function toPrefixRegex(name: Name): RegExp {
  if (name instanceof RegExp) return name;
  return new RegExp(`^\\W*${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

export function createDriver(page: Page, language: Language): Driver {
  const t = i18n.getFixedT(language);

  /** Prefers an exact name, then the last match, which is on the topmost layer. */
  async function findControl(name: Name, role: Role): Promise<Locator> {
    const prefixMatch = page.getByRole(role, { name: toPrefixRegex(name) }).last();
    await prefixMatch.waitFor();
    const exactMatch = page.getByRole(role, { name, exact: true }).last();
    return (await exactMatch.count()) > 0 ? exactMatch : prefixMatch;
  }

  async function projectPoint(point: LatLon): Promise<PlanarPoint> {
    await waitUntilIdle(page);
    return page.evaluate((value) => window.arpentPreview.projectPoint(value), point);
  }

  function updateFakes(changes: Partial<FakeContext>): Promise<void> {
    return page.evaluate((value) => void Object.assign(window.arpentPreview.fakes, value), changes);
  }

  const driver: Driver = {
    page,
    t,
    fixture,
    press: async (name, role = 'button') => (await findControl(name, role)).click(),
    fill: (label, text) =>
      page
        .getByLabel(toPrefixRegex(label))
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    waitUntilIdle: () => waitUntilIdle(page),
    waitForStartup: () =>
      page
        .locator('.leaflet-container')
        .or(page.getByText(t('map.unavailable.title')))
        .waitFor(),

    async restart() {
      await page.reload();
      await driver.waitForStartup();
    },

    async openMenuEntry(name) {
      await driver.press(t('menu.open'));
      await waitUntilIdle(page);
      // A control of the map, under the drawer, can have the same name.
      await page
        .getByRole('button', { name: toPrefixRegex(name) })
        .last()
        .click();
    },

    async moveMap(center, zoom) {
      await waitUntilIdle(page);
      await page.evaluate((view) => window.arpentPreview.moveMap(view.center, view.zoom), {
        center,
        zoom,
      });
    },

    async tapMap(point) {
      const { x, y } = await projectPoint(point);
      await page.mouse.click(x, y);
    },

    async longPressMap(point) {
      const { x, y } = await projectPoint(point);
      await page.mouse.click(x, y, { button: 'right' });
    },

    async selectParcel(parcelId) {
      const { center } = getPlot(fixture, parcelId);
      await driver.moveMap(center, PARCEL_ZOOM);
      await driver.tapMap(center);
      await findControl(t('parcel.generateDocument'), 'button');
    },

    selectSampleParcel: () => driver.selectParcel(PARCEL_IDS.sample),
    setBehaviors: (behaviors) => updateFakes({ behaviors }),
    setFailingBaseMaps: (failingBaseMaps) => updateFakes({ failingBaseMaps }),
    setLatency: (latencyMs) => updateFakes({ latencyMs }),
    suspendRequests: () => driver.setLatency(SUSPENDED_LATENCY_MS),
    setOnline: (isOnline) =>
      page.evaluate((value) => window.arpentPreview.device.setOnline(value), isOnline),
    setLocationResult: (result) =>
      page.evaluate((value) => window.arpentPreview.setLocationResult(value), result),

    async readDownload(startDownload) {
      const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
      return {
        fileName: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },

    async readOpenPdf() {
      const uri = await page.locator('.pdf-view:visible').getAttribute('data-uri');
      const latin1Text = await page.evaluate((value) => {
        const bytes = window.arpentPreview.readFile(value) ?? [];
        return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      }, uri ?? '');
      return Buffer.from(latin1Text, 'latin1');
    },
  };
  return driver;
}
