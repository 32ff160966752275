import { offsetPoint } from '../../support/builders';
import {
  buildAddressFeature,
  buildGeocoderMatch,
  buildHousingRecord,
  buildMunicipalityExtent,
  buildParcelFeature,
  buildViewExtent,
  getCqlFilter,
  getRouteName,
  startProspectingServer,
} from '../../support/prospectingReplies';

const housing = [buildHousingRecord()];

function buildSheet(inseeCode: string) {
  return {
    properties: {
      code_insee: inseeCode,
      code_arr: '000',
      nom_com: 'Valmery',
      com_abs: '000',
      section: 'AB',
    },
  };
}

/** Each record has its own number, address and three parcels. */
function buildDistinctRecords(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildHousingRecord({
      NUM_DAU: `N${index}`,
      ADR_NUM_TER: index + 1,
      NUM_CADASTRE1: index,
      SEC_CADASTRE2: 'AC',
      NUM_CADASTRE2: index,
      SEC_CADASTRE3: 'AD',
      NUM_CADASTRE3: index,
    }),
  );
}

it('merges the housing and premises records of one permit', async () => {
  const premises = [buildHousingRecord({ SURF_HAB_CREEE: undefined, SURF_LOC_CREEE: 80 })];
  const { runQuery } = await startProspectingServer({ housing, premises });

  expect((await runQuery('permits')).rows).toMatchObject([
    { permit: { housingAreaM2: 120, premisesAreaM2: 80 } },
  ]);
});

it('keeps apart a PC and a DP that share a number', async () => {
  const { runQuery } = await startProspectingServer({
    housing: [...housing, buildHousingRecord({ TYPE_DAU: 'DP' })],
  });

  expect((await runQuery('permits')).rows).toHaveLength(2);
});

it.each([
  [{ dateRange: { kind: 'absolute', startDate: '2026-01-01', endDate: '2026-03-02' } }, 1],
  [{ dateRange: { kind: 'absolute', startDate: '2026-01-01', endDate: '2026-03-01' } }, 0],
  [{ minDwellingCount: 2 }, 0],
  [{ projectType: 'existingBuilding' }, 0],
])('applies %j on the device', async (filters, expectedCount) => {
  const { runQuery } = await startProspectingServer({ housing });

  expect((await runQuery('permits', filters)).rows).toHaveLength(expectedCount);
});

it('positions a permit on its parcel', async () => {
  const { runQuery } = await startProspectingServer({ housing, parcelle: [buildParcelFeature()] });

  expect((await runQuery('permits')).rows).toMatchObject([
    { parcelIds: ['10220000AB0001'], position: { isApproximate: false } },
  ]);
});

it('chooses the prefix nearest to the address', async () => {
  const parcelle = [
    buildParcelFeature({ idu: '10220801AB0001', x: 300 }),
    buildParcelFeature({ idu: '10220802AB0001' }),
  ];
  const { runQuery } = await startProspectingServer({
    housing,
    parcelle,
    geocoder: [buildGeocoderMatch()],
  });

  expect((await runQuery('permits')).rows[0].parcelIds).toEqual(['10220802AB0001']);
});

it.each([
  ['no longer exists', []],
  ['exists only in a distant district', [buildParcelFeature({ idu: '10220801AB0001', x: 3000 })]],
])('positions a permit by its address when its parcel %s', async (_, parcelle) => {
  const point = offsetPoint(5, 5);
  const { runQuery } = await startProspectingServer({
    housing,
    parcelle,
    geocoder: [buildGeocoderMatch({ point })],
  });

  expect((await runQuery('permits')).rows).toMatchObject([
    { parcelIds: [], position: { point, isApproximate: true } },
  ]);
});

it('keeps a permit with neither address nor parcel, under its municipality', async () => {
  const { runQuery } = await startProspectingServer({
    housing: [buildHousingRecord({ ADR_LIBVOIE_TER: null, ADR_CODPOST_TER: '10' })],
  });

  expect((await runQuery('permits')).rows).toMatchObject([
    {
      position: null,
      address: { precision: 'municipality', postcode: '10510', municipality: 'Valmery' },
    },
  ]);
});

it('gives a permit without a street the address of its parcel', async () => {
  const { runQuery } = await startProspectingServer({
    housing: [buildHousingRecord({ ADR_LIBVOIE_TER: null })],
    parcelle: [buildParcelFeature()],
    lien_adresse_parcelle: [{ properties: { id_adr: '10220_0010_00018', idu: '10220000AB0001' } }],
    ban: [buildAddressFeature()],
  });

  expect((await runQuery('permits')).rows[0].address).toMatchObject({
    precision: 'exact',
    street: 'Rue Haute',
  });
});

