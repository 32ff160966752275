import {
  buildGeocoderMatch,
  readUploadedRows,
  startProspectingServer,
} from '../support/prospectingReplies';

const QUERY = { text: '18 RUE HAUTE', inseeCode: '10220' };

it('uploads an address with quotes, commas and line breaks as one cell', async () => {
  const { sources, requests } = await startProspectingServer({});

  await sources.batchGeocoder.geocodeAddresses([{ ...QUERY, text: '"LE CLOS", RUE\r\nÉTROITE' }]);

  expect(await readUploadedRows(requests[0])).toEqual([
    { citycode: '10220', address: 'LE CLOS", RUE ÉTROITE' },
  ]);
});

it.each([{ result_score: 0.49 }, { result_type: 'municipality' }, { result_status: 'skipped' }])(
  'finds no match in a row with %j',
  async (overrides) => {
    const { sources } = await startProspectingServer({ geocoder: [buildGeocoderMatch(overrides)] });

    expect(await sources.batchGeocoder.geocodeAddresses([QUERY])).toEqual([null]);
  },
);

it('reports its progress after each batch of 500', async () => {
  const { sources } = await startProspectingServer({});
  const onProgress = jest.fn();

  await sources.batchGeocoder.geocodeAddresses(Array(1000).fill(QUERY), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('rejects a reply that lacks rows', async () => {
  const { sources } = await startProspectingServer({
    geocoder: () => ({ body: 'address,result_status\r\n' }),
  });

  await expect(sources.batchGeocoder.geocodeAddresses([QUERY])).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

it('rejects when the backend keeps failing on a row', async () => {
  const { sources } = await startProspectingServer({ geocoder: [{ result_status: 'error' }] });

  await expect(sources.batchGeocoder.geocodeAddresses([QUERY])).rejects.toMatchObject({
    kind: 'httpError',
  });
});

it.each(['result_latitude,result_longitude', 'latitude,longitude'])(
  'reads the nearest address from the columns %s',
  async (columns) => {
    const body = `result_status,result_street,${columns}\r\nok,Rue Haute,48.5,3.8`;
    const { sources } = await startProspectingServer({ geocoder: () => ({ body }) });

    const [address] = await sources.batchGeocoder.findNearestAddresses([
      { lat: 48.5001, lon: 3.8 },
    ]);

    expect(address.point).toEqual({ lat: 48.5, lon: 3.8 });
  },
);
