import { useMemo } from 'react';
import type { LatLon } from '../../../domain/geo';
import { createRowClusterer, type RowCluster } from '../../../domain/prospecting/rowClusters';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import type { MapMarker } from '../../../platform/mapView';
import type { MapFeatures } from '../../map/mapFeatures';
import { buildSelectionPolygons } from '../../map/selectionPolygons';
import { ClusterMarker, RowMarker } from './Markers';
import type { ResultsCamera } from './useResultsCamera';
import type { RowPreview } from './useRowPreview';

/** Returns the clusters in view, with the previewed row above them. */
export function useResultFeatures(
  rows: ProspectingRow[],
  { visibleBounds, zoom }: ResultsCamera,
  { preview, selectRow, selectCluster }: RowPreview,
): MapFeatures {
  const selectedRow = preview?.row;
  const listClusters = useMemo(() => createRowClusterer(rows), [rows]);
  const clusters = useMemo(
    () => listClusters(visibleBounds, zoom),
    [listClusters, visibleBounds, zoom],
  );
  const polygons = useMemo(
    () =>
      selectedRow?.dataset === 'parcels'
        ? buildSelectionPolygons(selectedRow.id, selectedRow.parcel.geometry)
        : [],
    [selectedRow],
  );

  function buildRowMarker(row: ProspectingRow, point: LatLon): MapMarker {
    const isSelected = row === selectedRow;
    return {
      id: isSelected ? `selected:${row.id}` : row.id,
      point,
      content: <RowMarker row={row} isSelected={isSelected} />,
      onPress: () => selectRow(row),
    };
  }

  function buildClusterMarker(cluster: RowCluster): MapMarker {
    const { id, point, rowCount } = cluster;
    const [singleRow] = rowCount === 1 ? cluster.listRows() : [];
    if (singleRow) return buildRowMarker(singleRow, point);
    return {
      id,
      point,
      content: <ClusterMarker rowCount={rowCount} />,
      onPress: () => selectCluster(cluster),
    };
  }

  const markers = clusters
    .filter((cluster) => cluster.id !== selectedRow?.id)
    .map(buildClusterMarker);
  if (selectedRow?.position) markers.push(buildRowMarker(selectedRow, selectedRow.position.point));
  return { polygons, lines: [], markers };
}
