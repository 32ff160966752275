import axios, { isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, retryAfter } from 'axios-retry';
import PQueue from 'p-queue';
import type { z } from 'zod';
import {
  RATE_LIMITS,
  REQUEST_TIMEOUT_MS,
  type EndpointId,
  type ProviderBaseUrls,
} from '../config/providers';
import { SourceError, throwIfCancelled, type SourceId } from '../domain/errors';
import { parseJsonReply } from './parseReply';
import { encodeQuery } from './url';

const DEFAULT_RETRY_POLICY = { retryCount: 2, minDelayMs: 0 };
/** Without Retry-After, retries wait 0.5 s, then 1 s. */
const RETRY_DELAY_FACTOR_MS = 250;
/** Longer than the providers' one-second window, to absorb network jitter. */
const RATE_INTERVAL_MS = 1100;

export type HttpRequest = {
  /** The service named to the user when the request fails. */
  source: SourceId;
  endpoint: EndpointId;
  /** Appended to the endpoint's base URL. The caller encodes its segments. */
  path?: string;
  params?: Record<string, string>;
  headers?: Record<string, string>;
  /** Makes the request a POST. Every POST of the app only reads, so it is retried like a GET. */
  body?: { contentType: string; content: string };
  /** Statuses outside 2xx that resolve, for providers that report "no match" with one. */
  acceptedStatuses?: number[];
  /** Statuses to retry in addition to 429 and 5xx. */
  retriedStatuses?: number[];
  retryPolicy?: typeof DEFAULT_RETRY_POLICY;
  signal?: AbortSignal;
};

type HttpReply<Body> = { status: number; body: Body };

/** Every method rejects with a `SourceError`, or a `CancellationError` once `signal` is aborted. */
export type HttpClient = {
  fetchJson<Value>(request: HttpRequest, schema: z.ZodType<Value>): Promise<Value>;
  fetchText(request: HttpRequest): Promise<HttpReply<string>>;
  fetchBytes(request: HttpRequest): Promise<HttpReply<Uint8Array>>;
};

export type HttpClientOptions = {
  baseUrls: ProviderBaseUrls;
  isOnline: () => boolean;
  timeoutMs?: number;
};

function createQueue(endpoint: EndpointId): PQueue {
  const { requestsPerSecond = Infinity, concurrency = Infinity } = RATE_LIMITS[endpoint];
  // `strict` makes the window slide; a fixed one admits twice the limit across its boundary.
  return new PQueue({
    concurrency,
    interval: RATE_INTERVAL_MS,
    intervalCap: requestsPerSecond,
    strict: requestsPerSecond !== Infinity,
  });
}

function isRetryable(error: AxiosError, request: HttpRequest): boolean {
  if (!error.response) return error.code !== 'ERR_CANCELED';
  const { status } = error.response;
  return status === 429 || status >= 500 || (request.retriedStatuses ?? []).includes(status);
}

function buildAxiosConfig(
  request: HttpRequest,
  baseUrl: string,
  deadlineMs: number,
): AxiosRequestConfig {
  const { path = '', params, headers, body, acceptedStatuses = [] } = request;
  const { retryCount, minDelayMs } = request.retryPolicy ?? DEFAULT_RETRY_POLICY;
  return {
    url: `${baseUrl}${path}${params ? `?${encodeQuery(params)}` : ''}`,
    method: body ? 'POST' : 'GET',
    headers: body ? { ...headers, 'Content-Type': body.contentType } : headers,
    data: body?.content,
    validateStatus: (status) =>
      (status >= 200 && status < 300) || acceptedStatuses.includes(status),
    'axios-retry': {
      retries: retryCount,
      retryDelay: (retryNumber, error) =>
        Math.max(minDelayMs, exponentialDelay(retryNumber, error, RETRY_DELAY_FACTOR_MS)),
      retryCondition: (error) =>
        isRetryable(error, request) && Date.now() + retryAfter(error) < deadlineMs,
    },
  };
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { baseUrls, isOnline, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const queues = new Map<EndpointId, PQueue>();
  // React Native sends and stores cookies unless `withCredentials` is false.
  const client = axios.create({ withCredentials: false });
  axiosRetry(client);

  /** Uses its own timer: axios's `timeout` measures inactivity on iOS and is mislabelled on Android. */
  async function sendWithDeadline<Body>(
    request: HttpRequest,
    responseType: 'text' | 'arraybuffer',
  ): Promise<HttpReply<Body>> {
    const { source, signal } = request;
    throwIfCancelled(signal);
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const { status, data } = await client.request<Body>({
        ...buildAxiosConfig(request, baseUrls[request.endpoint], Date.now() + timeoutMs),
        responseType,
        signal: controller.signal,
      });
      return { status, body: data };
    } catch (error) {
      throwIfCancelled(signal);
      if (!isOnline()) throw new SourceError('offline', source, error);
      if (controller.signal.aborted) throw new SourceError('timeout', source, error);
      const hasErrorStatus = isAxiosError(error) && (error.response?.status ?? 0) >= 300;
      throw new SourceError(hasErrorStatus ? 'httpError' : 'networkError', source, error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function enqueueRequest<Body>(
    request: HttpRequest,
    responseType: 'text' | 'arraybuffer',
  ): Promise<HttpReply<Body>> {
    if (!isOnline()) throw new SourceError('offline', request.source);
    const queue = queues.get(request.endpoint) ?? createQueue(request.endpoint);
    queues.set(request.endpoint, queue);
    // The queue gets no `signal`: it would call `throwIfAborted`, which React Native lacks.
    return queue.add(() => sendWithDeadline<Body>(request, responseType));
  }

  return {
    fetchText: (request) => enqueueRequest<string>(request, 'text'),

    async fetchJson(request, schema) {
      const { body } = await enqueueRequest<string>(request, 'text');
      return parseJsonReply(request.source, body, schema);
    },

    async fetchBytes(request) {
      const { status, body } = await enqueueRequest<ArrayBuffer>(request, 'arraybuffer');
      return { status, body: new Uint8Array(body) };
    },
  };
}
