import { countConcerningHazards } from '../../src/domain/risk';
import { ORIGIN } from '../support/builders';
import { startProviderServer } from '../support/providerServer';

async function fetchSummary(risquesNaturels: object) {
  const { sources } = await startProviderServer(() => ({ body: { risquesNaturels } }));
  return sources.risks.fetchSummary(ORIGIN);
}

describe('fetchSummary', () => {
  it.each([
    ['Risque Existant', { status: 'concerned', level: null }],
    ['Risque Existant - modéré', { status: 'concerned', level: 'moderate' }],
    ['Risque Concerne', { status: 'concerned', level: null }],
    ['Risque non Concerne', { status: 'notConcerned' }],
    ['Risque non Connu', { status: 'notEstablished' }],
    ['Autre libellé', { status: 'notEstablished' }],
    [null, { status: 'notEstablished' }],
  ])(
    'reads the address status %p of a hazard present in the municipality',
    async (libelleStatutAdresse, expected) => {
      const { hazards } = await fetchSummary({
        inondation: {
          present: true,
          libelleStatutCommune: 'Risque Existant',
          libelleStatutAdresse,
        },
      });

      expect(hazards[0]).toMatchObject({
        type: 'flood',
        atAddress: expected,
        inMunicipality: { status: 'concerned' },
      });
    },
  );

  it('reads an absent hazard as not listed', async () => {
    const { hazards } = await fetchSummary({ inondation: { present: false } });

    expect(hazards[0].atAddress).toEqual({ status: 'notListed' });
  });

  it('gives no count of 0 when the reply omits hazards', async () => {
    const summary = await fetchSummary({ inondation: { present: false } });

    expect(countConcerningHazards(summary)).toBeNull();
  });

  it('counts a hazard that the app does not know', async () => {
    const summary = await fetchSummary({
      canicule: { libelle: 'Canicule', libelleStatutAdresse: 'Risque Existant' },
    });

    expect(countConcerningHazards(summary)).toBe(1);
  });

  it.each([{ body: '' }, { body: {} }, { status: 404 }])(
    'returns no report for %j',
    async (reply) => {
      const { sources } = await startProviderServer(() => reply);

      expect(await sources.risks.fetchSummary(ORIGIN)).toBeNull();
    },
  );

  it('sends the longitude first', async () => {
    const { sources, requests } = await startProviderServer(() => ({}));

    await sources.risks.fetchSummary(ORIGIN);

    expect(requests[0].params).toEqual({ latlon: '3.800000,48.500000' });
  });
});

describe('supplementary routes', () => {
  it('finds prevention plans by longitude and latitude', async () => {
    const plan = {
      idGaspar: '1',
      libPpr: 'PPRT du port',
      zonageReglementaire: {
        listTypeReg: [{ codeZone: 'R', nom: 'Zone rouge', libelle: 'Interdiction' }],
      },
    };
    const { sources, requests } = await startProviderServer(() => ({
      body: { totalElements: 1, content: [plan] },
    }));

    const { plans } = await sources.risks.listPreventionPlans(ORIGIN, 'technological');

    expect(requests[0]).toMatchObject({
      path: '/www.georisques.gouv.fr/api/v1/gaspar/pprt',
      params: { longitude: '3.800000', latitude: '48.500000' },
    });
    expect(plans).toMatchObject([
      { name: 'PPRT du port', zones: [{ code: 'R', name: 'Zone rouge', regime: 'Interdiction' }] },
    ]);
  });

  it.each([
    [{ codeExposition: '3' }, 'high'],
    ['', null],
  ])('reads the clay reply %j as %p', async (body, expected) => {
    const { sources } = await startProviderServer(() => ({ body }));

    expect(await sources.risks.fetchClayLevel(ORIGIN)).toBe(expected);
  });

  it('rejects a 404, which can mean a removed route', async () => {
    const { sources } = await startProviderServer(() => ({ status: 404 }));

    await expect(sources.risks.fetchClayLevel(ORIGIN)).rejects.toMatchObject({ kind: 'httpError' });
  });

  it('requests the seismic zone of the city when the arrondissement has none', async () => {
    const { sources } = await startProviderServer(({ params }) => ({
      body: { data: params.code_insee === '69123' ? [{ code_zone: '2' }] : [] },
    }));

    expect(await sources.risks.fetchSeismicZone('69382')).toBe(2);
  });

  it('requests the radon category of the arrondissement', async () => {
    const { sources } = await startProviderServer(({ params }) => ({
      body: { data: params.code_insee === '69382' ? [{ classe_potentiel: '3' }] : [] },
    }));

    expect(await sources.risks.fetchRadonCategory('69382')).toBe(3);
  });

  it('groups the disasters of the city by order, newest first', async () => {
    const data = [
      ['A', '18/11/1982', 'Tempête'],
      ['B', '01/07/2023', 'Sécheresse'],
      ['A', '18/11/1982', 'Inondations'],
    ].map(([id, date, hazard]) => ({
      code_national_catnat: id,
      date_publication_arrete: date,
      libelle_risque_jo: hazard,
    }));
    const { sources, requests } = await startProviderServer(() => ({ body: { data } }));

    const orders = await sources.risks.listDisasterOrders('75118');

    expect(requests[0].params).toEqual({ code_insee: '75056', page_size: '1000' });
    expect(orders).toMatchObject([
      { id: 'B', orderDate: '2023-07-01' },
      { id: 'A', events: [{ hazard: 'Tempête' }, { hazard: 'Inondations' }] },
    ]);
  });
});
