export type DownloadProgress = {
  receivedBytes: number;
  /** Null when the server does not announce the size. */
  totalBytes: number | null;
};

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

/** The files under one root directory. Every path is relative to it, with `/` as separator. */
export type FileSystem = {
  /** Returns the absolute URI, which changes between app updates and is never stored. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readText(path: string): Promise<string>;
  /** Returns at most the first `byteCount` bytes. */
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Creates the parent directories. Callers use `writeFileAtomically`. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Creates the parent directories, and replaces an existing target. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns the names of the files directly inside `path`; none when it does not exist. */
  listFileNames(path: string): Promise<string[]>;
  /** Streams `url` to `path`. Rejects on a status outside 2xx, and can leave a partial file. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
};
