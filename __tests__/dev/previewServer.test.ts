import { startServer, type PreviewServer } from '../../dev/preview/server/startServer';

const APP_ORIGIN = 'http://localhost:8081';

let server: PreviewServer;

beforeAll(async () => {
  server = await startServer({ appOrigin: APP_ORIGIN });
});

afterAll(() => server.close());

function postPrintJob(origin: string, body: string) {
  return fetch(`${server.url}/print`, { method: 'POST', headers: { origin }, body });
}

describe('the preview server', () => {
  it('refuses a print job from another origin', async () => {
    const job = JSON.stringify({ html: '<p>Text</p>', orientation: 'portrait' });

    expect((await postPrintJob('http://localhost:9999', job)).status).toBe(403);
  });

  it('refuses a malformed print job', async () => {
    expect((await postPrintJob(APP_ORIGIN, '{')).status).toBe(400);
  });

  it('serves a tile of the requested layer', async () => {
    const response = await fetch(`${server.url}/tiles/plan/6/32/22`);

    expect(await response.text()).toContain('data-layer="plan"');
  });

  it('answers 404 for an unknown layer', async () => {
    expect((await fetch(`${server.url}/tiles/relief/6/32/22`)).status).toBe(404);
  });
});
