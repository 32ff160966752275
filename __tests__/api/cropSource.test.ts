import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

const POINT = { lat: 48.49, lon: 3.78 };

describe('findCropAt', () => {
  it('queries the 2025 register with an explicit CRS and the longitude first', async () => {
    const { sources, requests } = await startProviderServer(() => buildFeatureCollection([]));

    await sources.crops.findCropAt(POINT);

    expect(requests[0].params).toMatchObject({
      TYPENAMES: 'LANDUSE.AGRICULTURE2025:parcelles_graphiques',
      PROPERTYNAME: 'code_cultu,code_group,surf_parc',
      CQL_FILTER: 'INTERSECTS(geom,SRID=4326;POINT(3.78 48.49))',
    });
  });

  it('queries the edition that the overlay draws', async () => {
    const { sources, requests } = await startProviderServer(() => buildFeatureCollection([]));

    await sources.crops.findCropAt(POINT);

    const [layerName] = requests[0].params.TYPENAMES.split(':');
    expect(sources.tiles.getTileUrlTemplate('rpg')).toContain(`LAYER=${layerName}&`);
  });

  it('converts the area from hectares', async () => {
    const properties = { code_cultu: 'BTH', code_group: '1', surf_parc: 9.42 };
    const { sources } = await startProviderServer(() =>
      buildFeatureCollection([{ geometry: null, properties }]),
    );

    const crop = await sources.crops.findCropAt(POINT);

    expect(crop).toEqual({ code: 'BTH', groupCode: '1', areaM2: 94_200 });
  });

  it('returns null where no crop is declared', async () => {
    const { sources } = await startProviderServer(() => buildFeatureCollection([]));

    expect(await sources.crops.findCropAt(POINT)).toBeNull();
  });
});
