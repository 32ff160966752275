import { startTestServices } from '../../support/testEnvironment';

describe('checkBaseMap', () => {
  it('falls back to the other base map when that one loads', async () => {
    const { services } = await startTestServices({ failingBaseMaps: ['satellite'] });

    await services.tiles.checkBaseMap();

    expect(services.stores.map.getState()).toMatchObject({
      activeBaseMap: 'plan',
      failedBaseMap: 'satellite',
    });
  });

  it('keeps the base map when both fail', async () => {
    const { services } = await startTestServices({ failingBaseMaps: ['satellite', 'plan'] });

    await services.tiles.checkBaseMap();

    expect(services.stores.map.getState()).toMatchObject({
      activeBaseMap: 'satellite',
      failedBaseMap: 'satellite',
    });
  });

  it('restores the base map once it loads again', async () => {
    const { services, fakes } = await startTestServices({ failingBaseMaps: ['satellite'] });
    await services.tiles.checkBaseMap();
    fakes.failingBaseMaps = [];

    await services.tiles.checkBaseMap();

    expect(services.stores.map.getState()).toMatchObject({
      activeBaseMap: 'satellite',
      failedBaseMap: null,
    });
  });

  it('reports no provider failure while offline', async () => {
    const { services, device } = await startTestServices();
    device.setOnline(false);

    await services.tiles.checkBaseMap();

    expect(services.stores.map.getState().failedBaseMap).toBeNull();
  });
});

describe('cacheVisibleTiles', () => {
  const blankTiles = { behaviors: { tiles: 'empty' } };

  it('stores tiles as <layer>/z/x/y, where the offline map reads them', async () => {
    const { services, device } = await startTestServices(blankTiles);

    await services.tiles.cacheVisibleTiles();

    expect([...device.cacheFiles.contents.keys()]).toContain('cache/tiles/satellite/5/16/11');
  });

  it('downloads a tile only once', async () => {
    const { services, fakes } = await startTestServices(blankTiles);
    await services.tiles.cacheVisibleTiles();
    fakes.requestLog.length = 0;

    await services.tiles.cacheVisibleTiles();

    expect(fakes.requestLog).toEqual([]);
  });

  it('detects a provider that starts failing', async () => {
    const { services } = await startTestServices({ failingBaseMaps: ['satellite'] });

    await services.tiles.cacheVisibleTiles();

    expect(services.stores.map.getState().failedBaseMap).toBe('satellite');
  });

  it('does not count a tile outside the coverage as a failure', async () => {
    const { services, sources } = await startTestServices();
    sources.tiles.fetchTile = async () => null;

    await services.tiles.cacheVisibleTiles();

    expect(services.stores.map.getState().failedBaseMap).toBeNull();
  });
});
