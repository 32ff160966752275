import { createMemoryDevice, type MemoryDevice } from '../../../dev/fakes/memoryDevice';
import type { Services } from '../../../src/services/createServices';
import { startTestServices } from '../../support/testEnvironment';

const FILE_URL = 'https://plans.test/v1/01004_reglement_20260107.pdf';

function createDevice(content = '%PDF-1.7') {
  const fetchBytes = jest.fn(async () => new TextEncoder().encode(content));
  return { device: createMemoryDevice({ fetchBytes }), fetchBytes };
}

/** Resolves with the result or with the error, so that a test can advance timers first. */
function loadFile(
  services: Services,
  { url = FILE_URL, signal = new AbortController().signal, onProgress = jest.fn() } = {},
) {
  return services.planningFiles.loadFile(url, { signal, onProgress }).catch((error) => error);
}

/** Makes each download write a partial file, then report one byte every `intervalMs`. */
function throttleDownloads({ cacheFiles }: MemoryDevice, intervalMs: number, totalBytes = 4) {
  cacheFiles.downloadFile = async (_url, path, { signal, onProgress }) => {
    await cacheFiles.writeFile(path, '%PDF');
    const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve));
    for (let receivedBytes = 1; receivedBytes <= totalBytes; receivedBytes++) {
      onProgress({ receivedBytes, totalBytes });
      await Promise.race([abortPromise, new Promise((resolve) => setTimeout(resolve, intervalMs))]);
      if (signal.aborted) throw new Error('The download was aborted');
    }
  };
}

function listStoredPaths(device: MemoryDevice) {
  return [...device.cacheFiles.contents.keys()];
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: 1 }));
afterEach(() => jest.useRealTimers());

describe('loadFile', () => {
  it('reports the progress of a download', async () => {
    const { services } = await startTestServices(createDevice());
    const onProgress = jest.fn();

    await loadFile(services, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual(
      [2, 4, 6, 8].map((receivedBytes) => ({ receivedBytes, totalBytes: 8 })),
    );
  });

  it.each([
    ['01004_reglement_20260107.pdf', '01004_reglement_20260107.pdf'],
    ['Règlement 100% écrit.PDF', 'reglement_100_ecrit.pdf'],
    ['../../index.pdf', 'index.pdf'],
  ])('stores %p as %p', async (fileName, expectedName) => {
    const { services } = await startTestServices();

    const { uri } = await loadFile(services, {
      url: `https://plans.test/${encodeURIComponent(fileName)}`,
    });

    expect(uri.split('/').slice(-3)).toEqual([
      'planning',
      expect.stringMatching(/^\w+$/),
      expectedName,
    ]);
  });

  it('reopens a file from the cache while offline', async () => {
    const { device, fetchBytes } = createDevice();
    const { services } = await startTestServices({ device });
    const { uri } = await loadFile(services);
    device.setOnline(false);

    expect(await loadFile(services)).toEqual({ status: 'ready', uri });
    expect(fetchBytes).toHaveBeenCalledTimes(1);
  });

  it('downloads a file again after the system purged it', async () => {
    const { device, fetchBytes } = createDevice();
    const { services } = await startTestServices({ device });
    await loadFile(services);
    device.cacheFiles.contents.clear();

    await loadFile(services);

    expect(fetchBytes).toHaveBeenCalledTimes(2);
  });

  it('does not reuse a file of the same name from another version of the plan', async () => {
    const { device, fetchBytes } = createDevice();
    const { services } = await startTestServices({ device });
    await loadFile(services);

    await loadFile(services, { url: FILE_URL.replace('/v1/', '/v2/') });

    expect(fetchBytes).toHaveBeenCalledTimes(2);
  });

  it('rejects offline when the file is not cached', async () => {
    const { services, device } = await startTestServices();
    device.setOnline(false);

    expect(await loadFile(services)).toMatchObject({ name: 'SourceError', kind: 'offline' });
  });

  it.each(['<html>Maintenance</html>', ''])('discards the non-PDF content %p', async (content) => {
    const { services, device } = await startTestServices(createDevice(content));

    expect(await loadFile(services)).toEqual({ status: 'notPdf' });
    expect(listStoredPaths(device)).toEqual([]);
  });

  it('deletes the partial file of a cancelled download', async () => {
    const { services, device } = await startTestServices();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const error = await loadFile(services, { signal: controller.signal, onProgress });

    expect(error).toMatchObject({ name: 'CancellationError' });
    expect(listStoredPaths(device)).toEqual([]);
  });

  it('aborts a download that stalls for 20 s, and deletes its partial file', async () => {
    const { services, device } = await startTestServices();
    throttleDownloads(device, 21_000);

    const outcome = loadFile(services);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toMatchObject({ name: 'SourceError', kind: 'timeout' });
    expect(listStoredPaths(device)).toEqual([]);
  });

  it('completes a download that lasts over 20 s without stalling', async () => {
    const { services, device } = await startTestServices();
    throttleDownloads(device, 19_000);

    const outcome = loadFile(services);
    await jest.advanceTimersByTimeAsync(80_000);

    expect(await outcome).toMatchObject({ status: 'ready' });
  });

  it('refuses a file over the 200 MB cache limit at its first bytes', async () => {
    const { services, device } = await startTestServices();
    throttleDownloads(device, 1000, 200_000_001);

    expect(await loadFile(services)).toEqual({ status: 'tooLarge' });
    expect(listStoredPaths(device)).toEqual([]);
  });
});

describe('recoverInterruptedWork', () => {
  it('deletes the partial file of a launch that ended during a download', async () => {
    const { services, device } = await startTestServices();
    throttleDownloads(device, 19_000);
    void loadFile(services);
    await jest.advanceTimersByTimeAsync(1);
    expect(listStoredPaths(device)).toHaveLength(1);

    await startTestServices({ device });

    expect(listStoredPaths(device)).toEqual([]);
  });
});
