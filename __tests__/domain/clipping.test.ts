import { computeCoveredArea, computeCoveredShare } from '../../src/domain/clipping';
import { buildGeometry, buildRing } from '../support/builders';

const subject = buildGeometry({ width: 30, height: 20 });

it('counts only the part of a clip inside the subject', () => {
  expect(
    computeCoveredArea(subject, [buildGeometry({ x: 25, width: 10, height: 10 })]),
  ).toBeCloseTo(50, 0);
});

it('counts the overlap of two clips once, whatever their winding', () => {
  const clips = [0, 5].map((x) => buildGeometry({ x, width: 10, height: 10 }));
  clips[1].coordinates[0][0].reverse();

  expect(computeCoveredArea(subject, clips)).toBeCloseTo(150, 0);
});

it('excludes the hole of a clip', () => {
  const clip = buildGeometry({ width: 10, height: 10 });
  clip.coordinates[0].push(buildRing({ x: 2, y: 2, width: 5, height: 4 }));

  expect(computeCoveredArea(subject, [clip])).toBeCloseTo(80, 0);
});

it('computes the share over every part of the subject', () => {
  const parts = buildGeometry({ width: 10, height: 10 }, { x: 50, width: 30, height: 10 });

  expect(computeCoveredShare(parts, [subject])).toBeCloseTo(0.25, 2);
});
