import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { createStores } from '../../src/storage/createStores';
import frozenValue from './frozen/documents.v1.json';

it('opens version 1 of the documents store', async () => {
  const device = createMemoryDevice();
  device.storedValues.set('arpent.documents', JSON.stringify(frozenValue));
  const { documents } = createStores(device.keyValueStorage);

  await documents.load();

  expect(documents.getState()).toEqual(frozenValue.data);
});
