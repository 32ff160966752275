import { findParcelAt } from '../../src/domain/findParcelAt';
import { buildGeometry, buildParcel, buildRing, offsetPoint } from '../support/builders';

const smallParcel = buildParcel({ geometry: buildGeometry({ width: 10, height: 10 }) });
const largeParcel = buildParcel({ geometry: buildGeometry({ x: 20, width: 300, height: 10 }) });
const parcels = [smallParcel, largeParcel];

it('returns the parcel that contains the point', () => {
  expect(findParcelAt(parcels, offsetPoint(5, 5), 0)).toBe(smallParcel);
});

it('finds nothing on a road without a snap radius', () => {
  expect(findParcelAt(parcels, offsetPoint(18, 5), 0)).toBeNull();
});

it('snaps to the nearest boundary, not to the nearest centre', () => {
  expect(findParcelAt(parcels, offsetPoint(18, 5), 20)).toBe(largeParcel);
});

it('does not snap beyond the radius', () => {
  expect(findParcelAt(parcels, offsetPoint(5, 31), 20)).toBeNull();
});

it('finds nothing inside a hole', () => {
  const rings = [
    buildRing({ width: 30, height: 30 }),
    buildRing({ x: 10, y: 10, width: 10, height: 10 }),
  ];
  const parcel = buildParcel({ geometry: { type: 'MultiPolygon', coordinates: [rings] } });

  expect(findParcelAt([parcel], offsetPoint(15, 15), 0)).toBeNull();
});
