import { EMPTY_DRAWING, MAX_POINT_COUNT, measureDrawing, type Drawing } from '../../domain/drawing';
import type { LatLon } from '../../domain/geo';
import type { Shape, ShapeKind } from '../../domain/shape';
import type { ServiceContext } from '../serviceContext';

export type ShapeStyle = Pick<Shape, 'legend' | 'color'>;
type ShapeChanges = Partial<ShapeStyle & Pick<Shape, 'visible' | 'includeInDocs'>>;

export type DrawingService = {
  startDrawing(): void;
  stopDrawing(): void;
  /** Keeps the points already placed. */
  setKind(kind: ShapeKind): void;
  addPoint(point: LatLon): 'added' | 'limitReached';
  undoPoint(): void;
  /** Saves the drawing, which must be complete, and ends measure mode. A failed save keeps it. */
  finishDrawing(style: ShapeStyle): Promise<Shape>;
  updateShape(id: string, changes: ShapeChanges): Promise<void>;
  deleteShape(id: string): Promise<void>;
};

export function createDrawingService({ stores, platform }: ServiceContext): DrawingService {
  function updateDrawing(getChanges: (drawing: Drawing) => Partial<Drawing>): void {
    stores.drawing.setState((drawing) => drawing && { ...drawing, ...getChanges(drawing) }, true);
  }

  function stopDrawing(): void {
    stores.drawing.setState(null, true);
  }

  function buildShape(style: ShapeStyle): Shape {
    const drawing = stores.drawing.getState();
    const measurement = drawing && measureDrawing(drawing);
    if (!measurement || !('points' in measurement)) {
      throw new RangeError(`drawing must be complete, received status ${measurement?.status}`);
    }
    return {
      ...style,
      id: platform.createUuid(),
      kind: measurement.status,
      points: measurement.points,
      valueSI: measurement.status === 'polygon' ? measurement.areaM2 : measurement.lengthM,
      visible: true,
      includeInDocs: true,
      createdAt: new Date().toISOString(),
    };
  }

  return {
    startDrawing: () => stores.drawing.setState(EMPTY_DRAWING, true),
    stopDrawing,
    setKind: (kind) => updateDrawing(() => ({ kind })),
    undoPoint: () => updateDrawing(({ points }) => ({ points: points.slice(0, -1) })),

    addPoint(point) {
      const pointCount = stores.drawing.getState()?.points.length ?? 0;
      if (pointCount >= MAX_POINT_COUNT) return 'limitReached';
      updateDrawing(({ points }) => ({ points: [...points, point] }));
      platform.playHaptic('selection');
      return 'added';
    },

    async finishDrawing(style) {
      const shape = buildShape(style);
      await stores.shapes.update((shapes) => [shape, ...shapes]);
      stopDrawing();
      return shape;
    },

    updateShape: (id, changes) =>
      stores.shapes.update((shapes) =>
        shapes.map((shape) => (shape.id === id ? { ...shape, ...changes } : shape)),
      ),

    deleteShape: (id) =>
      stores.shapes.update((shapes) => shapes.filter((shape) => shape.id !== id)),
  };
}
