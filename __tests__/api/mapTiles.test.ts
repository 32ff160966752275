import { startProviderServer } from '../support/providerServer';

const PNG_REPLY = { body: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d) };
const TILE = { zoom: 1, x: 1, y: 0 };
const IMAGE_REQUEST = {
  baseMap: 'plan',
  bounds: { west: 0, south: 0, east: 1, north: 1 },
  widthPx: 800,
  heightPx: 800,
};

it('requests a WMTS tile by matrix, column and row', async () => {
  const { sources, requests } = await startProviderServer(() => PNG_REPLY);

  await sources.tiles.fetchTile('satellite', { zoom: 6, x: 32, y: 22 });

  expect(requests[0].params).toMatchObject({
    LAYER: 'ORTHOIMAGERY.ORTHOPHOTOS',
    TILEMATRIX: '6',
    TILECOL: '32',
    TILEROW: '22',
  });
});

it('requests a WMS tile by its Web Mercator extent', async () => {
  const { sources, requests } = await startProviderServer(() => PNG_REPLY);

  await sources.tiles.fetchTile('cadastreOutlines', { zoom: 2, x: 2, y: 1 });

  expect(requests[0].params.BBOX).toBe('0.000,0.000,10018754.171,10018754.171');
});

it('treats a 404 as outside the coverage', async () => {
  const { sources } = await startProviderServer(() => ({
    status: 404,
    body: '<ExceptionReport/>',
  }));

  await expect(sources.tiles.fetchTile('satellite', TILE)).resolves.toBeNull();
});

it('rejects XML served in place of an image', async () => {
  const { sources } = await startProviderServer(() => ({ body: '<ServiceExceptionReport/>' }));

  await expect(sources.tiles.fetchMapImage(IMAGE_REQUEST)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

it('retries the transient 400 of the raster WMS', async () => {
  const { sources } = await startProviderServer((_request, index) =>
    index === 0 ? { status: 400 } : PNG_REPLY,
  );

  await expect(sources.tiles.fetchMapImage(IMAGE_REQUEST)).resolves.toMatchObject({
    mimeType: 'image/png',
  });
});
