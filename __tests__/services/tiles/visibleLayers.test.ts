import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { listVisibleLayers } from '../../../src/services/tiles/visibleLayers';
import { startTestServices } from '../../support/testEnvironment';

describe('listVisibleLayers', () => {
  async function listLayers({ zoom = 17, isOnline = true, ...settings }) {
    const { services } = await startTestServices();
    return listVisibleLayers(services, {
      baseMap: 'plan',
      zoom,
      isOnline,
      settings: { ...DEFAULT_SETTINGS, ...settings },
    });
  }

  it.each([
    [{ zoom: 14 }, ['plan']],
    [{ zoom: 15 }, ['plan', 'cadastreFull']],
    [{ showParcelNumbers: false }, ['plan', 'cadastreBuildings']],
    [{ showBuilt: false }, ['plan', 'cadastreNumbers']],
    [{ showParcelNumbers: false, showBuilt: false }, ['plan', 'cadastreOutlines']],
    [
      { zoom: 19, overlays: { rpg: true, drone: true, plu: true } },
      ['plan', 'plu', 'drone', 'rpg', 'cadastreFull'],
    ],
    [{ isOnline: false, overlays: { plu: true } }, ['plan', 'cadastreFull']],
  ])('with %j shows %j', async (conditions, expectedIds) => {
    const layers = await listLayers(conditions);

    expect(layers.map((layer) => layer.id)).toEqual(expectedIds);
  });

  it('reads the cache directory while offline', async () => {
    const [baseLayer] = await listLayers({ isOnline: false });

    expect(baseLayer.offlineDirectoryUri).toBe('memory://cache/cache/tiles/plan');
  });
});
