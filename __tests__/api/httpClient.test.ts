import { z } from 'zod';
import { createHttpClient } from '../../src/api/httpClient';
import { CancellationError } from '../../src/domain/errors';
import { startProviderServer } from '../support/providerServer';

const REQUEST = { source: 'permits', endpoint: 'permits' };
const schema = z.object({ value: z.number() });

async function startClient(getReply, options = {}) {
  const { requests, baseUrls } = await startProviderServer(getReply);
  return { requests, http: createHttpClient({ baseUrls, isOnline: () => true, ...options }) };
}

it('returns the validated reply', async () => {
  const { http } = await startClient(() => ({ body: { value: 1 } }));

  await expect(http.fetchJson(REQUEST, schema)).resolves.toEqual({ value: 1 });
});

it('keeps reserved characters inside their parameter', async () => {
  const { http, requests } = await startClient(() => ({}));
  const params = { q: 'a&b=c #d+é', STYLES: '' };

  await http.fetchText({ ...REQUEST, params });

  expect(requests[0].params).toEqual(params);
});

it('sends nothing while offline', async () => {
  const { http, requests } = await startClient(() => ({}), { isOnline: () => false });

  await expect(http.fetchText(REQUEST)).rejects.toMatchObject({ kind: 'offline' });
  expect(requests).toEqual([]);
});

it('names the source that times out', async () => {
  const { http } = await startClient(() => null, { timeoutMs: 50 });

  await expect(http.fetchText(REQUEST)).rejects.toMatchObject({
    kind: 'timeout',
    source: 'permits',
  });
});

it('reports a truncated reply as a network error', async () => {
  const headers = { 'content-length': '100', connection: 'close' };
  const { http } = await startClient(() => ({ headers, body: '{' }));

  await expect(http.fetchText(REQUEST)).rejects.toMatchObject({ kind: 'networkError' });
});

it.each([
  ['an HTML page', '<html>Maintenance</html>'],
  ['JSON of another shape', { value: 'one' }],
])('reports %s as an invalid response', async (_description, body) => {
  const { http } = await startClient(() => ({ body }));

  await expect(http.fetchJson(REQUEST, schema)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

it('recovers from a transient server error', async () => {
  const { http } = await startClient((_request, index) =>
    index === 0 ? { status: 502 } : { body: 'ok' },
  );

  await expect(http.fetchText(REQUEST)).resolves.toEqual({ status: 200, body: 'ok' });
});

it('stops after two retries', async () => {
  const { http, requests } = await startClient(() => ({ status: 500 }));

  await expect(http.fetchText(REQUEST)).rejects.toMatchObject({ kind: 'httpError' });
  expect(requests).toHaveLength(3);
});

it('does not retry a client error', async () => {
  const { http, requests } = await startClient(() => ({ status: 400 }));

  await expect(http.fetchText(REQUEST)).rejects.toMatchObject({ kind: 'httpError' });
  expect(requests).toHaveLength(1);
});

it('schedules its retry no earlier than Retry-After', async () => {
  const rateLimitReply = { status: 429, headers: { 'retry-after': '2' } };
  const { http } = await startClient((_request, index) => (index === 0 ? rateLimitReply : {}));
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await http.fetchText(REQUEST);

  const delaysMs = setTimeoutSpy.mock.calls.map(([, delayMs]) => delayMs);
  setTimeoutSpy.mockRestore();
  expect(delaysMs.filter((delayMs) => delayMs >= 2000 && delayMs <= 2400)).toHaveLength(1);
});

it('does not retry when Retry-After exceeds the deadline', async () => {
  const { http, requests } = await startClient(() => ({
    status: 429,
    headers: { 'retry-after': '60' },
  }));

  await expect(http.fetchText(REQUEST)).rejects.toMatchObject({ kind: 'httpError' });
  expect(requests).toHaveLength(1);
});

it('rejects with a cancellation once its signal is aborted', async () => {
  const controller = new AbortController();
  const { http } = await startClient(() => {
    controller.abort();
    return null;
  });

  await expect(http.fetchText({ ...REQUEST, signal: controller.signal })).rejects.toThrow(
    CancellationError,
  );
});

it('does not exceed the concurrency limit of the endpoint', async () => {
  const concurrentCounts = [];
  let openCount = 0;
  const { http } = await startClient(async () => {
    concurrentCounts.push(++openCount);
    await new Promise((resolve) => setTimeout(resolve, 20));
    openCount--;
    return {};
  });

  await Promise.all([1, 2, 3, 4, 5].map(() => http.fetchText(REQUEST)));

  expect(Math.max(...concurrentCounts)).toBeLessThanOrEqual(2);
});
