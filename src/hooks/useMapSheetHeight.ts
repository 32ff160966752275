import { useStore } from 'zustand';
import { getMapSheetHeight } from '../config/mapLayout';
import { useServices } from './useServices';

export function useMapSheetHeight(): number {
  return useStore(useServices().stores.map, (map) => getMapSheetHeight(map.viewportSize.height));
}
