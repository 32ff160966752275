import { REQUEST_TIMEOUT_MS } from '../../config/providers';
import { SourceError, StorageError, throwIfCancelled } from '../../domain/errors';
import { hasPdfSignature, PDF_SIGNATURE } from '../../domain/pdfSignature';
import type { DownloadOptions, DownloadProgress } from '../../platform/fileSystem';
import { MAX_CACHE_BYTES } from '../../storage/fileCache';
import type { ServiceContext } from '../serviceContext';
import { getPlanningCacheKey } from './planningCacheKey';

const DOWNLOAD_DIRECTORY = 'planning-downloads';

/** `tooLarge` is a file that exceeds the size limit of the whole cache. */
export type PlanningFileResult =
  { status: 'ready'; uri: string } | { status: 'notPdf' | 'tooLarge' };

export type PlanningFileService = {
  /** Returns the cached copy of the PDF at `url`, after downloading it if needed. */
  loadFile(url: string, options: DownloadOptions): Promise<PlanningFileResult>;
  /** Cleans up after a launch that ended in the middle of an operation. */
  recoverInterruptedWork(): Promise<void>;
};

export function createPlanningFileService(context: ServiceContext): PlanningFileService {
  const { platform, fileCache } = context;
  const { cacheFiles, network } = platform;

  /** The timeout measures inactivity, because a large plan takes minutes on a slow network. */
  async function downloadFile(
    url: string,
    path: string,
    { signal, onProgress }: DownloadOptions,
  ): Promise<'complete' | 'tooLarge'> {
    const controller = new AbortController();
    const abortDownload = (): void => controller.abort();
    let inactivityTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
    let isTooLarge = false;

    function handleProgress(progress: DownloadProgress): void {
      clearTimeout(inactivityTimer);
      inactivityTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
      isTooLarge = (progress.totalBytes ?? progress.receivedBytes) > MAX_CACHE_BYTES;
      if (isTooLarge) abortDownload();
      else onProgress(progress);
    }

    signal.addEventListener('abort', abortDownload);
    try {
      const options = { signal: controller.signal, onProgress: handleProgress };
      await cacheFiles.downloadFile(url, path, options);
      throwIfCancelled(controller.signal);
      return 'complete';
    } catch (error) {
      throwIfCancelled(signal);
      if (isTooLarge) return 'tooLarge';
      if (!network.isOnline()) throw new SourceError('offline', 'urbanPlan', error);
      const kind = controller.signal.aborted ? 'timeout' : 'httpError';
      throw new SourceError(kind, 'urbanPlan', error);
    } finally {
      clearTimeout(inactivityTimer);
      signal.removeEventListener('abort', abortDownload);
    }
  }

  async function isPdfFile(path: string): Promise<boolean> {
    return hasPdfSignature(await cacheFiles.readHeader(path, PDF_SIGNATURE.length));
  }

  return {
    async loadFile(url, options) {
      const cacheKey = getPlanningCacheKey(url);
      const readyResult = { status: 'ready', uri: fileCache.getUri(cacheKey) } as const;
      if (await fileCache.touchEntry(cacheKey)) return readyResult;
      if (!network.isOnline()) throw new SourceError('offline', 'urbanPlan');
      throwIfCancelled(options.signal);

      const temporaryPath = `${DOWNLOAD_DIRECTORY}/${platform.createUuid()}`;
      try {
        const status = await downloadFile(url, temporaryPath, options);
        if (status === 'tooLarge') return { status };
        if (!(await isPdfFile(temporaryPath))) return { status: 'notPdf' };
        await fileCache.importEntry(cacheKey, temporaryPath).catch((error: unknown) => {
          throw new StorageError(cacheKey, error);
        });
        return readyResult;
      } finally {
        // After a failed deletion, the next launch removes the file.
        await Promise.allSettled([cacheFiles.deleteFile(temporaryPath)]);
      }
    },

    recoverInterruptedWork: () => cacheFiles.deleteDirectory(DOWNLOAD_DIRECTORY),
  };
}
