import { getRowCountQuery } from '../../../src/services/prospecting/countQueries';
import { buildGeometry, offsetPoint } from '../../support/builders';
import {
  buildAddressFeature,
  buildGeocoderMatch,
  buildMunicipalityExtent,
  buildParcelFeature,
  buildViewExtent,
  startProspectingServer,
} from '../../support/prospectingReplies';
import { buildFeatureCollection } from '../../support/providerServer';

const WEST_ID = '10220000AB0001';
const EAST_ID = '10220000AB0002';
const parcelle = [
  buildParcelFeature({ idu: WEST_ID }),
  buildParcelFeature({ idu: EAST_ID, x: 30 }),
];

function buildSurface(properties: object, x: number, width: number) {
  return { properties, geometry: buildGeometry({ x, width, height: 20 }) };
}

/** Returns a route that reports `matchCount` features. */
function createCountRoute(matchCount: number) {
  return () => buildFeatureCollection([], matchCount);
}

it('refuses a view of 400 km² without a request', async () => {
  const { runQuery, requests } = await startProspectingServer({});

  expect(await runQuery('parcels', {}, buildViewExtent(20_000))).toEqual({
    status: 'extentTooLarge',
  });
  expect(requests).toEqual([]);
});

it.each([
  [{}, 5001, 'rows'],
  [{ maxBuiltRatio: 0 }, 20_001, 'candidates'],
])('refuses %j on a count of %d, before any download', async (filters, matchCount, limit) => {
  const { runQuery, requests } = await startProspectingServer({
    parcelle: createCountRoute(matchCount),
  });

  expect(await runQuery('parcels', filters)).toEqual({ status: 'overLimit', limit, matchCount });
  expect(requests.map(({ params }) => params.COUNT)).toEqual(['1']);
});

it('applies the row limit after the zone filter, within 12 requests', async () => {
  const westParcels = Array.from({ length: 5000 }, (_, index) => ({
    ...parcelle[0],
    properties: { ...parcelle[0].properties, idu: `10220000AC${String(index).padStart(4, '0')}` },
  }));
  const { runQuery, requests } = await startProspectingServer({
    parcelle: [...westParcels, parcelle[1]],
    zone_urba: [buildSurface({ typezone: 'U' }, 0, 30)],
  });

  expect((await runQuery('parcels', { zoneTypes: ['U'] })).rows).toHaveLength(5000);
  expect(requests.length).toBeLessThanOrEqual(12);
});

it.each([
  [500, 1],
  [700, 0],
])(
  'filters an unregistered 600 m² parcel by its measured area (minimum %d)',
  async (minAreaM2, expectedCount) => {
    const { runQuery } = await startProspectingServer({
      parcelle: [buildParcelFeature({ contenance: null })],
    });

    expect((await runQuery('parcels', { minAreaM2 })).rows).toHaveLength(expectedCount);
  },
);

it.each([
  [{ zoneTypes: ['A'] }, EAST_ID],
  [{ zoneTypes: ['AU'] }, WEST_ID],
  [{ zoneCode: 'ub, 1 aua' }, WEST_ID],
])('selects by zone with %j', async (filters, id) => {
  const zones = [
    buildSurface({ libelle: '1AUa', typezone: 'AUc' }, 0, 30),
    buildSurface({ libelle: 'A', typezone: 'A' }, 30, 30),
  ];
  const { runQuery } = await startProspectingServer({ parcelle, zone_urba: zones });

  expect((await runQuery('parcels', filters)).rows).toMatchObject([{ id }]);
});

it.each([
  ['unpublished', { zone_urba: [buildSurface({ typezone: 'U' }, 59, 500)] }],
  ['carteCommunale', { secteur_cc: [buildSurface({ typesect: '01' }, 0, 60)] }],
])('reports zoning that is %s rather than an empty list', async (reason, routes) => {
  const { runQuery } = await startProspectingServer({ parcelle, ...routes });

  expect(await runQuery('parcels', { zoneTypes: ['U'] })).toEqual({ status: 'noZoning', reason });
});

