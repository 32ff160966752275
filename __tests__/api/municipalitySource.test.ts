import { startProviderServer } from '../support/providerServer';

it('lists the municipality with an INSEE code before those with that postcode', async () => {
  const { sources } = await startProviderServer(({ params }) => ({
    body: params.code
      ? [{ code: '13100', nom: 'Saint-Rémy-de-Provence' }]
      : [{ code: '13001', nom: 'Aix-en-Provence' }],
  }));

  const municipalities = await sources.municipalities.searchMunicipalities('13 100');

  expect(municipalities.map(({ inseeCode }) => inseeCode)).toEqual(['13100', '13001']);
});

it('searches arrondissements along with communes', async () => {
  const { sources, requests } = await startProviderServer(() => ({ body: [] }));

  await sources.municipalities.searchMunicipalities(' Lyon ');

  expect(requests[0].params).toMatchObject({
    nom: 'Lyon',
    type: 'commune-actuelle,arrondissement-municipal',
  });
});

it('makes no request for blank text', async () => {
  const { sources, requests } = await startProviderServer(() => ({ body: [] }));

  await sources.municipalities.searchMunicipalities('  ');

  expect(requests).toEqual([]);
});

it('converts the bounding polygon to bounds', async () => {
  const bbox = {
    type: 'Polygon',
    coordinates: [
      [
        [3, 48],
        [4, 48],
        [4, 49],
        [3, 49],
        [3, 48],
      ],
    ],
  };
  const { sources } = await startProviderServer(() => ({
    body: [{ code: '10220', nom: 'Valmery', bbox }],
  }));

  const [municipality] = await sources.municipalities.searchMunicipalities('Valmery');

  expect(municipality.bounds).toEqual({ west: 3, south: 48, east: 4, north: 49 });
});

it.each([
  [{ anciensCodes: ['78251'] }, ['78251']],
  [{}, []],
])('reads the former codes of %j', async (commune, expectedCodes) => {
  const { sources } = await startProviderServer(() => ({ body: [commune] }));

  expect(await sources.municipalities.listFormerCodes('78551')).toEqual(expectedCodes);
});

it.each([
  ['Blassac 43380', { codePostal: '43380' }],
  ['75 018', { codePostal: '75018' }],
  ['Blassac (43)', { nom: 'Blassac' }],
  ['paris 18ème', { nom: 'paris 18e' }],
])('searches for %j with %j', async (text, expectedParams) => {
  const { sources, requests } = await startProviderServer(() => ({ body: [] }));

  await sources.municipalities.searchMunicipalities(text);

  expect(requests.map(({ params }) => params)).toContainEqual(
    expect.objectContaining(expectedParams),
  );
});
