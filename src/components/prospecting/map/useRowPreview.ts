import { useState } from 'react';
import {
  listRowsAtSamePoint,
  MAX_CLUSTER_ZOOM,
  type RowCluster,
} from '../../../domain/prospecting/rowClusters';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { usePlatform } from '../../../hooks/usePlatform';
import type { ResultsCamera } from './useResultsCamera';

/** With `group`, the rows of one marker, previous and next stay within it. */
type Preview = { row: ProspectingRow; group: ProspectingRow[] | null };

export type RowPreview = {
  preview: Preview | null;
  /** Previews the previous or next row. */
  stepToRow: (row: ProspectingRow) => void;
  /** Previews the row of a tapped marker, grouped with any other row at its point. */
  selectRow: (row: ProspectingRow) => void;
  /** Zooms in, or previews the cluster's rows when zooming cannot separate them. */
  selectCluster: (cluster: RowCluster) => void;
  closePreview: () => void;
};

export function useRowPreview(
  rows: ProspectingRow[],
  initialRow: ProspectingRow | null,
  camera: ResultsCamera,
): RowPreview {
  const platform = usePlatform();
  const [preview, setPreview] = useState<Preview | null>(
    initialRow && { row: initialRow, group: null },
  );

  function openPreview(row: ProspectingRow, group: ProspectingRow[]): void {
    platform.playHaptic('selection');
    setPreview({ row, group: group.length > 1 ? group : null });
    camera.keepRowAboveCard(row);
  }

  return {
    preview,
    closePreview: () => setPreview(null),
    selectRow: (row) => openPreview(row, listRowsAtSamePoint(rows, row)),

    stepToRow(row) {
      setPreview({ row, group: preview?.group ?? null });
      camera.showRow(row);
    },

    selectCluster(cluster) {
      const group = cluster.listRows();
      const [firstRow] = group;
      if (!firstRow) return;
      const isOnePoint = listRowsAtSamePoint(group, firstRow).length === group.length;
      if (isOnePoint || camera.zoom >= MAX_CLUSTER_ZOOM) openPreview(firstRow, group);
      else camera.zoomToRows(group);
    },
  };
}
