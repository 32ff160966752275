import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

const POINT = { lat: 43.5, lon: 6.2 };

function buildZoneFeature(limite: unknown, remarque: string | null = null) {
  return { geometry: null, properties: { limite, remarque } };
}

async function listZones(features) {
  const { sources } = await startProviderServer(() => buildFeatureCollection(features));
  return sources.droneZones.listDroneZonesAt(POINT);
}

describe('listDroneZonesAt', () => {
  it('queries with an explicit CRS and the longitude first, without geometry', async () => {
    const { sources, requests } = await startProviderServer(() => buildFeatureCollection([]));

    await sources.droneZones.listDroneZonesAt(POINT);

    expect(requests[0].params).toMatchObject({
      TYPENAMES: 'TRANSPORTS.DRONES.RESTRICTIONS:carte_restriction_drones_lf',
      PROPERTYNAME: 'limite,remarque',
      CQL_FILTER: 'INTERSECTS(geom,SRID=4326;POINT(6.2 43.5))',
    });
  });

  it.each([
    ['Vol interdit *', { kind: 'prohibited' }],
    ['Hauteur maximale de vol de 30 m *', { kind: 'ceiling', heightM: 30 }],
    ['Hauteur maximale de vol de 100 m *', { kind: 'ceiling', heightM: 100 }],
    ['Tout vol interdit au dessus de 120 m', { kind: 'ceiling', heightM: 120 }],
    [
      'Vol interdit à moins de 150 m',
      { kind: 'unrecognized', text: 'Vol interdit à moins de 150 m' },
    ],
    [null, { kind: 'unrecognized', text: null }],
  ])('parses the limit %p', async (text, expectedLimit) => {
    const [zone] = await listZones([buildZoneFeature(text)]);

    expect(zone.limit).toEqual(expectedLimit);
  });

  it('does not read the elevation of an aerodrome as a ceiling', async () => {
    const description = "Altitude de référence de l'aérodrome : 81 m";

    const zones = await listZones([buildZoneFeature('Vol interdit *', description)]);

    expect(zones).toEqual([{ limit: { kind: 'prohibited' }, description }]);
  });

  it('rejects a reply in which one zone is malformed', async () => {
    const features = [buildZoneFeature('Hauteur maximale de vol de 100 m *'), buildZoneFeature(0)];

    await expect(listZones(features)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it.each([
    ['httpError', { status: 403 }],
    ['invalidResponse', { body: '<html>Maintenance</html>' }],
  ])('rejects with %s instead of returning no zone', async (kind, reply) => {
    const { sources } = await startProviderServer(() => reply);

    await expect(sources.droneZones.listDroneZonesAt(POINT)).rejects.toMatchObject({ kind });
  });
});