it('filters on the footprint clipped to each parcel', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle,
    batiment: [buildSurface({}, 27, 10)],
  });

  const { rows } = await runQuery('parcels', { maxBuiltRatio: 0.15 });

  expect(rows).toMatchObject([{ id: WEST_ID, footprint: { builtRatio: expect.closeTo(0.1) } }]);
});

it('refuses a footprint filter over more than 60,000 buildings', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle,
    batiment: createCountRoute(60_001),
  });

  expect(await runQuery('parcels', { maxBuiltRatio: 0 })).toEqual({
    status: 'overLimit',
    limit: 'buildings',
    matchCount: 60_001,
  });
});

it('leaves footprints unknown over more than 60,000 buildings when no filter needs them', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle,
    batiment: createCountRoute(60_001),
  });

  expect((await runQuery('parcels')).rows).toMatchObject([
    { footprint: null },
    { footprint: null },
  ]);
});

it('gives a parcel its own address, and its neighbour a nearby one', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle,
    ban: [buildAddressFeature(offsetPoint(5.5, 5))],
  });

  const { rows } = await runQuery('parcels');

  expect(rows.map(({ address }) => address)).toMatchObject([
    { precision: 'exact', houseNumber: '18' },
    { precision: 'nearby', distanceM: 25 },
  ]);
});

it('keeps the municipality of a parcel whose nearest address is in another commune', async () => {
  const ban = [
    buildAddressFeature({
      ...offsetPoint(-20, 5),
      code_insee: '10323',
      nom_commune: 'Romilly',
      code_postal: '10100',
    }),
  ];
  const { runQuery } = await startProspectingServer({ parcelle, ban });

  const { rows } = await runQuery('parcels');

  expect(rows[0].address).toMatchObject({
    street: 'Rue Haute (Romilly)',
    postcode: '10510',
    municipality: 'Valmery',
  });
});

it('finds addresses by parcel id where the extent has more than 20,000', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle,
    ban: ({ params }) =>
      buildFeatureCollection(
        [buildAddressFeature()],
        params.CQL_FILTER.includes(' IN ') ? 1 : 20_001,
      ),
    lien_adresse_parcelle: [{ properties: { id_adr: '10220_0010_00018', idu: WEST_ID } }],
    geocoder: [
      buildGeocoderMatch({
        result_id: 'other',
        result_housenumber: '22',
        point: offsetPoint(65, 10),
      }),
    ],
  });

  const { rows } = await runQuery('parcels');

  expect(rows.map(({ address }) => address)).toMatchObject([
    { precision: 'exact', houseNumber: '18' },
    { precision: 'nearby', houseNumber: '22' },
  ]);
});

it('counts a malformed parcel as skipped', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle: [...parcelle, buildParcelFeature({ idu: '?' })],
  });

  expect((await runQuery('parcels')).omittedCounts.skipped).toBe(1);
});

it.each(['zone_urba', 'batiment', 'ban'])(
  'fails rather than list parcels without layer %s',
  async (layerName) => {
    const { runQuery } = await startProspectingServer({
      parcelle,
      [layerName]: () => ({ status: 403 }),
    });

    await expect(runQuery('parcels')).rejects.toMatchObject({ kind: 'httpError' });
  },
);

it.each([
  [{}, 2],
  [{ zoneTypes: ['U'] }, null],
])('returns the row count of %j only when it is exact', async (filters, expectedCount) => {
  const { context } = await startProspectingServer({ parcelle });
  const query = getRowCountQuery(context, 'parcels', buildMunicipalityExtent(), filters);

  expect(await context.queryClient.fetchQuery(query)).toBe(expectedCount);
});

it('lists parcels, and says so, when the link layer is refused', async () => {
  const { runQuery } = await startProspectingServer({
    parcelle,
    lien_adresse_parcelle: () => ({ status: 400 }),
  });

  expect(await runQuery('parcels', {})).toMatchObject({ status: 'ready', lacksAddressLinks: true });
});
