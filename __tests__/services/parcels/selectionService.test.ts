import { getPointBounds } from '../../../src/domain/bounds';
import { computeDistance } from '../../../src/domain/geodesy';
import { fixture, samplePlot, startTestServices } from '../../support/testEnvironment';

const DAY_MS = 24 * 60 * 60 * 1000;
const distantPlot = fixture.plots.find(
  ({ center }) => computeDistance(center, samplePlot.center) > 1000,
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function tapPlot(services, plot) {
  return services.selection.selectParcelAt({ point: plot.center, origin: 'tap', snapRadiusM: 0 });
}

function getSelectedId(services) {
  return services.stores.selection.getState().parcel?.id;
}

/** Returns a device whose file cache holds the sample parcel. */
async function cacheSampleParcel() {
  const { services, device } = await startTestServices();
  await tapPlot(services, samplePlot);
  await jest.runOnlyPendingTimersAsync();
  return device;
}

it('selects a parcel with one request', async () => {
  const { services, fakes } = await startTestServices();

  await tapPlot(services, samplePlot);

  expect(getSelectedId(services)).toBe(samplePlot.parcel.id);
  expect(fakes.requestLog).toEqual(['cadastre']);
});

it('selects a prefetched parcel synchronously', async () => {
  const { services } = await startTestServices();
  services.stores.map.setState({ visibleBounds: getPointBounds(samplePlot.center, 100) });
  await services.selection.prefetchVisibleParcels();

  tapPlot(services, samplePlot);

  expect(getSelectedId(services)).toBe(samplePlot.parcel.id);
});

it('prefetches nothing below zoom 17', async () => {
  const { services, fakes } = await startTestServices();
  services.camera.showPoint(samplePlot.center, 16.9);

  await services.selection.prefetchVisibleParcels();

  expect(fakes.requestLog).toEqual([]);
});

it('never lets a slower earlier tap replace a later one', async () => {
  const { services, fakes } = await startTestServices();
  fakes.latencyMs = 1000;
  const earlierTap = tapPlot(services, distantPlot);
  await jest.advanceTimersByTimeAsync(1);
  fakes.latencyMs = 0;

  await tapPlot(services, samplePlot);
  await Promise.all([earlierTap, jest.advanceTimersByTimeAsync(1000)]);

  expect(getSelectedId(services)).toBe(samplePlot.parcel.id);
});

it('selects a cached parcel offline after a restart', async () => {
  const device = await cacheSampleParcel();
  device.setOnline(false);
  const { services } = await startTestServices({ device });

  await tapPlot(services, samplePlot);

  expect(getSelectedId(services)).toBe(samplePlot.parcel.id);
});

it.each([
  { ageDays: 6, expectedRequests: [] },
  { ageDays: 8, expectedRequests: ['cadastre'] },
])(
  'refreshes a cached parcel only after a week: $ageDays days',
  async ({ ageDays, expectedRequests }) => {
    const device = await cacheSampleParcel();
    jest.setSystemTime(Date.now() + ageDays * DAY_MS);
    const { services, fakes } = await startTestServices({ device });

    await tapPlot(services, samplePlot);

    expect(fakes.requestLog).toEqual(expectedRequests);
  },
);

it('selects a parcel although the cache cannot be written', async () => {
  const { services, device } = await startTestServices();
  jest.spyOn(device.cacheFiles, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await tapPlot(services, samplePlot);

  expect(getSelectedId(services)).toBe(samplePlot.parcel.id);
});

it('completes an offline tap when the network returns', async () => {
  const { services, device } = await startTestServices();
  device.setOnline(false);
  await tapPlot(services, samplePlot);

  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(getSelectedId(services)).toBe(samplePlot.parcel.id);
});

it('frames a searched parcel in the upper half of the view, above its sheet', async () => {
  const { services } = await startTestServices();

  services.selection.selectParcel(samplePlot.parcel);

  const { north, south } = services.stores.map.getState().targetBounds;
  expect(samplePlot.bounds.south).toBeGreaterThan((north + south) / 2);
  expect(samplePlot.bounds.north).toBeLessThan(north);
});
