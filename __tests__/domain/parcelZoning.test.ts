import { computeParcelZoning } from '../../src/domain/parcelZoning';
import { buildGeometry, buildRing } from '../support/builders';
import { buildZone } from '../support/reportBuilders';

const PARCEL_GEOMETRY = buildGeometry({ width: 100, height: 20 });

/** A zone that spans the height of the parcel, from `x` to `x + width`. */
function buildStrip(code: string, x: number, width: number) {
  return buildZone({ code, geometry: buildGeometry({ x, y: -50, width, height: 500 }) });
}

function matchShare(code: string, share: number) {
  return { zone: { code }, share: expect.closeTo(share, 3) };
}

describe('computeParcelZoning', () => {
  it('merges the polygons of one zone, and puts the largest share first', async () => {
    const zones = [buildStrip('UA', 30, 40), buildStrip('UB', -50, 80), buildStrip('UB', 70, 90)];

    expect(await computeParcelZoning(PARCEL_GEOMETRY, zones)).toMatchObject({
      status: 'localPlan',
      shares: [matchShare('UB', 0.6), matchShare('UA', 0.4)],
      unzonedShare: 0,
    });
  });

  it('discards a neighbouring zone that overlaps by 30 cm', async () => {
    const zones = [buildStrip('N', -50, 50.3), buildStrip('UB', 0.3, 200)];

    expect(await computeParcelZoning(PARCEL_GEOMETRY, zones)).toMatchObject({
      shares: [{ zone: { code: 'UB' } }],
    });
  });

  it('keeps 800 m² of a zone on a parcel of 10 ha', async () => {
    const geometry = buildGeometry({ width: 1000, height: 100 });
    const zones = [buildStrip('UB', -50, 58), buildStrip('A', 8, 2000)];

    expect(await computeParcelZoning(geometry, zones)).toMatchObject({
      shares: [matchShare('A', 0.992), matchShare('UB', 0.008)],
    });
  });

  it('reports the share that no zone covers', async () => {
    const zoning = await computeParcelZoning(PARCEL_GEOMETRY, [buildStrip('A', -50, 60)]);

    expect(zoning).toMatchObject({ unzonedShare: expect.closeTo(0.9, 3) });
  });

  it('finds no zoning for a parcel inside a hole of the zone', async () => {
    const zone = buildZone();
    zone.geometry.coordinates[0].push(buildRing({ x: -20, y: -20, width: 150, height: 80 }));

    expect(await computeParcelZoning(PARCEL_GEOMETRY, [zone])).toBeNull();
  });

  it('recognises a carte communale by its sectors', async () => {
    const sector = { ...buildZone(), kind: 'sector', type: 'open' } as const;

    expect(await computeParcelZoning(PARCEL_GEOMETRY, [sector])).toMatchObject({
      status: 'carteCommunale',
    });
  });
});
