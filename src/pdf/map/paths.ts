import type { MultiPolygon, PlanarPoint } from '../../domain/geo';
import { markup, type Markup } from '../markup';
import { projectToFrame, type FrameSize, type MapFrame } from './mapFrame';

/** Wider than any stroke, so that a shortened edge never shows. */
const OVERSCAN_MM = 2;
const MIN_SEGMENT_MM = 0.05;

export type PathStyle = {
  stroke: string;
  strokeWidthMm: number;
  /** A wider stroke under the main one. */
  casing?: string;
  isDashed?: boolean;
  fill?: string;
  fillOpacity?: number;
};

/** Returns the rings of each part, in the coordinates of the figure. */
export function projectGeometry(geometry: MultiPolygon, frame: MapFrame): PlanarPoint[][][] {
  return geometry.coordinates.map((part) =>
    part.map((ring) =>
      ring.map((position) => projectToFrame({ lon: position[0], lat: position[1] }, frame)),
    ),
  );
}

/** Returns the Cohen–Sutherland outcode: one bit for each side that `point` lies beyond. */
function getOutcode({ x, y }: PlanarPoint, { widthMm, heightMm }: FrameSize): number {
  return (
    (x < -OVERSCAN_MM ? 1 : 0) |
    (x > widthMm + OVERSCAN_MM ? 2 : 0) |
    (y < -OVERSCAN_MM ? 4 : 0) |
    (y > heightMm + OVERSCAN_MM ? 8 : 0)
  );
}

/** Omits the vertices that change nothing on paper: a zone can extend far beyond the frame. */
export function buildLinePath(points: PlanarPoint[], size: FrameSize): Markup {
  const commands: Markup[] = [];
  let previous: PlanarPoint | undefined;
  points.forEach((point, index) => {
    const next = points[index + 1];
    if (previous && next) {
      if (Math.hypot(point.x - previous.x, point.y - previous.y) < MIN_SEGMENT_MM) return;
      const outcode = getOutcode(point, size);
      if (outcode && outcode & getOutcode(previous, size) & getOutcode(next, size)) return;
    }
    commands.push(previous ? markup`L${point.x} ${point.y}` : markup`M${point.x} ${point.y}`);
    previous = point;
  });
  return markup`${commands}`;
}

export function buildAreaPath(rings: PlanarPoint[][], size: FrameSize): Markup {
  return markup`${rings.map((ring) => markup`${buildLinePath(ring, size)}Z`)}`;
}

/** The figure sets the inherited attributes: no fill, the even-odd rule and round joins. */
export function renderPath(path: Markup, style: PathStyle): Markup {
  const { stroke, strokeWidthMm, casing, isDashed, fill, fillOpacity = 1 } = style;
  const casingPath =
    casing && markup`<path d="${path}" stroke="${casing}" stroke-width="${2 * strokeWidthMm}" />`;
  const paint = fill && markup` fill="${fill}" fill-opacity="${fillOpacity}"`;
  const dashes = isDashed && markup` stroke-dasharray="${4 * strokeWidthMm} ${3 * strokeWidthMm}"`;
  return markup`${casingPath}
    <path d="${path}" stroke="${stroke}" stroke-width="${strokeWidthMm}"${paint}${dashes} />`;
}
