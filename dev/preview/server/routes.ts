import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { TILE_LAYERS } from '../../../src/config/tileLayers';
import type { TileLayerId } from '../../../src/domain/mapLayers';
import type { PdfRenderer } from '../../../src/platform/device';
import type { Fixture } from '../../fixtures/fixture';
import { resolveBaseUrls } from '../../providerProxy';
import { getTileFrame } from '../../tiles/canvas';
import { drawBlankImage, drawLayer } from '../../tiles/drawLayer';
import { SAMPLE_PLANNING_HTML } from './samplePlanningDocument';

export type Reply = { status: number; contentType?: string; body?: string | Uint8Array };

export type RouteContext = PdfRenderer & {
  fixture: Fixture;
  /** The only origin that can print. */
  appOrigin: string;
  /** An exported web build, served at the root. */
  buildDirectory?: string;
};

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.mjs': 'text/javascript; charset=utf-8',
  '.pdf': 'application/pdf',
  '.svg': 'image/svg+xml',
};

const TILE_PATH_REGEX = /^\/tiles\/(\w+)\/(\d{1,2})\/(\d{1,7})\/(\d{1,7})$/;

function createReply(extension: string, body: Reply['body']): Reply {
  return { status: 200, contentType: CONTENT_TYPES[extension], body };
}

function isTileLayerId(text: string): text is TileLayerId {
  return Object.hasOwn(TILE_LAYERS, text);
}

function serveTile(fixture: Fixture, url: URL): Reply {
  const [, layer = '', zoom, x, y] = TILE_PATH_REGEX.exec(url.pathname) ?? [];
  if (!isTileLayerId(layer)) return { status: 404 };
  const behavior = url.searchParams.get('behavior');
  if (behavior === 'refusal' || behavior === 'timeout') return { status: 503 };
  const frame = getTileFrame({ zoom: Number(zoom), x: Number(x), y: Number(y) });
  return createReply(
    '.svg',
    behavior === 'empty' ? drawBlankImage(frame) : drawLayer(fixture, layer, frame),
  );
}

async function serveFile(filePath: string): Promise<Reply> {
  if (!existsSync(filePath)) return { status: 404 };
  return createReply(path.extname(filePath), await readFile(filePath));
}

const printJobSchema = z.object({
  html: z.string(),
  orientation: z.enum(['portrait', 'landscape']),
});

async function servePrintJob(context: RouteContext, request: IncomingMessage): Promise<Reply> {
  if (request.headers.origin !== context.appOrigin) return { status: 403 };
  const job = printJobSchema.safeParse(await json(request).catch(() => null)).data;
  return job ? createReply('.pdf', await context.renderPdf(job)) : { status: 400 };
}

export async function routeRequest(
  context: RouteContext,
  request: IncomingMessage,
): Promise<Reply> {
  // Parsing resolves `..` segments, so `pathname` cannot leave `buildDirectory`.
  const url = new URL(request.url ?? '/', context.appOrigin);
  const { pathname } = url;
  if (pathname === '/print') return servePrintJob(context, request);
  if (pathname.startsWith('/tiles/')) return serveTile(context.fixture, url);
  if (/^\/planning\/.+\.pdf$/.test(pathname)) {
    const bytes = await context.renderPdf({ html: SAMPLE_PLANNING_HTML, orientation: 'portrait' });
    return createReply('.pdf', bytes);
  }
  if (pathname === '/base-urls.json') {
    return createReply('.json', JSON.stringify(resolveBaseUrls(process.env.PROVIDER_PROXY_URL)));
  }
  if (pathname === '/pdf.worker.mjs') {
    return serveFile(require.resolve('pdfjs-dist/build/pdf.worker.min.mjs'));
  }
  if (!context.buildDirectory) return { status: 404 };
  return serveFile(
    path.join(context.buildDirectory, path.extname(pathname) ? pathname : 'index.html'),
  );
}
