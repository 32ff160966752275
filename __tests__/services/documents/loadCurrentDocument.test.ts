import { waitForDocuments } from '../../../dev/smoke/waitForDocuments';
import type { Parcel } from '../../../src/domain/parcel';
import { getParcelAddressesQuery } from '../../../src/services/parcels/parcelQueries';
import { buildGeometry } from '../../support/builders';
import {
  buildDocumentRequest,
  generateDocuments,
  listDocumentStates,
  readDocumentText,
  readHtmlText,
} from '../../support/documents';
import { samplePlot, startTestServices } from '../../support/testEnvironment';

const { parcel } = samplePlot;

async function readStatement(selectedParcel: Parcel) {
  const { services, device } = await startTestServices();
  await services.documents.generateDocuments(
    buildDocumentRequest({ parcel: selectedParcel, types: ['matrix'] }),
  );
  await waitForDocuments(services.documents);
  return readHtmlText(device.log.printJobs[0].html);
}

it('prints the current parcel when the selected one is outdated', async () => {
  const geometry = buildGeometry({ width: 5, height: 5 });

  const text = await readStatement({ ...parcel, registeredAreaM2: 25, geometry });

  expect(text).toBe(await readStatement(parcel));
});

it('loads the document while the parcel is being checked', async () => {
  const { services, sources } = await startTestServices();
  const buildingsRequest = new Promise<void>((resolve) => {
    sources.parcels.listBuildings = async () => {
      resolve();
      return { records: [], skippedCount: 0 };
    };
  });
  sources.parcels.findParcelsByNumber = () => buildingsRequest.then(() => [parcel]);

  await generateDocuments(services);

  expect(listDocumentStates(services)).toEqual([{ status: 'ready' }]);
});

it('does not print the addresses of the file cache', async () => {
  const { services, device } = await startTestServices();
  await services.queryClient.fetchQuery(getParcelAddressesQuery(services, parcel));
  const restarted = await startTestServices({ device, behaviors: { addresses: 'empty' } });

  expect(await readDocumentText(restarted, 'location')).toContain('Address No data available');
});

it('reuses the addresses that the sheet has just fetched', async () => {
  const { services, sources } = await startTestServices();
  await services.queryClient.fetchQuery(getParcelAddressesQuery(services, parcel));
  const listAddresses = jest.spyOn(sources.addresses, 'listAddresses');

  await generateDocuments(services);

  expect(listAddresses).not.toHaveBeenCalled();
});
