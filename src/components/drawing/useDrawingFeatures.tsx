import { useMemo } from 'react';
import { applyOpacity, colors, shapeColors } from '../../theme';
import { MapDot } from '../map/MapDot';
import type { MapFeatures } from '../map/mapFeatures';
import { useDrawing } from './useDrawing';

const STROKE_WIDTH = 3;
const VERTEX_DOT = <MapDot color={shapeColors.blue} />;

/** Returns the shape being drawn, in red while its edges cross. */
export function useDrawingFeatures(): Partial<MapFeatures> {
  const { kind, points, measurement } = useDrawing();
  return useMemo(() => {
    const markers = points.map((point, index) => ({
      id: `vertex:${index}`,
      point,
      content: VERTEX_DOT,
    }));
    if (points.length < 2) return { markers };

    const color = measurement.status === 'selfIntersecting' ? shapeColors.red : shapeColors.blue;
    const isClosed = kind === 'polygon' && points.length > 2;
    const path = isClosed ? [...points, ...points.slice(0, 1)] : points;
    const fill = {
      id: 'drawing',
      outline: points,
      holes: [],
      fillColor: applyOpacity(color, 0.35),
      strokeColor: colors.transparent,
      strokeWidth: 0,
    };
    return {
      markers,
      polygons: isClosed ? [fill] : [],
      lines: [
        { id: 'drawing:casing', points: path, color: colors.surface, width: 2 * STROKE_WIDTH },
        { id: 'drawing:stroke', points: path, color, width: STROKE_WIDTH },
      ],
    };
  }, [kind, points, measurement]);
}
