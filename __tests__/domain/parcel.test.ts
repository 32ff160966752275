import { getParcelArea } from '../../src/domain/parcel';
import { buildGeometry, buildParcel, buildRing } from '../support/builders';

it('prefers the registered area to the drawn one', () => {
  expect(getParcelArea(buildParcel({ registeredAreaM2: 153 }))).toEqual({
    areaM2: 153,
    origin: 'registered',
  });
});

it('measures every part when no area is registered', () => {
  const geometry = buildGeometry({ width: 10, height: 10 }, { x: 50, width: 20, height: 10 });

  const area = getParcelArea(buildParcel({ registeredAreaM2: null, geometry }));

  expect(area).toEqual({ areaM2: expect.closeTo(300, 1), origin: 'measured' });
});

it('excludes a hole from the measured area', () => {
  const rings = [
    buildRing({ width: 30, height: 30 }),
    buildRing({ x: 10, y: 10, width: 10, height: 10 }),
  ];
  const geometry = { type: 'MultiPolygon', coordinates: [rings] };

  expect(getParcelArea(buildParcel({ registeredAreaM2: null, geometry })).areaM2).toBeCloseTo(
    800,
    1,
  );
});
