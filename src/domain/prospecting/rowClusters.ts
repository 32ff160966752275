import Supercluster from 'supercluster';
import { isPointInBounds } from '../bounds';
import type { Bounds, LatLon } from '../geo';
import { TILE_SIZE_PX } from '../webMercator';
import type { ProspectingRow } from './rows';

/** From this zoom, clusters no longer split. */
export const MAX_CLUSTER_ZOOM = 19;
/** With the marker of the previewed row, the map stays under 100 marker views. */
const MAX_CLUSTER_COUNT = 98;
/** From this zoom, parcels are legible, and rows only merge when their markers would overlap. */
const DETAIL_ZOOM = 17;
/** In points. */
const CLUSTER_RADII = { overview: 48, detail: 18 };

/** One row, or several that are too close to draw apart. */
export type RowCluster = {
  /** Changes with `rowCount` and `point`. */
  id: string;
  point: LatLon;
  rowCount: number;
  /** Returns the rows in list order. */
  listRows(): ProspectingRow[];
};

type RowProperties = { row: ProspectingRow; rowIndex: number };
type ClusterIndex = Supercluster<RowProperties>;

function toPointFeatures(rows: ProspectingRow[]): Supercluster.PointFeature<RowProperties>[] {
  return rows.flatMap((row, rowIndex) => {
    if (!row.position) return [];
    const { lat, lon } = row.position.point;
    return {
      type: 'Feature',
      properties: { row, rowIndex },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    };
  });
}

function queryClusters(index: ClusterIndex, bounds: Bounds, zoom: number): RowCluster[] {
  const { west, south, east, north } = bounds;
  return index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const point = { lat, lon };
    if (!('cluster' in properties)) {
      return { id: properties.row.id, point, rowCount: 1, listRows: () => [properties.row] };
    }
    return {
      id: `${properties.point_count}@${lat},${lon}`,
      point,
      rowCount: properties.point_count,
      listRows: () =>
        index
          .getLeaves(properties.cluster_id, Infinity)
          .sort((first, second) => first.properties.rowIndex - second.properties.rowIndex)
          .map((leaf) => leaf.properties.row),
    };
  });
}

function buildIndex(rows: ProspectingRow[], level: number, radius: number): ClusterIndex {
  const options = { radius, extent: TILE_SIZE_PX, minZoom: level, maxZoom: level };
  return new Supercluster<RowProperties>(options).load(toPointFeatures(rows));
}

/**
 * Returns a function that lists the clusters of a view. Without a JIT, indexing 5,000 rows for every
 * zoom level blocks for about 200 ms. An overview level is therefore indexed on first use, and a
 * detail level only for the rows in view.
 */
export function createRowClusterer(
  rows: ProspectingRow[],
): (bounds: Bounds, zoom: number) => RowCluster[] {
  const overviewIndexes = new Map<number, ClusterIndex>();

  function getIndex(bounds: Bounds, level: number): ClusterIndex {
    if (level >= DETAIL_ZOOM) {
      const rowsInView = rows.filter(
        ({ position }) => position && isPointInBounds(position.point, bounds),
      );
      return buildIndex(rowsInView, level, CLUSTER_RADII.detail);
    }
    const index = overviewIndexes.get(level) ?? buildIndex(rows, level, CLUSTER_RADII.overview);
    overviewIndexes.set(level, index);
    return index;
  }

  return function listClusters(bounds, zoom): RowCluster[] {
    const level = Math.max(0, Math.min(Math.floor(zoom), MAX_CLUSTER_ZOOM));
    const clusters = queryClusters(getIndex(bounds, level), bounds, level);
    return clusters.length > MAX_CLUSTER_COUNT ? listClusters(bounds, level - 1) : clusters;
  };
}

/** Returns the rows that share the position of `row`, such as the flats of one building. */
export function listRowsAtSamePoint(rows: ProspectingRow[], row: ProspectingRow): ProspectingRow[] {
  if (!row.position) return [row];
  const { lat, lon } = row.position.point;
  return rows.filter(({ position }) => position?.point.lat === lat && position.point.lon === lon);
}
