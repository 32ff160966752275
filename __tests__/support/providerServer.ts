import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { resolveBaseUrls } from '../../dev/providerProxy';
import { createSources } from '../../src/api/createSources';

export type ReceivedRequest = {
  method: string;
  /** Starts with the provider's host, such as `/data.geopf.fr/wfs/ows`. */
  path: string;
  /** `CQL_FILTER` also holds a filter that was sent in the body. */
  params: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
};

/** A `body` that is neither text nor bytes is sent as JSON. A null reply never answers. */
export type Reply = { status?: number; headers?: Record<string, string>; body?: unknown } | null;

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Starts a loopback server for one test, and returns the real sources aimed at it. */
export async function startProviderServer(
  getReply: (request: ReceivedRequest, requestIndex: number) => Reply | Promise<Reply>,
  { timeoutMs }: { timeoutMs?: number } = {},
) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (message, response) => {
    const url = new URL(message.url, 'http://127.0.0.1');
    const requestBody = await text(message);
    const postedFilter = new URLSearchParams(requestBody).get('cql_filter');
    if (postedFilter) url.searchParams.set('CQL_FILTER', postedFilter);
    const request = {
      method: message.method,
      path: url.pathname,
      params: Object.fromEntries(url.searchParams),
      headers: message.headers,
      body: requestBody,
    };
    requests.push(request);
    const reply = await getReply(request, requests.length - 1);
    if (reply === null) return;
    const { status = 200, headers, body = '' } = reply;
    const isRaw = typeof body === 'string' || ArrayBuffer.isView(body);
    response.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
  });
  openServers.push(server);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  const baseUrls = resolveBaseUrls(`http://127.0.0.1:${server.address().port}`);
  const sources = createSources({ baseUrls, isOnline: () => true, timeoutMs });
  return { requests, baseUrls, sources };
}

/** Returns a WFS reply. */
export function buildFeatureCollection(features, numberMatched: number | string = features.length) {
  return { body: { type: 'FeatureCollection', features, numberMatched } };
}
