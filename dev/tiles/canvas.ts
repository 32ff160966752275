import { areBoundsOverlapping, expandBounds, getBoundsSize } from '../../src/domain/bounds';
import {
  toLatLon,
  type Bounds,
  type LatLon,
  type MultiPolygon,
  type PlanarPoint,
} from '../../src/domain/geo';
import { getZoom } from '../../src/domain/viewport';
import {
  getTileBounds,
  projectBounds,
  projectToMercator,
  TILE_SIZE_PX,
  type TileCoordinate,
} from '../../src/domain/webMercator';

export type MapFrame = { bounds: Bounds; widthPx: number; heightPx: number };

/** Converts ground coordinates to the pixels of one image. */
export type Canvas = MapFrame & {
  zoom: number;
  pixelsPerMeter: number;
  /** Textures are anchored here, so that they continue from one tile to the next. */
  textureOrigin: PlanarPoint;
  /** `bounds` with room for the strokes, shadows and labels of features just outside. */
  paddedBounds: Bounds;
  isVisible(bounds: Bounds): boolean;
  projectPoint(point: LatLon): PlanarPoint;
  traceLine(points: LatLon[]): string;
  traceGeometry(geometry: MultiPolygon): string;
};

const PADDING_PX = 16;
const PADDING_M = 14;
/** Keeps texture coordinates within the precision of the renderer. */
const TEXTURE_PERIOD_PX = 2 ** 15;

export function getTileFrame(tile: TileCoordinate): MapFrame {
  return { bounds: getTileBounds(tile), widthPx: TILE_SIZE_PX, heightPx: TILE_SIZE_PX };
}

/** Returns SVG path data. */
export function tracePixels(points: PlanarPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
}

export function createCanvas(frame: MapFrame): Canvas {
  const { bounds, widthPx, heightPx } = frame;
  const { minX, minY, maxX, maxY } = projectBounds(bounds);
  const scale = { x: widthPx / (maxX - minX), y: heightPx / (maxY - minY) };
  const pixelsPerMeter = widthPx / getBoundsSize(bounds).widthM;
  const paddedBounds = expandBounds(bounds, PADDING_M + PADDING_PX / pixelsPerMeter);

  function projectPoint(point: LatLon): PlanarPoint {
    const { x, y } = projectToMercator(point);
    return { x: (x - minX) * scale.x, y: (maxY - y) * scale.y };
  }

  function traceLine(points: LatLon[]): string {
    return tracePixels(points.map(projectPoint));
  }

  return {
    ...frame,
    zoom: getZoom(bounds, widthPx),
    pixelsPerMeter,
    textureOrigin: {
      x: Math.round(-minX * scale.x) % TEXTURE_PERIOD_PX,
      y: Math.round(maxY * scale.y) % TEXTURE_PERIOD_PX,
    },
    paddedBounds,
    isVisible: (featureBounds) => areBoundsOverlapping(featureBounds, paddedBounds),
    projectPoint,
    traceLine,
    traceGeometry: ({ coordinates }) =>
      coordinates
        .flat()
        .map((ring) => `${traceLine(ring.map(toLatLon))}Z`)
        .join(''),
  };
}
