import { CancellationError, PrintError } from '../../src/domain/errors';
import { createPrintQueue } from '../../src/services/printQueue';

const JOB = { html: '<p>Plan</p>', orientation: 'portrait' } as const;
const PDF_BYTES = new TextEncoder().encode('%PDF-1.4');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The first job never ends. */
function createHangingRenderer() {
  const renderPdf = jest.fn().mockReturnValueOnce(new Promise(() => undefined));
  return { renderPdf: renderPdf.mockResolvedValue(PDF_BYTES) };
}

it('prints one job at a time', async () => {
  const renderer = createHangingRenderer();
  const queue = createPrintQueue(renderer);

  void queue.printPdf(JOB);
  void queue.printPdf(JOB);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(renderer.renderPdf).toHaveBeenCalledTimes(1);
});

it('fails a job that times out, and prints the next', async () => {
  const queue = createPrintQueue(createHangingRenderer());

  const results = Promise.allSettled([queue.printPdf(JOB), queue.printPdf(JOB)]);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([{ reason: expect.any(PrintError) }, { value: PDF_BYTES }]);
});

it('rejects output that is not a PDF', async () => {
  const queue = createPrintQueue({ renderPdf: async () => new Uint8Array() });

  await expect(queue.printPdf(JOB)).rejects.toThrow(PrintError);
});

it('does not print a cancelled job', async () => {
  const renderPdf = jest.fn();

  const result = createPrintQueue({ renderPdf }).printPdf(JOB, AbortSignal.abort());

  await expect(result).rejects.toThrow(CancellationError);
  expect(renderPdf).not.toHaveBeenCalled();
});
