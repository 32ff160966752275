import PQueue from 'p-queue';
import { z } from 'zod';
import { yieldToEventLoop } from '../domain/scheduling';
import type { FileSystem } from '../platform/fileSystem';
import { writeFileAtomically } from './atomicWrite';

export const MAX_CACHE_BYTES = 200_000_000;
/** Eviction frees a tenth of the limit, so that it does not run after every write. */
const EVICTION_TARGET_RATIO = 0.9;
/** Deleting a file blocks JavaScript on the phone, so eviction yields between batches. */
const EVICTION_BATCH_SIZE = 25;
export const INDEX_SAVE_DELAY_MS = 2000;

const ROOT_DIRECTORY = 'cache';
const INDEX_PATH = `${ROOT_DIRECTORY}/index.json`;

type IndexEntry = [key: string, sizeBytes: number];

/** A zod tuple per entry takes several times as long as the rest of loading the index. */
function isIndexEntry(value: unknown): value is IndexEntry {
  return Array.isArray(value) && typeof value[0] === 'string' && typeof value[1] === 'number';
}

/** Least recently used first. */
const indexSchema = z.custom<IndexEntry[]>(
  (value) => Array.isArray(value) && value.every(isIndexEntry),
);

/** Tiles, parcels and planning PDFs under one size limit. A key is a relative path. */
export type FileCache = {
  /** Returns the absolute URI of an entry, or of a directory of entries. */
  getUri(key: string): string;
  /** Marks the entry as recently used. Returns false when its file does not exist. */
  touchEntry(key: string): Promise<boolean>;
  readText(key: string): Promise<string | null>;
  writeEntry(key: string, content: string | Uint8Array): Promise<void>;
  /** Moves a complete file into the cache. `sourcePath` is relative to the cache's file system. */
  importEntry(key: string, sourcePath: string): Promise<void>;
  getTotalBytes(): Promise<number>;
  clear(): Promise<void>;
};

function getEntryPath(key: string): string {
  return `${ROOT_DIRECTORY}/${key}`;
}

async function readIndex(files: FileSystem): Promise<IndexEntry[]> {
  try {
    return indexSchema.parse(JSON.parse(await files.readText(INDEX_PATH)));
  } catch {
    // Files that no index lists would never be evicted.
    await files.deleteDirectory(ROOT_DIRECTORY);
    return [];
  }
}

/** The index loads on first use, so that creating the cache adds no work to start-up. */
export function createFileCache(files: FileSystem, maxBytes = MAX_CACHE_BYTES): FileCache {
  const queue = new PQueue({ concurrency: 1 });
  /** A Map iterates in insertion order, which is kept as the order of use. */
  const sizesByKey = new Map<string, number>();
  let totalBytes = 0;
  let isIndexLoaded = false;
  let isSaveScheduled = false;

  /** A null `sizeBytes` removes the entry. */
  function setIndexEntry(key: string, sizeBytes: number | null): void {
    totalBytes += (sizeBytes ?? 0) - (sizesByKey.get(key) ?? 0);
    sizesByKey.delete(key);
    if (sizeBytes !== null) sizesByKey.set(key, sizeBytes);
  }

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    async function runAfterIndexLoad(): Promise<Result> {
      if (!isIndexLoaded) {
        for (const [key, sizeBytes] of await readIndex(files)) setIndexEntry(key, sizeBytes);
        isIndexLoaded = true;
      }
      return operation();
    }
    return queue.add(runAfterIndexLoad);
  }

  function saveIndex(): Promise<void> {
    isSaveScheduled = false;
    return writeFileAtomically(files, INDEX_PATH, JSON.stringify([...sizesByKey]));
  }

  /** A failed save needs no report: the next change saves the whole index again. */
  function scheduleIndexSave(): void {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    setTimeout(() => Promise.allSettled([runExclusively(saveIndex)]), INDEX_SAVE_DELAY_MS);
  }

  async function evictEntries(targetBytes: number, retainedKey?: string): Promise<void> {
    let deletedCount = 0;
    for (const key of sizesByKey.keys()) {
      if (totalBytes <= targetBytes || key === retainedKey) return;
      await files.deleteFile(getEntryPath(key));
      setIndexEntry(key, null);
      deletedCount++;
      if (deletedCount % EVICTION_BATCH_SIZE === 0) await yieldToEventLoop();
    }
  }

  /** Aligns the index with the disk, where the system can have purged the file. */
  async function refreshEntry(key: string): Promise<boolean> {
    const sizeBytes = await files.getSize(getEntryPath(key));
    if (sizeBytes === null && !sizesByKey.has(key)) return false;
    setIndexEntry(key, sizeBytes);
    scheduleIndexSave();
    if (totalBytes > maxBytes) await evictEntries(maxBytes * EVICTION_TARGET_RATIO, key);
    return sizeBytes !== null;
  }

  return {
    getUri: (key) => files.getUri(getEntryPath(key)),

    touchEntry: (key) => runExclusively(() => refreshEntry(key)),

    readText: (key) =>
      runExclusively(async () =>
        (await refreshEntry(key)) ? files.readText(getEntryPath(key)) : null,
      ),

    writeEntry: (key, content) =>
      runExclusively(async () => {
        await writeFileAtomically(files, getEntryPath(key), content);
        await refreshEntry(key);
      }),

    importEntry: (key, sourcePath) =>
      runExclusively(async () => {
        await files.moveFile(sourcePath, getEntryPath(key));
        await refreshEntry(key);
      }),

    getTotalBytes: () => runExclusively(async () => totalBytes),

    clear: () =>
      runExclusively(async () => {
        await evictEntries(0);
        await files.deleteDirectory(ROOT_DIRECTORY);
      }),
  };
}
