import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  EMPTY_DRAWING,
  measureDrawing,
  type Drawing,
  type DrawingMeasurement,
} from '../../domain/drawing';
import { useServices } from '../../hooks/useServices';

/** Returns the shape being drawn with its live measurement; an empty one outside measure mode. */
export function useDrawing(): Drawing & { measurement: DrawingMeasurement } {
  const drawing = useStore(useServices().stores.drawing) ?? EMPTY_DRAWING;
  return useMemo(() => ({ ...drawing, measurement: measureDrawing(drawing) }), [drawing]);
}
