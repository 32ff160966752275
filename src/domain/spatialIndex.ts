import Flatbush from 'flatbush';
import { splitIntoBatches } from './collections';
import type { Bounds } from './geo';
import { mapInTimeSlices } from './scheduling';

/** Building one tree cannot be interrupted, and this many items fit in a time slice. */
const MAX_ITEMS_PER_TREE = 2500;

/** A search tests every child of a node, so small results come faster than with the default 16. */
export const TREE_NODE_SIZE = 6;

type SpatialIndex<Item> = {
  /** Returns the items whose bounding box overlaps `bounds`. */
  findOverlapping(bounds: Bounds): Item[];
};

export function createSpatialIndex<Item>(
  items: Item[],
  getBounds: (item: Item) => Bounds,
): SpatialIndex<Item> {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return { findOverlapping: () => [] };

  const tree = new Flatbush(items.length, TREE_NODE_SIZE);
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

/** Like `createSpatialIndex`, for more items than can be indexed without yielding. */
export async function createSpatialIndexInTimeSlices<Item>(
  items: Item[],
  getBounds: (item: Item) => Bounds,
  signal?: AbortSignal,
): Promise<SpatialIndex<Item>> {
  const indexes = await mapInTimeSlices(
    splitIntoBatches(items, MAX_ITEMS_PER_TREE),
    (batch) => createSpatialIndex(batch, getBounds),
    signal,
  );
  return {
    findOverlapping(bounds) {
      let matches: Item[] = [];
      for (const index of indexes) matches = matches.concat(index.findOverlapping(bounds));
      return matches;
    },
  };
}
