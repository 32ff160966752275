import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { getBoundsCenter, getPathBounds, isPointInBounds } from '../../domain/bounds';
import type { Bounds } from '../../domain/geo';
import type { Shape } from '../../domain/shape';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { MapMarker } from '../../platform/mapView';
import { applyOpacity, shapeColors } from '../../theme';
import { mergeMapFeatures, type MapFeatures } from '../map/mapFeatures';
import { ShapeLabel } from './ShapeLabel';

const STROKE_WIDTH = 3;
/** Each label is a native marker view, so their number is limited. */
const MAX_LABEL_COUNT = 20;
/** A shape that spans less of the view than this would be hidden by its label. */
const MIN_LABELLED_VIEW_SHARE = 0.12;

type Label = { marker: MapMarker; shapeBounds: Bounds };

function buildOutline({ id, kind, points, color: colorName }: Shape): Partial<MapFeatures> {
  const color = shapeColors[colorName];
  if (kind === 'line') return { lines: [{ id, points, color, width: STROKE_WIDTH }] };
  const fillColor = applyOpacity(color, 0.3);
  return {
    polygons: [
      { id, outline: points, holes: [], fillColor, strokeColor: color, strokeWidth: STROKE_WIDTH },
    ],
  };
}

function buildLabel(shape: Shape, text: string): Label {
  const shapeBounds = getPathBounds(shape.points);
  const marker = {
    id: `${shape.id}:${text}`,
    point: getBoundsCenter(shapeBounds),
    content: <ShapeLabel text={text} />,
  };
  return { marker, shapeBounds };
}

function isLabelVisible({ marker, shapeBounds }: Label, view: Bounds): boolean {
  const viewShare = Math.max(
    (shapeBounds.east - shapeBounds.west) / (view.east - view.west),
    (shapeBounds.north - shapeBounds.south) / (view.north - view.south),
  );
  return viewShare >= MIN_LABELLED_VIEW_SHARE && isPointInBounds(marker.point, view);
}

/** Returns the saved shapes that are not hidden, with the measurements of those in view. */
export function useShapeFeatures(): MapFeatures {
  const { formatShapeValue } = useLocalization();
  const { stores } = useServices();
  const shapes = useStore(stores.shapes);
  const { outlines, labels } = useMemo(() => {
    const visibleShapes = shapes.filter((shape) => shape.visible);
    return {
      outlines: mergeMapFeatures(visibleShapes.map(buildOutline)),
      labels: visibleShapes.map((shape) => buildLabel(shape, formatShapeValue(shape))),
    };
  }, [shapes, formatShapeValue]);

  const markers = useStore(
    stores.map,
    useShallow(({ visibleBounds }) =>
      labels
        .filter((label) => isLabelVisible(label, visibleBounds))
        .slice(0, MAX_LABEL_COUNT)
        .map((label) => label.marker),
    ),
  );
  return { ...outlines, markers };
}
