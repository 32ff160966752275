import { groupTransactions } from '../../src/domain/groupTransactions';
import {
  computeFootprintByKind,
  findLastSaleLandUse,
  findLocalityName,
} from '../../src/domain/matrix';
import { buildGeometry, buildParcel } from '../support/builders';
import { buildTransactionRow } from '../support/reportBuilders';

const parcel = buildParcel();

it('names the lieu-dit that contains the parcel', () => {
  const localities = [
    { name: 'Les Vignes', geometry: buildGeometry({ x: 30, width: 100, height: 100 }) },
    { name: 'Le Village', geometry: buildGeometry({ x: -70, width: 100, height: 100 }) },
  ];

  expect(findLocalityName(parcel.geometry, localities)).toBe('Le Village');
});

it('splits the footprint inside the parcel by building kind', () => {
  const footprint = computeFootprintByKind(parcel.geometry, [
    { kind: 'permanent', geometry: buildGeometry({ x: -10, width: 20, height: 10 }) },
    { kind: 'light', geometry: buildGeometry({ x: 20, width: 4, height: 5 }) },
  ]);

  expect(footprint).toEqual({
    totalM2: expect.closeTo(120, 0),
    permanentM2: expect.closeTo(100, 0),
    lightM2: expect.closeTo(20, 0),
  });
});

it('takes the land use of this parcel alone, from the latest sale that states it', async () => {
  const garden = { code: 'J', label: 'Jardins', areaM2: 600 };
  const transactions = await groupTransactions([
    buildTransactionRow({ transactionId: 'withoutLandUse', date: '2026-01-01' }),
    buildTransactionRow({ parcelId: 'other', landUse: { code: 'T', label: 'Terres', areaM2: 90 } }),
    buildTransactionRow({ landUse: garden }),
  ]);

  const landUse = findLastSaleLandUse(
    { status: 'covered', transactions, skippedCount: 0 },
    parcel.id,
  );

  expect(landUse).toEqual({ status: 'known', date: '2025-03-12', landUses: [garden] });
});
