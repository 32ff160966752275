import { mapInTimeSlices } from '../scheduling';
import type { RowPosition } from './rows';
import { isPointInExtent, type SpatialExtent } from './searchExtent';

/** `unlocatedCount` counts the items that are neither inside nor outside for certain. */
export type ExtentSelection<Item> = { items: Item[]; unlocatedCount: number };

export async function selectInExtent<Item extends { position: RowPosition | null }>(
  items: Item[],
  extent: SpatialExtent,
  signal?: AbortSignal,
): Promise<ExtentSelection<Item>> {
  const insideFlags = await mapInTimeSlices(
    items,
    ({ position }) => position !== null && isPointInExtent(position.point, extent),
    signal,
  );
  return {
    items: items.filter((_, index) => insideFlags[index]),
    unlocatedCount: items.filter(({ position }) => position === null).length,
  };
}
