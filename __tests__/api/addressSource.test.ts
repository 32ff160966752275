import {
  buildAddressFeature,
  buildViewExtent,
  startProspectingServer,
} from '../support/prospectingReplies';

const { bounds } = buildViewExtent(100);

async function listAddresses(ban: unknown[]) {
  const { sources } = await startProspectingServer({ ban });
  return (await sources.addresses.listAddresses(bounds)).records;
}

it.each([
  [{ numero: '3', rep: 'bis' }, '3 bis'],
  [{ numero: '3', rep: '' }, '3'],
  [{ numero: '99999' }, ''],
])('reads %j as house number "%s"', async (properties, houseNumber) => {
  expect(await listAddresses([buildAddressFeature(properties)])).toMatchObject([{ houseNumber }]);
});

it('splits the declared parcel ids', async () => {
  const [address] = await listAddresses([
    buildAddressFeature({ cad_parcelles: '10220000AB0001|10220000AB0002' }),
  ]);

  expect(address.parcelIds).toEqual(['10220000AB0001', '10220000AB0002']);
});

it('returns a repeated address once', async () => {
  expect(await listAddresses([buildAddressFeature(), buildAddressFeature()])).toHaveLength(1);
});

it('reads the links between addresses and parcels', async () => {
  const { sources } = await startProspectingServer({
    lien_adresse_parcelle: [{ properties: { id_adr: 'a1', idu: '10220000AB0001' } }],
  });

  const { records } = await sources.addresses.listAddressLinks(bounds);

  expect(records).toEqual([{ addressId: 'a1', parcelId: '10220000AB0001' }]);
});

it('requests 2,500 addresses by id in three requests', async () => {
  const { sources, requests } = await startProspectingServer({});

  await sources.addresses.listAddressesById(
    Array.from({ length: 2500 }, (_, index) => `a${index}`),
    bounds,
  );

  expect(requests).toHaveLength(3);
});
