import type { FileSystem } from '../../src/platform/fileSystem';

const DOWNLOAD_STEP_COUNT = 4;

export type MemoryFileSystem = FileSystem & {
  /** The content of every file, by path. */
  contents: Map<string, Uint8Array>;
};

export type FetchBytes = (url: string, signal: AbortSignal) => Promise<Uint8Array>;

/** URIs have the form `memory://<rootName>/<path>`. `fetchBytes` serves the downloads. */
export function createMemoryFileSystem(rootName: string, fetchBytes: FetchBytes): MemoryFileSystem {
  const contents = new Map<string, Uint8Array>();

  function readBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`File "${path}" does not exist`);
    return bytes;
  }

  function listPathsUnder(directory: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    contents,
    getUri: (path) => `memory://${rootName}/${path}`,
    getSize: async (path) => contents.get(path)?.length ?? null,
    readText: async (path) => new TextDecoder().decode(readBytes(path)),
    readHeader: async (path, byteCount) => readBytes(path).slice(0, byteCount),

    async writeFile(path, content) {
      contents.set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },

    async moveFile(sourcePath, targetPath) {
      contents.set(targetPath, readBytes(sourcePath));
      contents.delete(sourcePath);
    },

    async deleteFile(path) {
      contents.delete(path);
    },

    async deleteDirectory(directory) {
      for (const path of listPathsUnder(directory)) contents.delete(path);
    },

    async listFileNames(directory) {
      const relativePaths = listPathsUnder(directory).map((path) =>
        path.slice(directory.length + 1),
      );
      return relativePaths.filter((path) => !path.includes('/'));
    },

    /** Writes the target step by step, as Android does, so an abort leaves a partial file. */
    async downloadFile(url, path, { signal, onProgress }) {
      const bytes = await fetchBytes(url, signal);
      for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
        if (signal.aborted) throw new Error(`Download of "${url}" was aborted`);
        const receivedBytes = Math.ceil((bytes.length * step) / DOWNLOAD_STEP_COUNT);
        contents.set(path, bytes.slice(0, receivedBytes));
        onProgress({ receivedBytes, totalBytes: bytes.length });
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
    },
  };
}
