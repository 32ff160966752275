import type { RowPosition } from './rows';
import { isPointInExtent, type SpatialExtent } from './searchExtent';

/** `unlocatedCount` counts the items that are neither inside nor outside for certain. */
export type ExtentSelection<Item> = { items: Item[]; unlocatedCount: number };

export function selectInExtent<Item extends { position: RowPosition | null }>(
  items: Item[],
  extent: SpatialExtent,
): ExtentSelection<Item> {
  return {
    items: items.filter(({ position }) => position && isPointInExtent(position.point, extent)),
    unlocatedCount: items.filter(({ position }) => position === null).length,
  };
}
