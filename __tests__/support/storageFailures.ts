import type { MemoryDevice } from '../../dev/fakes/memoryDevice';

/** `once` fails one step. `permanent` also fails every later one, as when the app is terminated. */
export const STORAGE_FAILURE_MODES = ['once', 'permanent'] as const;

export type StorageFailure = { stepIndex: number; mode: (typeof STORAGE_FAILURE_MODES)[number] };

/**
 * Counts the calls that change `keyValueStorage` or `documentFiles`, and rejects the one at
 * `stepIndex`. A rejected file write leaves half of its content. To cover every step, increment
 * `stepIndex` until `hasFailed` returns false.
 */
export function injectStorageFailure(device: MemoryDevice, { stepIndex, mode }: StorageFailure) {
  const { keyValueStorage, documentFiles } = device;
  const { setItem } = keyValueStorage;
  const { writeFile, moveFile, deleteFile } = documentFiles;
  let stepCount = 0;

  async function runStep(step: () => Promise<void>, partialStep?: () => Promise<void>) {
    const index = stepCount++;
    if (index < stepIndex || (index > stepIndex && mode === 'once')) return step();
    if (index === stepIndex) await partialStep?.();
    throw new Error(`Injected failure at storage step ${index}`);
  }

  keyValueStorage.setItem = (key, value) => runStep(() => setItem(key, value));
  documentFiles.moveFile = (source, target) => runStep(() => moveFile(source, target));
  documentFiles.deleteFile = (path) => runStep(() => deleteFile(path));
  documentFiles.writeFile = (path, content) =>
    runStep(
      () => writeFile(path, content),
      () => writeFile(path, content.slice(0, content.length / 2)),
    );

  return {
    hasFailed: () => stepCount > stepIndex,
    restoreStorage() {
      Object.assign(keyValueStorage, { setItem });
      Object.assign(documentFiles, { writeFile, moveFile, deleteFile });
    },
  };
}
