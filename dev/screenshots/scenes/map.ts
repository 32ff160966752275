import { findRoadPoint } from '../../fixtures/findRoadPoint';
import type { Scene } from '../scene';

const TILE_CACHING_DELAY_MS = 4000;

export const scenes: Scene[] = [
  {
    name: 'map-menu',
    async run(app) {
      await app.capture('map-first-launch');
      await app.press(app.t('menu.open'));
      await app.capture('map-menu');
      await app.restart();
      await app.selectSampleParcel();
      await app.capture('map-selection');
      await app.press(app.t('menu.open'));
      await app.capture('map-menu-selection');
    },
  },
  {
    name: 'map-tap',
    async run(app) {
      const roadPoint = findRoadPoint(app.fixture);
      await app.setBehaviors({ cadastre: 'timeout' });
      await app.moveMap(roadPoint, 16.5);
      await app.tapMap(roadPoint);
      await app.capture('map-tap-timeout');
      await app.setBehaviors({ cadastre: 'refusal' });
      await app.press(app.t('common.retry'));
      await app.capture('map-tap-refusal');
      await app.setBehaviors({});
      await app.setLatency(3000);
      await app.press(app.t('common.retry'));
      await app.capture('map-tap-loading');
      await app.waitForText(app.t('map.noParcel.title'));
      await app.capture('map-tap-road');
    },
  },
  {
    name: 'map-tap-empty',
    async run(app) {
      const { center } = app.fixture.municipality;
      await app.setBehaviors({ cadastre: 'empty' });
      await app.moveMap(center, 16);
      await app.tapMap(center);
      await app.capture('map-tap-no-data');
      await app.press(app.t('common.close'));
      await app.moveMap(center, 13);
      await app.tapMap(center);
      await app.capture('map-tap-zoom-in');
    },
  },
  {
    name: 'map-location',
    async run(app) {
      await app.press(app.t('map.locate'));
      await app.capture('map-located');
      for (const status of ['denied', 'servicesOff', 'timeout'] as const) {
        await app.setLocationResult({ status });
        await app.press(app.t('map.locate'));
        await app.capture(`map-location-${status}`);
        await app.press(app.t('common.close'));
      }
    },
  },
  {
    name: 'map-connection',
    scenario: 'tile-failure',
    async run(app) {
      await app.capture('map-provider-fallback');
      await app.setFailingBaseMaps(['satellite', 'plan']);
      await app.press(app.t('common.retry'));
      await app.capture('map-provider-failure');
    },
  },
  {
    name: 'map-offline',
    async run(app) {
      await app.moveMap(app.fixture.municipality.center, 17);
      await app.page.waitForTimeout(TILE_CACHING_DELAY_MS);
      await app.setOnline(false);
      await app.capture('map-offline');
    },
  },
  {
    name: 'map-no-key',
    scenario: 'no-map-key',
    async run(app) {
      await app.capture('map-no-key');
    },
  },
  {
    name: 'map-crash',
    async run(app) {
      await app.page.evaluate(() => {
        window.arpentPreview.sources.tiles.getTileUrlTemplate = () => {
          throw new Error('Injected render failure');
        };
      });
      // The map reads its tile URLs while it renders a new zoom level.
      await app.moveMap(app.fixture.municipality.center, 17);
      await app.waitForText(app.t('common.crash.title'));
      await app.capture('map-crash');
    },
  },
];
