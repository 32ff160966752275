import { createHttpClient } from '../../src/api/httpClient';
import { createWfsClient, type WfsLayer } from '../../src/api/wfsClient';
import { getCqlFilter } from '../support/prospectingReplies';
import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

const LAYER: WfsLayer<unknown> = {
  source: 'cadastre',
  typeName: 'test:layer',
  propertyNames: ['gid'],
  sortBy: 'gid',
  parseFeature: (feature) => feature.id ?? null,
};

function buildFeatures(count: number) {
  return Array.from({ length: count }, (_, id) => ({ id }));
}

async function startClient(replies) {
  const { baseUrls, requests } = await startProviderServer((_, index) => replies[index]);
  return { requests, wfs: createWfsClient(createHttpClient({ baseUrls, isOnline: () => true })) };
}

it.each([5002, 'unknown'])('reads every page when numberMatched is %s', async (numberMatched) => {
  const { wfs, requests } = await startClient(
    [5000, 2].map((count) => buildFeatureCollection(buildFeatures(count), numberMatched)),
  );

  const { records } = await wfs.listFeatures(LAYER, 'a=1', { maxCount: 6000 });

  expect(records).toHaveLength(5002);
  expect(requests[1].params).toMatchObject({ STARTINDEX: '5000', SORTBY: 'gid' });
});

it('rejects with the match count above maxCount', async () => {
  const { wfs } = await startClient([buildFeatureCollection(buildFeatures(1), 5001)]);

  await expect(wfs.listFeatures(LAYER, 'a=1')).rejects.toMatchObject({
    name: 'ResultLimitError',
    matchCount: 5001,
  });
});

it('rejects when the pages end before the reported total', async () => {
  const { wfs } = await startClient([
    buildFeatureCollection(buildFeatures(2), 3),
    buildFeatureCollection([], 3),
  ]);

  await expect(wfs.listFeatures(LAYER, 'a=1')).rejects.toMatchObject({ kind: 'invalidResponse' });
});

it('rejects an XML exception sent with status 200', async () => {
  const { wfs } = await startClient([{ body: '<ows:ExceptionReport/>' }]);

  await expect(wfs.listFeatures(LAYER, 'a=1')).rejects.toMatchObject({ kind: 'invalidResponse' });
});

it('skips and counts malformed features', async () => {
  const { wfs } = await startClient([buildFeatureCollection([{ id: 7 }, {}, null])]);

  expect(await wfs.listFeatures(LAYER, 'a=1')).toEqual({ records: [7], skippedCount: 2 });
});

it.each([
  [5000, undefined],
  [5001, 'gid'],
])(
  'sorts only a query that can need a second page: maxCount %d',
  async (maxCount, expectedSortBy) => {
    const { wfs, requests } = await startClient([buildFeatureCollection([])]);

    await wfs.listFeatures(LAYER, 'a=1', { maxCount });

    expect(requests[0].params.SORTBY).toBe(expectedSortBy);
  },
);

it.each([
  ["BBOX(geom,2,48,2.5,48.5,'EPSG:4326')", 'GET'],
  ['INTERSECTS(geom,SRID=4326;POINT(2 48.5))', 'POST'],
])('sends the short filter %s by %s', async (filter, expectedMethod) => {
  const { wfs, requests } = await startClient([buildFeatureCollection([])]);

  await wfs.listFeatures(LAYER, filter);

  expect(requests).toMatchObject([{ method: expectedMethod, params: { CQL_FILTER: filter } }]);
});

it('sends a long filter in a POST body', async () => {
  const { wfs, requests } = await startClient([buildFeatureCollection([])]);
  const filter = `a='${'x'.repeat(3000)}'`;

  await wfs.listFeatures(LAYER, filter);

  expect([requests[0].method, getCqlFilter(requests[0])]).toEqual(['POST', filter]);
});

it('refuses a filter that the service would ignore for its size', async () => {
  const { wfs } = await startClient([]);

  await expect(wfs.listFeatures(LAYER, 'x'.repeat(2 * 1024 * 1024))).rejects.toThrow(RangeError);
});

it('counts with a page of one feature', async () => {
  const { wfs, requests } = await startClient([buildFeatureCollection(buildFeatures(1), 10_407)]);

  expect(await wfs.countFeatures(LAYER, 'a=1')).toBe(10_407);
  expect(requests[0].params.COUNT).toBe('1');
});
