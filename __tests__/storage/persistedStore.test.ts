import { z } from 'zod';
import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { StorageError, StoreLimitError } from '../../src/domain/errors';
import { createPersistedStore } from '../../src/storage/persistedStore';
import { defineListFormat, defineObjectFormat } from '../../src/storage/storeFormat';

const LIST_FORMAT = defineListFormat('test', z.number());

function createTestStore(storedText, format = LIST_FORMAT) {
  const { keyValueStorage: storage, storedValues } = createMemoryDevice();
  storedValues.set('test', storedText);
  return { store: createPersistedStore(storage, format), storage, storedValues };
}

async function loadTestStore(storedText, format) {
  const environment = createTestStore(storedText, format);
  await environment.store.load();
  return environment;
}

it('stores concurrent updates in order, with the version', async () => {
  const { store, storedValues } = await loadTestStore('{"version":1,"data":[1]}');

  await Promise.all([2, 3].map((item) => store.update((items) => [...items, item])));

  expect(storedValues.get('test')).toBe('{"version":1,"data":[1,2,3]}');
});

it('keeps the valid records of a list with a corrupt one', async () => {
  const { store } = await loadTestStore('{"version":1,"data":[1,"corrupt",3]}');

  expect(store.getState()).toEqual([1, 3]);
});

it('resets only the invalid field of an object', async () => {
  const schema = z.object({ width: z.number(), height: z.number() });
  const format = defineObjectFormat('test', schema, { width: 0, height: 0 });

  const { store } = await loadTestStore('{"version":1,"data":{"width":"?","height":2}}', format);

  expect(store.getState()).toEqual({ width: 0, height: 2 });
});

it.each([
  ['truncated JSON', '{"version":1,"data":[1,'],
  ['a corrupt record', '{"version":1,"data":[1,"corrupt"]}'],
  ['a later version', '{"version":2,"data":[1]}'],
])('backs up a value with %s before overwriting it', async (_description, storedText) => {
  const { store, storedValues } = await loadTestStore(storedText);

  await store.update(() => []);

  expect(storedValues.get('test.backup.1')).toBe(storedText);
});

it('never replaces an earlier backup', async () => {
  const { store, storedValues } = createTestStore('second');
  storedValues.set('test.backup.1', 'first');

  await store.load();

  expect(Object.fromEntries(storedValues)).toMatchObject({
    'test.backup.1': 'first',
    'test.backup.2': 'second',
  });
});

it('migrates an earlier version', async () => {
  const format = defineListFormat('test', z.number(), [(texts) => texts.map(Number)]);

  const { store } = await loadTestStore('{"version":1,"data":["7"]}', format);

  expect(store.getState()).toEqual([7]);
});

it('undoes only the update whose write fails', async () => {
  const { store, storage } = await loadTestStore('{"version":1,"data":[1]}');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await Promise.allSettled([2, 3].map((item) => store.update((items) => [...items, item])));

  expect(store.getState()).toEqual([1, 3]);
});

it('refuses to overwrite a value that it could not read', async () => {
  const { store, storage, storedValues } = createTestStore('{"version":1,"data":[1]}');
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('SQLITE_IOERR'));

  await expect(store.update(() => [])).rejects.toThrow(StorageError);
  expect(storedValues.get('test')).toBe('{"version":1,"data":[1]}');
});

it('refuses a value that Android could not read back', async () => {
  const { store } = await loadTestStore('{"version":1,"data":[1]}');

  await expect(store.update(() => Array(1_000_000).fill(1))).rejects.toThrow(StoreLimitError);
  expect(store.getState()).toEqual([1]);
});
