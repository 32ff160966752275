import { buildGeometry } from '../support/builders';
import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

const BOUNDS = { west: 3.7, south: 48.4, east: 3.9, north: 48.6 };
const geometry = buildGeometry({ width: 100, height: 100 });

function serveFeatures(...propertiesList: object[]) {
  return startProviderServer(() =>
    buildFeatureCollection(propertiesList.map((properties) => ({ geometry, properties }))),
  );
}

describe('zoneSource', () => {
  it('filters on the_geom, longitude first', async () => {
    const { sources, requests } = await serveFeatures();

    await sources.zones.listZones(BOUNDS);

    expect(requests[0].params).toMatchObject({
      TYPENAMES: 'wfs_du:zone_urba',
      CQL_FILTER: "BBOX(the_geom,3.7,48.4,3.9,48.6,'EPSG:4326')",
    });
  });

  it('takes the zone type from typezone, never from the local code', async () => {
    const typeCodes = ['U', 'AUc', 'aus', 'Ah', 'Nd', 'X'];
    const { sources } = await serveFeatures(
      ...typeCodes.map((typezone) => ({ libelle: 'UB', typezone })),
    );

    const { records } = await sources.zones.listZones(BOUNDS);

    expect(records.map((zone) => zone.type)).toEqual(['U', 'AU', 'AU', 'A', 'N', null]);
  });

  it('repairs a doubly encoded label', async () => {
    const { sources } = await serveFeatures({ libelle: 'UX', libelong: 'ActivitÃ©s' });

    expect((await sources.zones.listZones(BOUNDS)).records).toMatchObject([{ label: 'Activités' }]);
  });

  it('reads both code lists of carte communale sectors', async () => {
    const { sources } = await serveFeatures(
      ...['01', '02', 'ZnC', '99'].map((typesect) => ({ typesect })),
    );

    const { records } = await sources.zones.listSectors(BOUNDS);

    expect(records.map((sector) => sector.type)).toEqual([
      'open',
      'activities',
      'closed',
      'nationalRules',
    ]);
  });

  it('skips and counts a zone without a code', async () => {
    const { sources } = await serveFeatures({ libelle: 'UB' }, { libelle: '' });

    expect(await sources.zones.listZones(BOUNDS)).toMatchObject({
      records: [{ code: 'UB' }],
      skippedCount: 1,
    });
  });
});
