import { buildAddress, buildParcel } from '../../support/builders';
import { generateDocuments, readHtmlText } from '../../support/documents';
import { startTestServices, type TestOptions } from '../../support/testEnvironment';

async function readPlanText(options?: TestOptions) {
  const { services, device } = await startTestServices(options);
  await generateDocuments(services, { types: ['location'] });
  return readHtmlText(device.log.printJobs[0].html);
}

it('gives each view its own scale and scale bar', async () => {
  expect(await readPlanText()).toMatch(/Wide view · 1:10,000 .*500 m Close view · 1:2,000 .*100 m/);
});

it('gives the address of the parcel', async () => {
  expect(await readPlanText()).toContain('Address 14 Rue des Tilleuls');
});

it.each([
  ['empty', 'No data available'],
  ['refusal', 'Not verified'],
] as const)('prints the address source behaviour %s as "%s"', async (addresses, expectedText) => {
  expect(await readPlanText({ behaviors: { addresses } })).toContain(`Address ${expectedText}`);
});

it('lists the house numbers of a street on one line', async () => {
  const { services, sources, device } = await startTestServices();
  const records = ['13', '15'].map((houseNumber) => buildAddress({ id: houseNumber, houseNumber }));
  sources.addresses.listAddresses = async () => ({ records, skippedCount: 0 });

  await generateDocuments(services, { parcel: buildParcel(), types: ['location'] });

  expect(readHtmlText(device.log.printJobs[0].html)).toContain(
    '2 addresses 13, 15 Rue des Tilleuls',
  );
});
