import { buildDiagnosticLine, startProspectingServer } from '../support/prospectingReplies';

const NEXT_URL = 'https://data.ademe.fr/data-fair/api/v1/datasets/internal-id/lines?after=1%2C2';

async function listDiagnostics(diagnostics, filters = {}, inseeCode = '10220') {
  const { sources, requests } = await startProspectingServer({ diagnostics });
  const area = { kind: 'municipalities' as const, inseeCodes: [inseeCode] };
  return {
    requests,
    ...(await sources.diagnostics.listDiagnostics(area, filters, { maxCount: 5000 })),
  };
}

it('reads the position latitude first', async () => {
  const { records } = await listDiagnostics([buildDiagnosticLine({ _geopoint: '48.7,6.16' })]);

  expect(records[0].point).toEqual({ lat: 48.7, lon: 6.16 });
});

it('shows the typed address when only the street was geocoded', async () => {
  const line = buildDiagnosticLine({
    adresse_ban: 'Rue Haute 10510 Valmery',
    adresse_brut: '83, rue Haute 10510 VALMERY',
  });

  const { records } = await listDiagnostics([line]);

  expect(records[0].address).toMatchObject({
    precision: 'street',
    houseNumber: '83',
    street: 'rue Haute',
  });
});

it('gives a building-level diagnostic the area of the building', async () => {
  const { records } = await listDiagnostics([
    buildDiagnosticLine({ type_batiment: 'immeuble', surface_habitable_immeuble: 900 }),
  ]);

  expect(records[0]).toMatchObject({ buildingType: 'building', livingAreaM2: 900 });
});

it.each([
  ['avant 1948', null, 1948],
  ['1948-1974', 1948, 1974],
  ['après 2021', 2021, null],
])('reads the construction period "%s"', async (text, startYear, endYear) => {
  const { records } = await listDiagnostics([buildDiagnosticLine({ periode_construction: text })]);

  expect(records[0].constructionPeriod).toEqual({ startYear, endYear });
});

it('follows the next link until the total, although the last page has one too', async () => {
  const { records, requests } = await listDiagnostics(({ params }) => ({
    body: {
      total: params.after ? undefined : 2,
      next: NEXT_URL,
      results: [buildDiagnosticLine({ numero_dpe: params.after ?? 'first' })],
    },
  }));

  expect(records.map(({ id }) => id)).toEqual(['first', '1,2']);
  expect(requests).toHaveLength(2);
});

it('rejects a list that ends before its total', async () => {
  const listing = listDiagnostics(() => ({ body: { total: 2, results: [buildDiagnosticLine()] } }));

  await expect(listing).rejects.toMatchObject({ kind: 'invalidResponse' });
});

it('sends every filter to the service', async () => {
  const { requests } = await listDiagnostics([], {
    energyClasses: ['F', 'G'],
    buildingTypes: ['house'],
    minAreaM2: 80,
    dateRange: { kind: 'absolute', startDate: '2026-10-01', endDate: '2026-12-31' },
  });

  expect(requests[0].params).toMatchObject({
    code_insee_ban_in: '10220',
    etiquette_dpe_in: 'F,G',
    type_batiment_in: 'maison',
    surface_habitable_logement_gte: '80',
    date_etablissement_dpe_gte: '2026-10-01',
    date_etablissement_dpe_lte: '2026-12-31',
  });
});

it('filters on the building area when only buildings are selected', async () => {
  const { requests } = await listDiagnostics([], { buildingTypes: ['building'], minAreaM2: 500 });

  expect(requests[0].params.surface_habitable_immeuble_gte).toBe('500');
});

it('queries Lyon under its nine arrondissements', async () => {
  const { requests } = await listDiagnostics([], {}, '69123');

  expect(requests[0].params.code_insee_ban_in).toBe(
    '69123,69381,69382,69383,69384,69385,69386,69387,69388,69389',
  );
});

it('excludes mainland postcodes from an overseas commune', async () => {
  const { requests } = await listDiagnostics([], {}, '97411');

  expect(requests[0].params.code_postal_brut_gte).toBe('97000');
});
