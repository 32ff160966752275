import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  getGeometryBounds,
  getPathBounds,
  getPointBounds,
  getBoundsCenter,
} from '../../../domain/bounds';
import type { Bounds } from '../../../domain/geo';
import { MAX_CLUSTER_ZOOM } from '../../../domain/prospecting/rowClusters';
import type { ProspectingRow } from '../../../domain/prospecting/rows';
import { frameBounds, getZoom, isFramed } from '../../../domain/viewport';
import { useServices } from '../../../hooks/useServices';

/** Close enough to read a parcel, with the neighbouring results in view. */
const ROW_ZOOM = 17.5;
/** The space of the bar above, and of the controls below, in points. */
const CONTROLS_PADDING = { top: 92, bottom: 140, horizontal: 40 };
const CARD_HEIGHT_RATIO = 0.5;
const CARD_MARGIN = 32;

export type ResultsCamera = {
  targetBounds: Bounds;
  visibleBounds: Bounds;
  zoom: number;
  /** The height that framing leaves to the preview card, in points. */
  maxCardHeight: number;
  setVisibleBounds: (bounds: Bounds) => void;
  showAllRows: () => void;
  /** Centres `row` above the card. */
  showRow: (row: ProspectingRow) => void;
  /** Moves only when the card would hide `row`, and never zooms in. */
  keepRowAboveCard: (row: ProspectingRow) => void;
  /** Frames `clusterRows`, at least one zoom level closer. */
  zoomToRows: (clusterRows: ProspectingRow[]) => void;
};

function getRowBounds(row: ProspectingRow): Bounds | null {
  if (row.dataset === 'parcels') return getGeometryBounds(row.parcel.geometry);
  return row.position && getPointBounds(row.position.point);
}

/** Opens on `initialRow`, or on every row. The map has the size of the home map. */
export function useResultsCamera(
  rows: ProspectingRow[],
  initialRow: ProspectingRow | null,
): ResultsCamera {
  const { stores } = useServices();
  const insets = useSafeAreaInsets();
  const viewport = useStore(stores.map, (state) => state.viewportSize);
  const maxCardHeight = viewport.height * CARD_HEIGHT_RATIO;
  const padding = {
    ...CONTROLS_PADDING,
    top: insets.top + CONTROLS_PADDING.top,
    bottom: insets.bottom + CONTROLS_PADDING.bottom,
  };
  const cardPadding = { ...padding, bottom: insets.bottom + maxCardHeight + CARD_MARGIN };

  function frameRows(targetRows: ProspectingRow[], maxZoom: number): Bounds {
    const points = targetRows.flatMap(({ position }) => position?.point ?? []);
    if (points.length === 0) return stores.map.getState().visibleBounds;
    return frameBounds(getPathBounds(points), viewport, padding, maxZoom);
  }

  const [targetBounds, setTargetBounds] = useState(() => {
    const rowBounds = initialRow && getRowBounds(initialRow);
    return rowBounds
      ? frameBounds(rowBounds, viewport, cardPadding, ROW_ZOOM)
      : frameRows(rows, ROW_ZOOM);
  });
  const [visibleBounds, setVisibleBounds] = useState(targetBounds);
  const zoom = getZoom(visibleBounds, viewport.width);

  function moveCamera(bounds: Bounds): void {
    setTargetBounds(bounds);
    // iOS can omit the event that reports the end of a commanded movement.
    setVisibleBounds(bounds);
  }

  return {
    targetBounds,
    visibleBounds,
    zoom,
    maxCardHeight,
    setVisibleBounds,
    showAllRows: () => moveCamera(frameRows(rows, ROW_ZOOM)),

    showRow(row) {
      const bounds = getRowBounds(row);
      if (bounds) moveCamera(frameBounds(bounds, viewport, cardPadding, Math.max(zoom, ROW_ZOOM)));
    },

    keepRowAboveCard(row) {
      const bounds = getRowBounds(row);
      if (!bounds || isFramed(bounds, visibleBounds, viewport, cardPadding)) return;
      moveCamera(frameBounds(bounds, viewport, cardPadding, zoom));
    },

    zoomToRows(clusterRows) {
      // The extra half level keeps a rounded camera position from stopping just short.
      const bounds = frameRows(clusterRows, MAX_CLUSTER_ZOOM + 0.5);
      const center = getPointBounds(getBoundsCenter(bounds));
      const isZoomIncreased = getZoom(bounds, viewport.width) >= zoom + 1;
      moveCamera(isZoomIncreased ? bounds : frameBounds(center, viewport, padding, zoom + 1));
    },
  };
}
