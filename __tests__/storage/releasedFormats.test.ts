import { readFileSync } from 'node:fs';
import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { createStores, loadStores } from '../../src/storage/createStores';

const PERSISTED_STORE_NAMES = Object.entries(createStores(createMemoryDevice().keyValueStorage))
  .filter(([, store]) => 'load' in store)
  .map(([name]) => name);

it.each(PERSISTED_STORE_NAMES)('opens the frozen version 1 of %s whole', async (storeName) => {
  const storedText = readFileSync(require.resolve(`./frozen/${storeName}.v1.json`), 'utf8');
  const device = createMemoryDevice();
  device.storedValues.set(`arpent.${storeName}`, storedText);
  const stores = createStores(device.keyValueStorage);

  await loadStores(stores);

  expect(stores[storeName].getState()).toEqual(JSON.parse(storedText).data);
});
