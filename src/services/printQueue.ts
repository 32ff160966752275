import PQueue from 'p-queue';
import { PrintError, throwIfCancelled } from '../domain/errors';
import { hasPdfSignature, PDF_SIGNATURE } from '../domain/pdfSignature';
import type { PdfRenderer, PrintJob } from '../platform/device';

/** Counted from when a job leaves the queue. A list of 5,000 rows has about 300 pages. */
const PRINT_TIMEOUT_MS = 120_000;

export type PrintQueue = {
  /** Rejects with a `PrintError`, or with a `CancellationError` once `signal` is aborted. */
  printPdf(job: PrintJob, signal?: AbortSignal): Promise<Uint8Array>;
};

/** Overlapping print jobs hang on Android, so documents and exports share one queue. */
export function createPrintQueue(pdfRenderer: PdfRenderer): PrintQueue {
  const queue = new PQueue({ concurrency: 1, timeout: PRINT_TIMEOUT_MS });

  async function renderPdf(job: PrintJob, signal?: AbortSignal): Promise<Uint8Array> {
    throwIfCancelled(signal);
    const bytes = await pdfRenderer.renderPdf(job);
    throwIfCancelled(signal);
    if (!hasPdfSignature(bytes)) {
      throw new Error(`The output of ${bytes.length} bytes does not start with ${PDF_SIGNATURE}`);
    }
    return bytes;
  }

  return {
    async printPdf(job, signal) {
      try {
        return await queue.add(() => renderPdf(job, signal));
      } catch (error) {
        throwIfCancelled(signal);
        throw new PrintError(error);
      }
    },
  };
}
