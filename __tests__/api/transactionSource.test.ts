import { startProviderServer } from '../support/providerServer';

const SECTION = { inseeCode: '10220', prefix: '000', section: '0E' };

const DVF_ROW = {
  id_mutation: '2025-1',
  date_mutation: '2025-03-12',
  nature_mutation: "Vente en l'état futur d'achèvement",
  valeur_fonciere: 238_000,
  id_parcelle: '102200000E0468',
  nom_commune: 'Valmery',
  adresse_numero: 3,
  adresse_suffixe: 'B',
  adresse_nom_voie: "AV DE L'ABBAYE SAINT-PIE X",
  code_type_local: '1',
  surface_reelle_bati: 124,
  code_nature_culture: 'S',
  nature_culture: 'sols',
  surface_terrain: 600,
  longitude: 3.8,
  latitude: 48.5,
};

function serveRows(data: unknown) {
  return startProviderServer(() => ({ body: { data } }));
}

describe('transactionSource', () => {
  it('reads the rows of a section', async () => {
    const { sources, requests } = await serveRows([DVF_ROW]);

    const { records } = await sources.transactions.listSectionRows(SECTION);

    expect(requests[0].path).toBe('/dvf-api.data.gouv.fr/mutations/10220/0000E');
    expect(records).toEqual([
      {
        transactionId: '2025-1',
        date: '2025-03-12',
        kind: 'offPlanSale',
        price: 238_000,
        parcelId: '102200000E0468',
        point: { lat: 48.5, lon: 3.8 },
        address: "3B Avenue de l'Abbaye Saint-Pie X",
        municipality: 'Valmery',
        premisesType: 'house',
        builtSurfaceM2: 124,
        landUse: { code: 'S', label: 'Sols', areaM2: 600 },
      },
    ]);
  });

  it('keeps a row without a price or a position', async () => {
    const { sources } = await serveRows([
      { ...DVF_ROW, valeur_fonciere: null, longitude: null, latitude: null },
    ]);

    expect((await sources.transactions.listSectionRows(SECTION)).records).toMatchObject([
      { price: null, point: null },
    ]);
  });

  it('skips and counts a malformed row', async () => {
    const { sources } = await serveRows([DVF_ROW, { ...DVF_ROW, date_mutation: 'None' }]);

    expect((await sources.transactions.listSectionRows(SECTION)).skippedCount).toBe(1);
  });

  it('rejects an error object sent under status 200', async () => {
    const { sources } = await serveRows({ message: 'relation does not exist' });

    await expect(sources.transactions.listSectionRows(SECTION)).rejects.toMatchObject({
      kind: 'invalidResponse',
      source: 'transactions',
    });
  });
});
