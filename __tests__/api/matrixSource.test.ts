import { gzipSync } from 'node:zlib';
import { buildGeometry, buildParcel } from '../support/builders';
import { buildFeatureCollection, startProviderServer } from '../support/providerServer';

const geometry = buildGeometry({ width: 20, height: 10 });

describe('matrixSource', () => {
  it('reads the compressed lieux-dits of a municipality', async () => {
    const features = ['LE CHAMP DU PUITS', ''].map((nom) => ({ geometry, properties: { nom } }));
    const { sources } = await startProviderServer(() => ({
      headers: { 'Content-Encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ features })),
    }));

    expect(await sources.matrix.listLocalities('10220')).toMatchObject([
      { name: 'Le Champ du Puits' },
      { name: null },
    ]);
  });

  it('returns no lieu-dit for a municipality without the file', async () => {
    const { sources } = await startProviderServer(() => ({ status: 404 }));

    expect(await sources.matrix.listLocalities('10220')).toEqual([]);
  });

  it('measures the fiscal subdivisions of the parcel, in letter order', async () => {
    const { sources, requests } = await startProviderServer(() =>
      buildFeatureCollection(['b', 'a'].map((lettre) => ({ geometry, properties: { lettre } }))),
    );

    const subdivisions = await sources.matrix.listSubdivisions(buildParcel());

    expect(requests[0].params.CQL_FILTER).toContain("idu_parcel='10220000AB0123'");
    expect(subdivisions).toMatchObject([
      { letter: 'a', measuredAreaM2: expect.closeTo(200, 1) },
      { letter: 'b' },
    ]);
  });
});
