import { Directory, File, FileMode } from 'expo-file-system';
import { CancellationError } from '../../domain/errors';
import type { FileSystem } from '../fileSystem';

export function createNativeFileSystem(root: Directory): FileSystem {
  function prepareTarget(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    getUri: (path) => new File(root, path).uri,

    async getSize(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },

    readText: (path) => new File(root, path).text(),

    async readHeader(path, byteCount) {
      const handle = new File(root, path).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    async writeFile(path, content) {
      await prepareTarget(path).write(content);
    },

    async moveFile(sourcePath, targetPath) {
      await new File(root, sourcePath).move(prepareTarget(targetPath), { overwrite: true });
    },

    async deleteFile(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(path) {
      const directory = new Directory(root, path);
      if (directory.exists) directory.delete();
    },

    async listFileNames(path) {
      const directory = new Directory(root, path);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },

    /** Unlike `downloadFileAsync`, a task tolerates more than 10 s of inactivity on Android. */
    async downloadFile(url, path, { signal, onProgress }) {
      const task = File.createDownloadTask(url, prepareTarget(path), {
        signal,
        sessionType: 'foreground',
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedBytes: bytesWritten,
            totalBytes: totalBytes > 0 ? totalBytes : null,
          }),
      });
      // On Android, an abort between two reads leaves the task's own promise pending.
      await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new CancellationError()));
        task.downloadAsync().then(resolve, reject);
      });
    },
  };
}
