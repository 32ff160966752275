import {
  buildHousingRecord,
  getRouteName,
  startProspectingServer,
} from '../support/prospectingReplies';

async function listPermits(routes, filters = {}) {
  const { sources, requests } = await startProspectingServer(routes);
  return { requests, ...(await sources.permits.listPermitRecords(['10220'], filters)) };
}

async function readPermit(overrides: object) {
  return (await listPermits({ housing: [buildHousingRecord(overrides)] })).records[0];
}

it('reads the "empty file" 400 as no permit', async () => {
  expect((await listPermits({})).records).toEqual([]);
});

it('rejects any other 400', async () => {
  const housing = () => ({ status: 400, body: { message: 'Erreur de validation' } });

  await expect(listPermits({ housing })).rejects.toMatchObject({
    kind: 'httpError',
    source: 'permits',
  });
});

it('requests every column when the service refuses one', async () => {
  const housing = ({ params }) =>
    params.columns ? { status: 400, body: { message: 'Colonne inconnue' } } : { body: [] };

  expect((await listPermits({ housing })).records).toEqual([]);
});

it('reads only the demolition file for demolitions', async () => {
  const { requests } = await listPermits({}, { permitKinds: ['PD'] });

  expect(requests.map(getRouteName)).toEqual(['demolition']);
});

it('sends the kinds, the statuses and the start date', async () => {
  const dateRange = { kind: 'absolute', startDate: '2026-01-01', endDate: '2026-06-30' };

  const { requests } = await listPermits(
    {},
    { permitKinds: ['PC'], permitStatuses: ['granted', 'started'], dateRange },
  );

  expect(requests[0].params).toMatchObject({
    COMM: 'in:10220',
    TYPE_DAU: 'in:PC',
    ETAT_DAU: 'in:2,5',
    DATE_REELLE_AUTORISATION: 'gte:2026-01-01',
  });
});

it.each([
  [2, 'granted'],
  [4, 'cancelled'],
  [5, 'started'],
  ['6', 'completed'],
  [9, null],
])('reads state %s as %s', async (code, expectedStatus) => {
  expect((await readPermit({ ETAT_DAU: code })).status).toBe(expectedStatus);
});

it.each([
  ['123456789', { name: 'SCI DU PARC', siren: '123456789' }],
  [null, null],
  ['000000000', null],
])('names the applicant only with a SIREN (%s)', async (siren, expectedApplicant) => {
  expect((await readPermit({ DENOM_DEM: 'SCI DU PARC', SIREN_DEM: siren })).applicant).toEqual(
    expectedApplicant,
  );
});

it('pads the cited parcels and drops a malformed one', async () => {
  const permit = await readPermit({
    SEC_CADASTRE1: 'z',
    NUM_CADASTRE1: 602,
    SEC_CADASTRE2: 'AK',
    NUM_CADASTRE2: '354P',
    SEC_CADASTRE3: "A'",
    NUM_CADASTRE3: '1',
  });

  expect(permit.citedParcels).toEqual([
    { section: '0Z', number: '0602' },
    { section: 'AK', number: '0354' },
  ]);
});

it.each([
  ['21 BI', '21 bis'],
  ['22 ET', '22'],
  ['10-12', '10-12'],
  ['102-1', '102'],
  ['8B', '8 B'],
  ['0', ''],
])('reads house number "%s" as "%s"', async (text, expectedNumber) => {
  expect((await readPermit({ ADR_NUM_TER: text })).houseNumber).toBe(expectedNumber);
});

it('takes a house number out of the street column', async () => {
  const permit = await readPermit({ ADR_NUM_TER: null, ADR_LIBVOIE_TER: '37 RUE HAUTE' });

  expect(permit).toMatchObject({ houseNumber: '37', street: 'RUE HAUTE' });
});

it('repairs a corrupted accent', async () => {
  const permit = await readPermit({ ADR_LIBVOIE_TER: 'CHEMIN DU PRA\u00c3\u0082\u00c2\u00a9' });

  expect(permit.street).toBe('CHEMIN DU PRÉ');
});

it.each([
  ['75056', '07510523V0019', null, '75105'],
  ['13055', '0130552300019', '13008', '13208'],
  ['13055', '0130552300019', null, '13055'],
])(
  'files commune %s, number %s, postcode %s under %s',
  async (commune, number, postcode, expectedCode) => {
    const permit = await readPermit({ COMM: commune, NUM_DAU: number, ADR_CODPOST_TER: postcode });

    expect(permit.inseeCode).toBe(expectedCode);
  },
);
