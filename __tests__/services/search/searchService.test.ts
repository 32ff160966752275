import { getBoundsCenter } from '../../../src/domain/bounds';
import { samplePlot, startTestServices } from '../../support/testEnvironment';

describe('recent searches', () => {
  /** The points are outside France, so no parcel is looked up. */
  async function searchLatitudes(services, latitudes) {
    for (const lat of latitudes) await services.search.openCoordinates({ lat, lon: 100 });
  }

  function listRecentLatitudes(services) {
    return services.stores.searches.getState().map((entry) => entry.point.lat);
  }

  it('moves a repeated search to the top', async () => {
    const { services } = await startTestServices();

    await searchLatitudes(services, [1, 2, 1]);

    expect(listRecentLatitudes(services)).toEqual([1, 2]);
  });

  it('keeps the 20 most recent', async () => {
    const { services } = await startTestServices();
    const latitudes = Array.from({ length: 21 }, (_item, index) => index);

    await searchLatitudes(services, latitudes);

    expect(listRecentLatitudes(services)).toEqual(latitudes.slice(1).reverse());
  });

  it('restores them after a restart', async () => {
    const { services, device } = await startTestServices();
    await searchLatitudes(services, [1]);

    const { services: restartedServices } = await startTestServices({ device });

    expect(listRecentLatitudes(restartedServices)).toEqual([1]);
  });
});

it('moves to a street without selecting a parcel', async () => {
  const { services } = await startTestServices();
  const point = samplePlot.center;

  await services.search.openAddress({
    id: '1',
    kind: 'street',
    name: 'Rue Haute',
    context: '',
    point,
  });

  const { targetBounds } = services.stores.map.getState();
  expect(getBoundsCenter(targetBounds).lon).toBeCloseTo(point.lon, 6);
  expect(services.stores.selection.getState()).toEqual({ status: 'none' });
});
