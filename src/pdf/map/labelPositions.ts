import { rectClipD, rectClipLinesD, type RectD } from 'clipper2-ts';
import polylabel from 'polylabel';
import type { PlanarPoint } from '../../domain/geo';
import type { FrameSize } from './mapFrame';

const LABEL_PRECISION_MM = 0.4;

function getClipRectangle({ widthMm, heightMm }: FrameSize): RectD {
  return { left: 0, top: 0, right: widthMm, bottom: heightMm };
}

type AreaCenter = PlanarPoint & { clearanceMm: number };

/** Returns the point of the visible area farthest from its edges, or null when none is visible. */
export function findVisibleCenter(parts: PlanarPoint[][][], size: FrameSize): AreaCenter | null {
  let best: AreaCenter | null = null;
  for (const [outerRing = [], ...holes] of parts) {
    const visibleHoles = rectClipD(getClipRectangle(size), holes);
    for (const visibleRing of rectClipD(getClipRectangle(size), [outerRing])) {
      const rings = [visibleRing, ...visibleHoles].map((ring) => ring.map(({ x, y }) => [x, y]));
      const pole = polylabel(rings, LABEL_PRECISION_MM);
      const [x = 0, y = 0] = pole;
      if (!best || pole.distance > best.clearanceMm) best = { x, y, clearanceMm: pole.distance };
    }
  }
  return best;
}

/** `angleDegrees` goes from −90 to 90, so that text along the segment is never upside down. */
type Segment = { midpoint: PlanarPoint; lengthMm: number; angleDegrees: number };

export function findLongestVisibleSegment(lines: PlanarPoint[][], size: FrameSize): Segment | null {
  let longest: Segment | null = null;
  for (const line of rectClipLinesD(getClipRectangle(size), lines)) {
    for (const [index, end] of line.entries()) {
      const start = line[index - 1] ?? end;
      const lengthMm = Math.hypot(end.x - start.x, end.y - start.y);
      if (longest && lengthMm <= longest.lengthMm) continue;
      const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
      const slope = lengthMm > 0 ? (end.y - start.y) / (end.x - start.x) : 0;
      longest = { midpoint, lengthMm, angleDegrees: (Math.atan(slope) * 180) / Math.PI };
    }
  }
  return longest;
}
