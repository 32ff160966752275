import type { SharedFile } from '../../../src/platform/device';
import {
  createMemoryDevice,
  type MemoryDevice,
  type MemoryDeviceOptions,
} from '../../fakes/memoryDevice';
import { fetchBytes, SERVER_URL } from '../serverClient';
import { persistFileSystem } from './browserFileSystem';

/** Returns a copy of the file at `uri`, or null when it does not exist. */
export type ReadFile = (uri: string) => Uint8Array<ArrayBuffer> | null;

export async function createBrowserDevice(
  options: MemoryDeviceOptions,
): Promise<MemoryDevice & { readFile: ReadFile }> {
  const device = createMemoryDevice(options);
  const documentFiles = await persistFileSystem(device.documentFiles, 'documents');
  const cacheFiles = await persistFileSystem(device.cacheFiles, 'cache');

  // The initial state is online whatever `navigator.onLine` is: the fakes need no network.
  window.addEventListener('online', () => device.setOnline(true));
  window.addEventListener('offline', () => device.setOnline(false));

  const readFile: ReadFile = (uri) => {
    const files = uri.startsWith(cacheFiles.getUri('')) ? cacheFiles : documentFiles;
    return files.contents.get(uri.slice(files.getUri('').length))?.slice() ?? null;
  };

  function downloadFile({ uri, mimeType }: SharedFile): void {
    const bytes = readFile(uri);
    if (!bytes) throw new Error(`File "${uri}" does not exist`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    ...device,
    documentFiles,
    cacheFiles,
    readFile,
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    pdfRenderer: {
      renderPdf: (job) =>
        fetchBytes(`${SERVER_URL}/print`, { method: 'POST', body: JSON.stringify(job) }),
    },
    sharing: {
      shareFile: async (file) => downloadFile(file),
      async saveFile(file) {
        downloadFile(file);
        return 'saved';
      },
    },
    copyText: (text) => navigator.clipboard.writeText(text),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
