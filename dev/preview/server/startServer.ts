import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Browser } from 'playwright-core';
import { launchChromium, printPdf } from '../../chromium';
import { createFixture } from '../../fixtures/createFixture';
import { routeRequest, type Reply, type RouteContext } from './routes';

export type PreviewServer = {
  url: string;
  /** Returns the Chromium that prints, launched on first use. */
  getBrowser(): Promise<Browser>;
  close(): Promise<void>;
};

/** `appOrigin` defaults to the server's own. */
type ServerOptions = Partial<Pick<RouteContext, 'appOrigin' | 'buildDirectory'>>;

/** Serves tiles, planning PDFs and print jobs on a free loopback port. */
export async function startServer({
  appOrigin,
  buildDirectory,
}: ServerOptions): Promise<PreviewServer> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  let browserPromise: Promise<Browser> | undefined;
  const getBrowser = (): Promise<Browser> => (browserPromise ??= launchChromium());
  const context: RouteContext = {
    fixture: createFixture(),
    appOrigin: appOrigin ?? url,
    buildDirectory,
    renderPdf: async (job) => printPdf(await getBrowser(), job),
  };

  server.on('request', async (request, response) => {
    const reply = await routeRequest(context, request).catch((error: unknown): Reply => {
      console.error(`Request to "${request.url}" failed:`, error);
      return { status: 500 };
    });
    response.statusCode = reply.status;
    response.setHeader('Access-Control-Allow-Origin', context.appOrigin);
    if (reply.contentType) response.setHeader('Content-Type', reply.contentType);
    response.end(reply.body);
  });

  return {
    url,
    getBrowser,
    async close() {
      server.close();
      server.closeAllConnections();
      const browser = await browserPromise;
      await browser?.close();
    },
  };
}
