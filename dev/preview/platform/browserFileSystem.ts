import PQueue from 'p-queue';
import type { MemoryFileSystem } from '../../fakes/memoryFileSystem';

/** Fills `files` from the Cache Storage named `cacheName`, and mirrors every later change there. */
export async function persistFileSystem(
  files: MemoryFileSystem,
  cacheName: string,
): Promise<MemoryFileSystem> {
  const cache = await caches.open(cacheName);
  const queue = new PQueue({ concurrency: 1 });

  async function loadFile(request: Request): Promise<void> {
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    if (response) files.contents.set(path, new Uint8Array(await response.arrayBuffer()));
  }

  await Promise.all((await cache.keys()).map(loadFile));
  let savedContents = new Map(files.contents);

  async function saveChanges(): Promise<void> {
    const contents = new Map(files.contents);
    for (const [path, bytes] of contents) {
      if (savedContents.get(path) === bytes) continue;
      await cache.put(`/${encodeURIComponent(path)}`, new Response(bytes.slice()));
    }
    for (const path of savedContents.keys()) {
      if (!contents.has(path)) await cache.delete(`/${encodeURIComponent(path)}`);
    }
    savedContents = contents;
  }

  async function saveAfter(change: Promise<void>): Promise<void> {
    await change;
    await queue.add(saveChanges);
  }

  return {
    ...files,
    writeFile: (path, content) => saveAfter(files.writeFile(path, content)),
    moveFile: (sourcePath, targetPath) => saveAfter(files.moveFile(sourcePath, targetPath)),
    deleteFile: (path) => saveAfter(files.deleteFile(path)),
    deleteDirectory: (path) => saveAfter(files.deleteDirectory(path)),
    downloadFile: (url, path, options) => saveAfter(files.downloadFile(url, path, options)),
  };
}
