import PQueue from 'p-queue';
import { StorageError } from '../domain/errors';
import { normalizeText } from '../domain/text';
import type { FileSystem } from '../platform/fileSystem';
import { TEMPORARY_FILE_SUFFIX, writeFileAtomically } from './atomicWrite';
import type { PersistedStore } from './persistedStore';

const MAX_NAME_PART_LENGTH = 48;

/** `nameParts` are free text; `['Plan cadastral', 'AB 12']` gives `plan-cadastral_ab-12`. */
type NewFile = { nameParts: string[]; extension: string; content: string | Uint8Array };

type RecordFilesOptions<Item> = {
  files: FileSystem;
  store: PersistedStore<Item[]>;
  /** Holds the files of these records, and no others. */
  directory: string;
  getFilePaths: (record: Item) => string[];
};

/** Keeps a list of records and their files consistent. Operations run one at a time. */
export type RecordFiles = {
  /**
   * Writes each file under an unused ASCII name, then calls `storeRecord` with their paths. When a
   * write or `storeRecord` rejects, the new files are removed.
   */
  saveFiles<Result>(
    newFiles: NewFile[],
    storeRecord: (paths: string[]) => Promise<Result>,
  ): Promise<Result>;
  /** Removes the record first, so that a failed write keeps both the record and its files. */
  deleteRecord(id: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Returns the ids of the records that name a file that does not exist. */
  listIdsWithMissingFile(): Promise<string[]>;
  /** Removes temporary files, and files that no record names or may have named. */
  removeOrphanFiles(): Promise<void>;
};

function buildUniquePath(directory: string, file: NewFile, usedPaths: Set<string>): string {
  const name = file.nameParts
    .map((part) => normalizeText(part).slice(0, MAX_NAME_PART_LENGTH).trim().replaceAll(' ', '-'))
    .filter(Boolean)
    .join('_');
  let path = `${directory}/${name}.${file.extension}`;
  for (let copyNumber = 2; usedPaths.has(path); copyNumber++) {
    path = `${directory}/${name}_${copyNumber}.${file.extension}`;
  }
  return path;
}

export function createRecordFiles<Item extends { id: string }>({
  files,
  store,
  directory,
  getFilePaths,
}: RecordFilesOptions<Item>): RecordFiles {
  const queue = new PQueue({ concurrency: 1 });

  function listRecordedPaths(): string[] {
    return store.getState().flatMap(getFilePaths);
  }

  async function listExistingPaths(): Promise<string[]> {
    try {
      const names = await files.listFileNames(directory);
      return names.map((name) => `${directory}/${name}`);
    } catch (error) {
      throw new StorageError(directory, error);
    }
  }

  /** A file that cannot be deleted now is an orphan at the next start. */
  async function deleteFiles(paths: string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => files.deleteFile(path)));
  }

  return {
    saveFiles: (newFiles, storeRecord) =>
      queue.add(async () => {
        const usedPaths = new Set([...(await listExistingPaths()), ...listRecordedPaths()]);
        const paths: string[] = [];
        try {
          for (const file of newFiles) {
            const path = buildUniquePath(directory, file, usedPaths);
            usedPaths.add(path);
            paths.push(path);
            await writeFileAtomically(files, path, file.content);
          }
          return await storeRecord(paths);
        } catch (error) {
          await deleteFiles(paths);
          throw error;
        }
      }),

    deleteRecord: (id) =>
      queue.add(async () => {
        const record = store.getState().find((candidate) => candidate.id === id);
        if (!record) return;
        await store.update((records) => records.filter((other) => other.id !== id));
        await deleteFiles(getFilePaths(record));
      }),

    findFileUri: async (path) => ((await files.getSize(path)) === null ? null : files.getUri(path)),

    listIdsWithMissingFile: () =>
      queue.add(async () => {
        const existingPaths = new Set(await listExistingPaths());
        return store
          .getState()
          .filter((record) => getFilePaths(record).some((path) => !existingPaths.has(path)))
          .map(({ id }) => id);
      }),

    removeOrphanFiles: () =>
      queue.add(async () => {
        // Rejects when the store cannot be read, where every file would seem to be an orphan.
        await store.load();
        // A backup holds records that could not be decoded, and any file can belong to one.
        const hasBackup = await store.hasBackup();
        const recordedPaths = new Set(listRecordedPaths());
        const isOrphan = (path: string): boolean =>
          hasBackup ? path.endsWith(TEMPORARY_FILE_SUFFIX) : !recordedPaths.has(path);
        await deleteFiles((await listExistingPaths()).filter(isOrphan));
      }),
  };
}