it.each([
  [0.7, 'Impasse Carnus'],
  [0.55, 'IMPAS CARNUS'],
])('with a geocoder score of %d, shows the street as "%s"', async (score, street) => {
  const { runQuery } = await startProspectingServer({
    housing: [buildHousingRecord({ ADR_NUM_TER: '4', ADR_LIBVOIE_TER: 'IMPAS CARNUS' })],
    geocoder: [buildGeocoderMatch({ result_street: 'Impasse Carnus', result_score: score })],
  });

  expect((await runQuery('permits')).rows[0].address).toMatchObject({ houseNumber: '4', street });
});

it('reads permits under a former code, and their parcels under the current one', async () => {
  const { runQuery, requests } = await startProspectingServer({
    communes: [{ anciensCodes: ['10073'] }],
    housing: [buildHousingRecord({ COMM: '10073' })],
  });

  await runQuery('permits');

  expect(requests.find((request) => getRouteName(request) === 'housing').params.COMM).toBe(
    'in:10220,10073',
  );
  expect(getCqlFilter(requests.find((request) => getRouteName(request) === 'parcelle'))).toContain(
    "code_com='220'",
  );
});

it('selects an arrondissement by postcode or position, and counts the undecided permits', async () => {
  const { runQuery } = await startProspectingServer({
    housing: [
      { NUM_DAU: 'byPostcode', ADR_CODPOST_TER: '13008' },
      { NUM_DAU: 'elsewhere', ADR_CODPOST_TER: '13001' },
      { NUM_DAU: 'byParcel', ADR_CODPOST_TER: null },
      { NUM_DAU: 'undecided', ADR_CODPOST_TER: null, NUM_CADASTRE1: null },
    ].map((fields) => buildHousingRecord({ COMM: '13055', ...fields })),
    parcelle: [buildParcelFeature({ idu: '13208839AB0001' })],
  });

  expect(
    await runQuery('permits', {}, buildMunicipalityExtent('13208', 'Marseille 8e')),
  ).toMatchObject({
    rows: [{ id: 'PCbyPostcode' }, { id: 'PCbyParcel' }],
    omittedCounts: { unlocated: 1 },
  });
});

it('lists the permits within 500 m, and counts those without a position', async () => {
  const { runQuery } = await startProspectingServer({
    feuille: [buildSheet('10220')],
    housing: ['1', '2', '3'].map((number) =>
      buildHousingRecord({ NUM_DAU: number, NUM_CADASTRE1: number }),
    ),
    parcelle: [
      buildParcelFeature({ x: 480 }),
      buildParcelFeature({ idu: '10220000AB0002', x: 490 }),
    ],
  });
  const extent = {
    kind: 'nearby',
    center: offsetPoint(0, 10),
    parcelLabel: 'AB 9',
    municipalityName: 'Valmery',
  };

  expect(await runQuery('permits', {}, extent)).toMatchObject({
    rows: [{ id: 'PC1' }],
    omittedCounts: { unlocated: 1 },
  });
});

it('counts before downloading the permits of several communes', async () => {
  const { runQuery, requests } = await startProspectingServer({
    feuille: ['10220', '10323'].map(buildSheet),
    housing: () => ({ body: { total: 20_001 } }),
  });

  expect(await runQuery('permits', {}, buildViewExtent(5000))).toEqual({
    status: 'overLimit',
    limit: 'candidates',
    matchCount: 20_001,
  });
  expect(requests.filter(({ path }) => path.endsWith('/json'))).toEqual([]);
});

it('refuses 5,001 permits before positioning them', async () => {
  const { runQuery, requests } = await startProspectingServer({
    housing: buildDistinctRecords(5001),
  });

  expect(await runQuery('permits')).toEqual({
    status: 'overLimit',
    limit: 'rows',
    matchCount: 5001,
  });
  expect(requests.map(getRouteName)).not.toContain('parcelle');
});

it('lists 5,000 permits within 30 requests', async () => {
  const { runQuery, requests } = await startProspectingServer({
    housing: buildDistinctRecords(5000),
  });

  expect((await runQuery('permits')).rows).toHaveLength(5000);
  expect(requests.length).toBeLessThanOrEqual(30);
});
