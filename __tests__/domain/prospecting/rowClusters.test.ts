import type { Diagnostic } from '../../../src/domain/diagnostic';
import type { LatLon } from '../../../src/domain/geo';
import { createRowClusterer } from '../../../src/domain/prospecting/rowClusters';
import { buildDiagnosticRow } from '../../../src/domain/prospecting/rows';

const BOUNDS = { west: 3.8, south: 48.4, east: 3.9, north: 48.5 };
const POINT = { lat: 48.44, lon: 3.84 };

function buildRows(points: (LatLon | null)[]) {
  return points.map((point, index) => {
    const diagnostic = {
      id: `row${index}`,
      address: { houseNumber: '', street: '' },
    } as Diagnostic;
    return buildDiagnosticRow(diagnostic, point && { point, isApproximate: false });
  });
}

/** 5,000 points, about 30 m apart. */
const GRID_POINTS = Array.from({ length: 5000 }, (_, index) => ({
  lat: POINT.lat + Math.floor(index / 100) * 0.0003,
  lon: POINT.lon + (index % 100) * 0.0004,
}));

describe('createRowClusterer', () => {
  it.each([5, 13, 16.5, 20])('shows 5,000 rows with fewer than 100 clusters at zoom %d', (zoom) => {
    const clusters = createRowClusterer(buildRows(GRID_POINTS))(BOUNDS, zoom);

    expect(clusters.length).toBeLessThan(100);
    expect(new Set(clusters.flatMap((cluster) => cluster.listRows())).size).toBe(5000);
  });

  it('separates two rows 30 m apart at street zoom', () => {
    const listClusters = createRowClusterer(buildRows(GRID_POINTS.slice(0, 2)));

    expect(listClusters(BOUNDS, 14)).toHaveLength(1);
    expect(listClusters(BOUNDS, 17)).toHaveLength(2);
  });

  it('lists the rows of one point in list order at the maximum zoom', () => {
    const rows = buildRows(Array(200).fill(POINT));

    const [cluster] = createRowClusterer(rows)(BOUNDS, 20);

    expect(cluster.listRows()).toEqual(rows);
  });

  it('leaves out rows without a position and rows outside the view', () => {
    const rows = buildRows([null, { lat: 43.6, lon: 1.44 }, POINT]);

    expect(createRowClusterer(rows)(BOUNDS, 14).map(({ id }) => id)).toEqual(['row2']);
  });
});
