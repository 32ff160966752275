import { getBoundsCenter } from '../../src/domain/bounds';
import { parseParcelReference } from '../../src/domain/parcelReference';
import { searchByReference } from '../../src/services/search/referenceSearch';
import { buildParcel } from '../support/builders';
import { samplePlot, startTestServices } from '../support/testEnvironment';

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

  it('survive a restart', async () => {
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

describe('searchByReference', () => {
  async function searchAmong(parcelIds, text) {
    const { services, sources } = await startTestServices();
    sources.parcels.findParcelsByNumber = async () => parcelIds.map((id) => buildParcel({ id }));
    return searchByReference(services, parseParcelReference(text));
  }

  it('prefers the parcel under the typed prefix', async () => {
    const result = await searchAmong(['10220073AL0104', '10220000AL0104'], '10220 AL 104');

    expect(result.parcel.id).toBe('10220000AL0104');
  });

  it('tries every prefix when 000 finds nothing', async () => {
    const result = await searchAmong(['31555815AB0207'], '31555 AB 207');

    expect(result.parcel.id).toBe('31555815AB0207');
  });

  it('never substitutes another prefix for a typed one', async () => {
    const result = await searchAmong(['31555815AB0207'], '31555 816 AB 207');

    expect(result.status).toBe('notFound');
  });

  it('lets the user choose among arrondissements', async () => {
    const result = await searchAmong(['69385000AL0005', '69382000AL0005'], '69123 AL 5');

    expect(result.parcels.map((parcel) => parcel.id)).toEqual(['69382000AL0005', '69385000AL0005']);
  });

  it('suggests section A for OA', async () => {
    const result = await searchAmong([], '10220 OA 12');

    expect(result.suggestion.section).toBe('0A');
  });
});
