import Flatbush from 'flatbush';
import type { Bounds } from './geo';

export type SpatialIndex<Item> = {
  /** Returns the items whose bounding box overlaps `bounds`. */
  findOverlapping(bounds: Bounds): Item[];
};

export function createSpatialIndex<Item>(
  items: Item[],
  getBounds: (item: Item) => Bounds,
): SpatialIndex<Item> {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return { findOverlapping: () => [] };

  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = getBounds(item);
    tree.add(west, south, east, north);
  }
  tree.finish();

  return {
    findOverlapping: ({ west, south, east, north }) =>
      tree.search(west, south, east, north).map((index) => items[index] as Item),
  };
}
