import { getSamplePlot } from '../../fixtures/createFixture';
import { PARCEL_IDS } from '../../fixtures/parcelIds';
import { PARCEL_ZOOM } from '../../preview/driver/driver';
import { FAULT_SCENARIOS } from '../../preview/scenarios';
import type { Scene, SceneDriver } from '../scene';

/** Drags the sheet by its title to the top of the screen. */
async function expandSheet(app: SceneDriver): Promise<void> {
  const { page, t } = app;
  await app.waitUntilIdle();
  await page.getByRole('heading', { name: t('parcel.title', { label: '' }) }).hover();
  await page.mouse.down();
  await page.mouse.move(150, 0, { steps: 10 });
  await page.mouse.up();
}

async function captureSheet(app: SceneDriver, name: string): Promise<void> {
  await app.selectSampleParcel();
  await expandSheet(app);
  await app.capture(name);
}

async function captureRisks(app: SceneDriver, name: string): Promise<void> {
  await app.press(app.t('risks.title'));
  await app.capture(name);
}

/** Loads the parcels around the sample, so that selecting it needs no request. */
async function preloadParcels(app: SceneDriver): Promise<void> {
  await app.moveMap(getSamplePlot(app.fixture).center, PARCEL_ZOOM);
  await app.page.waitForFunction(() => window.arpentPreview.fakes.requestLog.includes('cadastre'));
}

const faultScenes = FAULT_SCENARIOS.map((scenario): Scene => ({
  name: `sheet-${scenario}`,
  scenario,
  async run(app) {
    await captureSheet(app, `sheet-${scenario}`);
    await captureRisks(app, `sheet-${scenario}-risks`);
  },
}));

export const scenes: Scene[] = [
  {
    name: 'sheet-house',
    async run(app) {
      await app.selectSampleParcel();
      await app.capture('sheet-house');
      await app.press(app.t('urbanPlan.tile.localPlan'));
      await app.capture('sheet-house-zones');
      await app.press(app.t('common.close'));
      await expandSheet(app);
      await app.capture('sheet-house-expanded');
      await captureRisks(app, 'sheet-house-risks');
    },
  },
  {
    name: 'sheet-flats',
    async run(app) {
      await app.selectParcel(PARCEL_IDS.withTwelveAddresses);
      await expandSheet(app);
      await app.capture('sheet-flats');
      await app.press(app.t('transactions.showMore', { count: 23 }));
      await app.capture('sheet-flats-all');
    },
  },
  ...faultScenes,
  {
    name: 'sheet-loading',
    async run(app) {
      await preloadParcels(app);
      await app.suspendRequests();
      await captureSheet(app, 'sheet-loading');
    },
  },
  {
    name: 'sheet-offline',
    async run(app) {
      await preloadParcels(app);
      await app.setOnline(false);
      await captureSheet(app, 'sheet-offline');
    },
  },
  {
    name: 'sheet-carte-communale',
    async run(app) {
      await app.page.evaluate(() => {
        for (const zone of window.arpentPreview.fakes.fixture.zones) {
          const sector =
            zone.code === 'UB' ? { code: 'ZC', type: 'open' } : { code: 'ZnC', type: 'closed' };
          Object.assign(zone, { ...sector, kind: 'sector', label: null });
        }
      });
      await captureSheet(app, 'sheet-carte-communale');
    },
  },
  {
    name: 'sheet-moselle-national-rules',
    async run(app) {
      await app.page.evaluate(() => {
        const { fixture } = window.arpentPreview.fakes;
        fixture.zones = [];
        for (const { parcel } of fixture.plots) parcel.inseeCode = '57999';
      });
      await captureSheet(app, 'sheet-moselle-national-rules');
      await captureRisks(app, 'sheet-risks-other-municipality');
    },
  },
];
