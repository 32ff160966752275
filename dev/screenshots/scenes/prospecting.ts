import type { ProspectingFilters } from '../../../src/domain/prospecting/filters';
import type { Preset } from '../../../src/domain/prospecting/presets';
import type { Dataset } from '../../../src/domain/prospecting/query';
import { NEIGHBOR_MUNICIPALITIES, VALMERY } from '../../fixtures/municipalities';
import { buildMunicipalityCriteria } from '../../fixtures/prospectingCriteria';
import type { Scene, SceneDriver } from '../scene';

const MAX_SCROLL_COUNT = 40;

function buildStores(dataset: Dataset, filters: ProspectingFilters = {}): Scene['stores'] {
  const { postcode, ...identity } = VALMERY;
  const municipality = { ...identity, postcodes: [postcode], bounds: null };
  return { prospecting: buildMunicipalityCriteria(dataset, municipality, filters) };
}

function openProspecting(app: SceneDriver): Promise<void> {
  return app.openMenuEntry(app.t('prospecting.title'));
}

function pressPreset(app: SceneDriver, preset: Preset): Promise<void> {
  return app.press(app.t(`prospectingData.presets.${preset}`), 'checkbox');
}

async function captureList(app: SceneDriver, name: string): Promise<void> {
  await app.page.getByRole('radio', { name: app.t('prospecting.views.map') }).waitFor();
  await app.capture(name);
}

async function searchRows(app: SceneDriver, text: string): Promise<void> {
  await app.press(app.t('prospecting.search.open'));
  await app.fill(app.t('prospecting.search.label'), text);
}

/** Scrolls the list until it mounts a row that contains `text`, and presses that row. */
async function pressRow(app: SceneDriver, text: string): Promise<void> {
  const row = app.page.getByRole('button').filter({ hasText: text }).first();
  await app.page.mouse.move(160, 480);
  for (
    let scrollCount = 0;
    scrollCount < MAX_SCROLL_COUNT && (await row.count()) === 0;
    scrollCount++
  ) {
    await app.page.mouse.wheel(0, 500);
    await app.waitUntilIdle();
  }
  await row.click();
}

async function pickDate(
  app: SceneDriver,
  bound: 'startDate' | 'endDate',
  date: string,
): Promise<void> {
  await app.press(`${app.t(`prospecting.filters.dateBounds.${bound}`)},`);
  await app.page.getByTestId('date-picker').fill(date);
}

