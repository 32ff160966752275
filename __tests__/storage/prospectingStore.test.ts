import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { updateListSettings } from '../../src/domain/prospecting/criteria';
import { createStores } from '../../src/storage/createStores';

async function openStore(storage) {
  const { prospecting } = createStores(storage);
  await prospecting.load();
  return prospecting;
}

it('keeps the filters and sort across a restart', async () => {
  const { keyValueStorage } = createMemoryDevice();
  const settings = { filters: { maxBuiltRatio: 0 }, sort: 'street' } as const;
  const store = await openStore(keyValueStorage);

  await store.update((criteria) => updateListSettings(criteria, settings));

  expect((await openStore(keyValueStorage)).getState().parcels).toEqual(settings);
});
