import { getPlot } from '../../../dev/fixtures/createFixture';
import { PARCEL_IDS } from '../../../dev/fixtures/parcelIds';
import { SourceError } from '../../../src/domain/errors';
import { getCurrentAddressesQuery } from '../../../src/services/parcels/parcelQueries';
import { buildAddress, buildParcel } from '../../support/builders';
import { fixture, startTestServices } from '../../support/testEnvironment';

it('lists every address of a parcel', async () => {
  const { services } = await startTestServices();
  const { parcel } = getPlot(fixture, PARCEL_IDS.withTwelveAddresses);

  const { addresses } = await getCurrentAddressesQuery(services, parcel).queryFn();

  expect(addresses).toHaveLength(12);
});

it('still finds an address inside the parcel when the link layer is refused', async () => {
  const { services, sources } = await startTestServices();
  sources.addresses.listAddresses = async () => ({ records: [buildAddress()] });
  sources.addresses.listAddressLinks = () =>
    Promise.reject(new SourceError('httpError', 'addresses'));

  const match = await getCurrentAddressesQuery(services, buildParcel()).queryFn();

  expect(match).toEqual({ precision: 'exact', addresses: [buildAddress()] });
});