export const scenes: Scene[] = [
  {
    name: 'prospecting-extent',
    async run(app) {
      await openProspecting(app);
      await app.capture('prospecting-first-use');
      await app.press(app.t('prospecting.extent.currentView'));
      await app.capture('prospecting-view-too-large');
      await app.press(app.t('prospecting.states.extentTooLarge.backToMap'));
      await app.selectSampleParcel();
      await app.capture('prospecting-parcel-actions');
      await openProspecting(app);
      await app.capture('prospecting-first-use-with-parcel');
      await app.press(app.t('common.back'));
      await app.press(app.t('parcel.permitsNearby'));
      await captureList(app, 'prospecting-permits-nearby');
      await app.press(/AB.123, Valmery/);
      await app.capture('prospecting-extent-picker');
      await app.fill(app.t('municipalities.searchLabel'), 'Saint-Aubin');
      await app.press(NEIGHBOR_MUNICIPALITIES.longName.name);
      await pressPreset(app, 'newHomes');
      await app.capture('prospecting-empty');
    },
  },
  {
    name: 'prospecting-diagnostics',
    stores: buildStores('diagnostics', { energyClasses: ['F', 'G'] }),
    async run(app) {
      await openProspecting(app);
      await captureList(app, 'prospecting-diagnostics');
      await app.press(app.t('prospecting.filters.title'));
      await app.press(app.t('prospecting.filters.periods.last12Months'), 'radio');
      await app.waitForText(/^(Show|Voir) \d/);
      await app.capture('prospecting-diagnostic-filters');
      await app.press(/^(Show|Voir) \d/);
      await app.press(app.t('prospecting.sort.title'));
      await app.capture('prospecting-sort');
      await app.press(app.t('prospectingData.sorts.street'), 'radio');
      await pressRow(app, 'kWh');
      await app.capture('prospecting-diagnostic-card');
      await app.press(app.t('common.close'));
      await app.press(app.t('prospecting.map.showAll'));
      await app.capture('prospecting-diagnostic-map');
      await app.press(app.t('prospecting.map.backToList'));
      await searchRows(app, 'tilleuls');
      await app.capture('prospecting-text-search');
      await app.fill(app.t('prospecting.search.label'), 'boulevard Haussmann');
      await app.capture('prospecting-no-match');
    },
  },
  {
    name: 'prospecting-parcels',
    stores: buildStores('parcels'),
    async run(app) {
      await openProspecting(app);
      await app.capture('prospecting-over-limit');
      await app.press(/^Limit/);
      await captureList(app, 'prospecting-long-list');
      await app.press(app.t('prospecting.views.map'), 'radio');
      await app.capture('prospecting-long-list-map');
      await app.press(app.t('prospecting.map.backToList'));
      await pressPreset(app, 'barelyBuilt');
      await app.press(app.t('prospecting.filters.title'));
      await app.press('U ·', 'checkbox');
      await app.fill(/^Maximum$/, '500');
      await app.waitForText(app.t('prospecting.filters.errors.reversedArea'));
      await app.capture('prospecting-parcel-filters');
      await app.fill(/^Maximum$/, '');
      await app.press(app.t('prospecting.filters.showResults'));
      await captureList(app, 'prospecting-parcels');
      await pressRow(app, 'Zone U');
      await app.capture('prospecting-parcel-card');
    },
  },
  {
    name: 'prospecting-permits',
    stores: buildStores('permits'),
    settings: { defaultBaseMap: 'plan' },
    async run(app) {
      await openProspecting(app);
      await captureList(app, 'prospecting-permits');
      await pressRow(app, 'PC');
      await app.capture('prospecting-permit-card');
      await app.press(app.t('prospecting.map.backToList'));
      await pressRow(app, app.t('prospecting.row.unlocated'));
      await app.capture('prospecting-unlocated-card');
      await app.press(app.t('common.close'));
      await app.capture('prospecting-permit-map');
      await app.press(app.t('prospecting.map.backToList'));
      await app.press(app.t('prospecting.filters.title'));
      await app.capture('prospecting-permit-filters');
      await app.press(app.t('prospecting.filters.customPeriod'), 'radio');
      await pickDate(app, 'startDate', '2025-09-01');
      await pickDate(app, 'endDate', '2025-03-31');
      await app.waitForText(app.t('prospecting.filters.errors.reversedDates'));
      await app.capture('prospecting-reversed-dates');
    },
  },
  {
    name: 'prospecting-failures',
    scenario: 'timeout',
    stores: buildStores('parcels', { zoneTypes: ['U'], maxBuiltRatio: 0 }),
    async run(app) {
      await openProspecting(app);
      await app.waitForText(app.t('common.retry'));
      await app.capture('prospecting-timeout');
      await app.setBehaviors({ cadastre: 'refusal' });
      await app.press(app.t('common.retry'));
      await app.capture('prospecting-refusal');
      await app.setOnline(false);
      await app.press(app.t('common.retry'));
      await app.capture('prospecting-offline');
      await app.setBehaviors({ urbanPlan: 'empty' });
      await app.setOnline(true);
      await app.waitForText(app.t('prospecting.states.noZoning.removeFilter'));
      await app.capture('prospecting-no-zoning');
      await app.suspendRequests();
      await app.press(app.t('prospecting.states.noZoning.removeFilter'));
      await app.capture('prospecting-loading');
      await app.press(app.t('common.cancel'));
      await app.capture('prospecting-cancelled');
    },
  },
  {
    name: 'prospecting-map-moved',
    async run(app) {
      await app.moveMap(VALMERY.center, 18);
      await openProspecting(app);
      await app.press(app.t('prospecting.extent.currentView'));
      await app.press(app.t('common.back'));
      await app.moveMap(VALMERY.center, 17);
      await openProspecting(app);
      await app.waitForText(app.t('prospecting.extent.mapMoved'));
      await app.capture('prospecting-map-moved');
    },
  },
];
