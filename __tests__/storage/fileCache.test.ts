import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { createFileCache } from '../../src/storage/fileCache';

const MAX_BYTES = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each entry holds 40 bytes. */
async function createCacheWithEntries(keys) {
  const { cacheFiles } = createMemoryDevice();
  const cache = createFileCache(cacheFiles, MAX_BYTES);
  for (const key of keys) await cache.writeEntry(key, new Uint8Array(40));
  return { cache, cacheFiles };
}

it('evicts the least recently used entry above its limit', async () => {
  const { cache, cacheFiles } = await createCacheWithEntries(['first', 'second']);
  await cache.touchEntry('first');

  await cache.writeEntry('third', new Uint8Array(40));

  expect([...cacheFiles.contents.keys()]).toEqual(['cache/first', 'cache/third']);
});

it('counts a replaced entry once', async () => {
  const { cache } = await createCacheWithEntries(['tile', 'tile']);

  await expect(cache.getTotalBytes()).resolves.toBe(40);
});

it('treats a file purged by the system as a miss', async () => {
  const { cache, cacheFiles } = await createCacheWithEntries(['tile']);
  cacheFiles.contents.clear();

  await expect(cache.readText('tile')).resolves.toBeNull();
});

it('restores its total size after a restart', async () => {
  const { cacheFiles } = await createCacheWithEntries(['first', 'second']);
  await jest.runAllTimersAsync();

  await expect(createFileCache(cacheFiles).getTotalBytes()).resolves.toBe(80);
});

it('reads nothing until its first use', async () => {
  const { cacheFiles } = createMemoryDevice();
  const readText = jest.spyOn(cacheFiles, 'readText');

  createFileCache(cacheFiles);
  await jest.runAllTimersAsync();

  expect(readText).not.toHaveBeenCalled();
});

it('holds no file once cleared', async () => {
  const { cache, cacheFiles } = await createCacheWithEntries(['first', 'second']);

  await cache.clear();

  expect(cacheFiles.contents.size).toBe(0);
});
