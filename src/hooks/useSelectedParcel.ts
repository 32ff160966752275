import { useStore } from 'zustand';
import type { Parcel } from '../domain/parcel';
import { getSelectedParcel } from '../storage/selectionStore';
import { useServices } from './useServices';

export function useSelectedParcel(): Parcel | null {
  return useStore(useServices().stores.selection, getSelectedParcel);
}
