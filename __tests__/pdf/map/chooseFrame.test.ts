import { chooseFrame } from '../../../src/pdf/map/chooseFrame';
import { buildCorners, buildGeometry, buildShape } from '../../support/builders';

/** The figure is 186 mm wide, so it is square. */
const OPTIONS = { heightMm: 186 };
const HOUSE_PLOT = buildGeometry({ width: 30, height: 20 });

it.each([
  [30, 500],
  [90, 1000],
  [600, 5000],
  [3000, 25_000],
])('fits a parcel %d m wide with its surroundings at 1:%d', (width, expectedScale) => {
  expect(chooseFrame(buildGeometry({ width, height: 20 }), [], OPTIONS).scale).toBe(expectedScale);
});

it('widens the frame for a nearby shape', () => {
  const shape = buildShape({ points: buildCorners({ x: 120, width: 20, height: 10 }) });

  expect(chooseFrame(HOUSE_PLOT, [shape], OPTIONS).scale).toBe(1000);
});

it('ignores a distant shape', () => {
  const shape = buildShape({ points: buildCorners({ x: 5000, width: 20, height: 10 }) });

  expect(chooseFrame(HOUSE_PLOT, [shape], OPTIONS).scale).toBe(500);
});
