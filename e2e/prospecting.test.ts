import { parse } from 'csv-parse/sync';
import { isThisQuarter } from 'date-fns/isThisQuarter';
import { parseISO } from 'date-fns/parseISO';
import assert from 'node:assert/strict';
import { createDiagnostics } from '../dev/fixtures/diagnostics';
import { createPermits } from '../dev/fixtures/permits';
import type { Driver } from '../dev/preview/driver/driver';
import { computeGeometryArea, findInteriorPoint, isPointInGeometry } from '../src/domain/geometry';
import { testApp } from './support/testApp';

type CsvRow = Record<string, string>;

async function openDataset(app: Driver, tab: string, preset: string): Promise<void> {
  await app.openMenuEntry('Prospecting');
  await app.press(tab, 'tab');
  await app.press(preset, 'checkbox');
  await app.press('Choose a municipality');
  await app.fill('Name or code', 'valmery');
  await app.press('Valmery');
}

async function shareList(app: Driver): Promise<CsvRow[]> {
  await app.press(/^Export \d/);
  await app.press('Create the export');
  const { bytes } = await app.readDownload(() => app.press('Share'));
  return parse(bytes, { bom: true, columns: true });
}

/** Returns the sorted identifiers of `column`, without the separators that protect them in Excel. */
function listIds(rows: CsvRow[], column: string): string[] {
  return rows.map((row) => row[column].replace(/[\s-]/g, '')).sort();
}

testApp('an agent shares this quarter’s F and G houses in street order', async (app) => {
  await openDataset(app, 'Diagnostics', 'F and G houses');
  await app.press('Filters');
  await app.press('This quarter', 'radio');
  await app.press('Show');
  await app.press('Sort');
  await app.press('Street order', 'radio');

  const rows = await shareList(app);

  const { compare } = new Intl.Collator('fr', { numeric: true });
  const expectedIds = createDiagnostics(app.fixture)
    .filter(({ energyClass, buildingType }) => energyClass >= 'F' && buildingType === 'house')
    .filter(({ date }) => isThisQuarter(parseISO(date)))
    .sort(
      ({ address: first }, { address: second }) =>
        compare(first.street, second.street) || compare(first.houseNumber, second.houseNumber),
    )
    .map(({ id }) => id);
  assert.deepEqual(
    rows.map((row) => row['DPE number']),
    expectedIds,
  );
});

testApp('a developer shares the large, barely built parcels of U zones', async (app) => {
  await openDataset(app, 'Parcels', 'Barely built');
  await app.press('Filters');
  await app.press('U · Urban', 'checkbox');
  await app.press('Show');

  const rows = await shareList(app);

  const urbanZones = app.fixture.zones.filter(({ type }) => type === 'U');
  const expectedPlots = app.fixture.plots.filter(({ parcel, buildings }) => {
    const areaM2 = parcel.registeredAreaM2 ?? computeGeometryArea(parcel.geometry);
    let builtAreaM2 = 0;
    for (const { geometry } of buildings) builtAreaM2 += computeGeometryArea(geometry);
    const center = findInteriorPoint(parcel.geometry);
    const isUrban = urbanZones.some(({ geometry }) => isPointInGeometry(center, geometry));
    return isUrban && areaM2 >= 800 && builtAreaM2 <= 0.15 * areaM2;
  });
  assert.deepEqual(
    listIds(rows, 'Parcel reference'),
    expectedPlots.map(({ parcel }) => parcel.id).sort(),
  );
});

testApp('a builder shares the granted permits whose works have not started', async (app) => {
  await openDataset(app, 'Permits', 'Works not started');

  const rows = await shareList(app);

  const expectedPermits = createPermits(app.fixture).filter(({ status }) => status === 'granted');
  assert.deepEqual(listIds(rows, 'Permit number'), expectedPermits.map(({ id }) => id).sort());
  assert.ok(rows.every((row) => row.Address));
});

testApp('the list keeps its scroll position behind the map view', async (app) => {
  await openDataset(app, 'Diagnostics', 'F and G');
  const rows = app.page.getByRole('button').filter({ hasText: 'kWh' });
  await rows.first().hover();
  await app.page.mouse.wheel(0, 3000);
  await app.waitUntilIdle();
  const getScrollOffset = (): Promise<number> =>
    app.page.evaluate(() =>
      Math.max(...Array.from(document.querySelectorAll('div'), (element) => element.scrollTop)),
    );
  const expectedOffset = await getScrollOffset();

  await rows.first().dispatchEvent('click');
  await app.press('Next result');
  await app.press('Back to the list');
  await app.waitUntilIdle();

  assert.ok(expectedOffset > 2000);
  assert.equal(await getScrollOffset(), expectedOffset);
});
