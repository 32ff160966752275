import type { LatLon } from '../../../src/domain/geo';
import { isPointInGeometry } from '../../../src/domain/geometry';
import { getSamplePlot } from '../../fixtures/createFixture';
import { createDroneZones } from '../../fixtures/droneZones';
import type { Fixture } from '../../fixtures/fixture';
import { FAULT_SCENARIOS } from '../../preview/scenarios';
import type { Scene, SceneDriver } from '../scene';

const URBAN_PLAN_SETTINGS = { overlays: { plu: true, drone: false, rpg: false } };
const POPOVER_SETTINGS = { overlays: { plu: false, drone: true, rpg: true } };

function getTownPoint(fixture: Fixture): LatLon {
  return getSamplePlot(fixture).center;
}

/** Returns a point of a field that lies in a drone zone. */
function getFieldPoint(fixture: Fixture): LatLon {
  const zones = createDroneZones(fixture);
  const plot = fixture.plots.find(
    ({ landUse, center }) =>
      landUse === 'field' && zones.some(({ geometry }) => isPointInGeometry(center, geometry)),
  );
  if (!plot) throw new Error('The fixture has no field inside a drone zone');
  return plot.center;
}

async function openPopover(app: SceneDriver, point = getFieldPoint(app.fixture)): Promise<void> {
  await app.moveMap(point, 15);
  await app.longPressMap(point);
}

async function openZoneSheet(app: SceneDriver): Promise<void> {
  await app.moveMap(getTownPoint(app.fixture), 14);
  await app.tapMap(getTownPoint(app.fixture));
  await app.waitForText(app.t('overlays.zone.openParcel'));
}

export const scenes: Scene[] = [
  {
    name: 'overlay-settings',
    async run(app) {
      await app.press(app.t('map.layers'));
      await app.press(app.t('overlays.names.plu'), 'switch');
      await app.capture('overlay-settings-zoom-in');
      await app.moveMap(app.fixture.municipality.center, 13);
      await app.capture('overlay-settings-urban-plan');
      await app.press(app.t('overlays.names.drone'), 'switch');
      await app.press(app.t('overlays.names.rpg'), 'switch');
      await app.page.getByText(app.t('overlays.legend.industrial')).scrollIntoViewIfNeeded();
      await app.capture('overlay-settings-all');
      await app.setOnline(false);
      await app.capture('overlay-settings-offline');
    },
  },
  {
    name: 'popover-coordinates',
    async run(app) {
      await app.page.mouse.click(6, 130, { button: 'right' });
      await app.press(app.t('common.copy'));
      await app.capture('popover-coordinates');
    },
  },
  {
    name: 'popover-records',
    settings: POPOVER_SETTINGS,
    async run(app) {
      await openPopover(app);
      await app.capture('popover-field');
      await app.page.mouse.click(2, 2);
      await openPopover(app, getTownPoint(app.fixture));
      await app.capture('popover-town');
      await app.page.mouse.click(2, 2);
      await app.suspendRequests();
      await openPopover(app, app.fixture.municipality.center);
      await app.capture('popover-loading');
    },
  },
  ...[...FAULT_SCENARIOS, 'offline' as const].map((scenario): Scene => ({
    name: `popover-${scenario}`,
    scenario,
    settings: POPOVER_SETTINGS,
    async run(app) {
      await openPopover(app);
      await app.capture(`popover-${scenario}`);
    },
  })),
  {
    name: 'zone-sheet-records',
    settings: URBAN_PLAN_SETTINGS,
    async run(app) {
      await openZoneSheet(app);
      await app.capture('zone-sheet');
      await app.suspendRequests();
      await app.tapMap(app.fixture.municipality.center);
      await app.capture('zone-sheet-loading');
    },
  },
  ...FAULT_SCENARIOS.map((scenario): Scene => ({
    name: `zone-sheet-${scenario}`,
    scenario,
    settings: URBAN_PLAN_SETTINGS,
    async run(app) {
      await openZoneSheet(app);
      await app.capture(`zone-sheet-${scenario}`);
    },
  })),
];
