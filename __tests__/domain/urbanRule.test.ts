import { selectParcelRules, type UrbanRule } from '../../src/domain/urbanRule';
import { buildGeometry } from '../support/builders';

const PARCEL_GEOMETRY = buildGeometry({ width: 100, height: 20 });
const rule: UrbanRule = {
  kind: 'prescription',
  typeCode: '05',
  label: 'Emplacement réservé',
  detail: null,
};

function buildFeature(x: number, width: number) {
  return { rule, link: null, geometry: buildGeometry({ x, width, height: 20 }) };
}

describe('selectParcelRules', () => {
  it('merges the features of one rule into one share', async () => {
    const rules = await selectParcelRules(PARCEL_GEOMETRY, [
      buildFeature(0, 20),
      buildFeature(10, 20),
    ]);

    expect(rules).toEqual([{ ...rule, share: expect.closeTo(0.3, 3), links: [] }]);
  });

  it('discards a surface that only touches the parcel', async () => {
    expect(await selectParcelRules(PARCEL_GEOMETRY, [buildFeature(99.9, 50)])).toEqual([]);
  });

  it('keeps a rule without a geometry, with each distinct link', async () => {
    const features = ['a', 'b', 'a'].map((name) => ({
      rule,
      link: { kind: 'pdf' as const, url: `https://plan.test/${name}.pdf` },
      geometry: null,
    }));

    expect(await selectParcelRules(PARCEL_GEOMETRY, features)).toEqual([
      { ...rule, share: null, links: [features[0].link, features[1].link] },
    ]);
  });
});
