import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Failure } from '../domain/failure';
import type { LatLon } from '../domain/geo';
import type { Parcel } from '../domain/parcel';

/** `snapRadiusM` lets a point outside every parcel select the nearest one within that distance. */
export type PointLookup = { point: LatLon; origin: 'tap' | 'search'; snapRadiusM: number };

export type Selection =
  | { status: 'none' }
  | { status: 'selected'; parcel: Parcel }
  | { status: 'loading' | 'noParcel' | 'noCoverage'; lookup: PointLookup }
  | { status: 'failed'; lookup: PointLookup; failure: Failure };

export function createSelectionStore(): StoreApi<Selection> {
  return createStore<Selection>(() => ({ status: 'none' }));
}

export function getSelectedParcel(selection: Selection): Parcel | null {
  return selection.status === 'selected' ? selection.parcel : null;
}
