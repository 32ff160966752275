import { StorageError } from '../domain/errors';
import type { FileSystem } from '../platform/fileSystem';

export const TEMPORARY_FILE_SUFFIX = '.tmp';

/** Writes under a temporary name, then moves, so that `path` never holds a partial file. */
export async function writeFileAtomically(
  files: FileSystem,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  const temporaryPath = `${path}${TEMPORARY_FILE_SUFFIX}`;
  try {
    await files.writeFile(temporaryPath, content);
    await files.moveFile(temporaryPath, path);
  } catch (error) {
    // A failed clean-up must not hide the cause of the failed write.
    await Promise.allSettled([files.deleteFile(temporaryPath)]);
    throw new StorageError(path, error);
  }
}
