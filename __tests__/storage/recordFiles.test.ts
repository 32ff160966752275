import type { MemoryDevice } from '../../dev/fakes/memoryDevice';
import { generateDocuments } from '../support/documents';
import { startTestServices } from '../support/testEnvironment';

const STORE_KEY = 'arpent.documents';

let device: MemoryDevice;
let recordedPath: string;

beforeEach(async () => {
  const environment = await startTestServices();
  await generateDocuments(environment.services);
  device = environment.device;
  [recordedPath] = device.documentFiles.contents.keys();
});

async function listPathsAfterRestart() {
  await startTestServices({ device });
  return [...device.documentFiles.contents.keys()];
}

it('removes temporary and orphan files at start', async () => {
  await device.documentFiles.writeFile('documents/plan.pdf.tmp', '%PD');
  await device.documentFiles.writeFile('documents/orphan.pdf', '%PDF');

  expect(await listPathsAfterRestart()).toEqual([recordedPath]);
});

it('keeps the files of a store that cannot be read', async () => {
  device.keyValueStorage.getItem = async (key) => {
    if (key === STORE_KEY) throw new Error('Row too big');
    return null;
  };

  expect(await listPathsAfterRestart()).toEqual([recordedPath]);
});

it('keeps the files of a store that is not JSON', async () => {
  device.storedValues.set(STORE_KEY, '{"version":1,"da');

  expect(await listPathsAfterRestart()).toEqual([recordedPath]);
});

it('keeps the file of a corrupt record after the store has been rewritten', async () => {
  device.storedValues.set(STORE_KEY, device.storedValues.get(STORE_KEY).replace('"ready"', '7'));
  await generateDocuments((await startTestServices({ device })).services, { types: ['location'] });

  expect(await listPathsAfterRestart()).toContain(recordedPath);
});
