import { computeBuiltFootprint, type Building } from '../../src/domain/building';
import { buildGeometry } from '../support/builders';

const [westParcel, eastParcel] = [0, 30].map((x) => buildGeometry({ x, width: 30, height: 20 }));

function buildBuilding(x: number): Building {
  return { kind: 'permanent', geometry: buildGeometry({ x, width: 10, height: 10 }) };
}

it('splits a building between the parcels that it spans', () => {
  const footprintsM2 = [westParcel, eastParcel].map((parcel) =>
    computeBuiltFootprint(parcel, [buildBuilding(27)]),
  );

  expect(footprintsM2.map(Math.round)).toEqual([30, 70]);
});

it('counts an overlap under 5 m² as no footprint', () => {
  expect(computeBuiltFootprint(westParcel, [buildBuilding(29.6)])).toBe(0);
});

it('adds up adjoining buildings', () => {
  expect(computeBuiltFootprint(westParcel, [buildBuilding(0), buildBuilding(10)])).toBeCloseTo(
    200,
    0,
  );
});

it('counts the ground under overlapping buildings once', () => {
  expect(computeBuiltFootprint(westParcel, [buildBuilding(0), buildBuilding(5)])).toBeCloseTo(
    150,
    0,
  );
});
