import { startProviderServer } from '../support/providerServer';

function buildReply(properties) {
  const feature = {
    geometry: { type: 'Point', coordinates: [2.290084, 49.897443] },
    properties: {
      id: '80021',
      city: 'Amiens',
      postcode: '80000',
      context: '80, Somme',
      ...properties,
    },
  };
  return { body: { features: [feature] } };
}

const EMPTY_REPLY = { body: { features: [] } };

it('reads a house number, whose coordinates are longitude first', async () => {
  const { sources } = await startProviderServer(() =>
    buildReply({ type: 'housenumber', name: '8 Boulevard du Port' }),
  );

  const [suggestion] = await sources.geocoder.suggestAddresses('8 bd du port');

  expect(suggestion).toMatchObject({
    kind: 'housenumber',
    name: '8 Boulevard du Port',
    context: '80000 Amiens',
    point: { lat: 49.897443, lon: 2.290084 },
  });
});

it('identifies a municipality by its department', async () => {
  const { sources } = await startProviderServer(() =>
    buildReply({ type: 'municipality', name: 'Amiens' }),
  );

  const [suggestion] = await sources.geocoder.suggestAddresses('amiens');

  expect(suggestion.context).toBe('80, Somme');
});

it('cleans pasted text that the geocoder would refuse', async () => {
  const { sources, requests } = await startProviderServer(() => EMPTY_REPLY);

  await sources.geocoder.suggestAddresses(' - « 8 rue du Port\n80000 Amiens');

  expect(requests[0].params.q).toBe('8 rue du Port 80000 Amiens');
});

it('sends no request for fewer than three usable characters', async () => {
  const { sources, requests } = await startProviderServer(() => EMPTY_REPLY);

  await sources.geocoder.suggestAddresses('#(ab');

  expect(requests).toEqual([]);
});

it('reports a reply without one valid feature as an error', async () => {
  const { sources } = await startProviderServer(() => ({ body: { features: [{}] } }));

  await expect(sources.geocoder.suggestAddresses('amiens')).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});
