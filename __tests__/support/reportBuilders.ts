import type { TransactionRow } from '../../src/domain/transaction';
import type { Zone } from '../../src/domain/zone';
import { buildGeometry, ORIGIN } from './builders';

/** A 100 m² house on the default parcel, sold for 200,000 €. */
export function buildTransactionRow(overrides: Partial<TransactionRow> = {}): TransactionRow {
  return {
    transactionId: '2025-1',
    date: '2025-03-12',
    kind: 'sale',
    price: 200_000,
    parcelId: '10220000AB0123',
    point: ORIGIN,
    address: '14 Rue des Tilleuls',
    municipality: 'Valmery',
    premisesType: 'house',
    builtSurfaceM2: 100,
    landUse: null,
    ...overrides,
  };
}

/** A zone that covers the default parcel. */
export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    kind: 'zone',
    type: 'U',
    code: 'UB',
    label: null,
    planId: 'plan-1',
    regulationLink: null,
    geometry: buildGeometry({ x: -100, y: -100, width: 300, height: 300 }),
    ...overrides,
  };
}
