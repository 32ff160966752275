import type { PlanarPoint } from '../../domain/geo';
import { mapInTimeSlices } from '../../domain/scheduling';
import type { FrameSize } from './mapFrame';
import { getMarkerRadius } from './symbols';

const MARKER_GAP_MM = 0.3;
const DISPLACEMENTS_MM = [6, 10.5];
const DIRECTION_COUNT = 8;

function listOffsets(distanceMm: number): PlanarPoint[] {
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: distanceMm * Math.sin(angle), y: -distanceMm * Math.cos(angle) };
  });
}

/** In order of preference. */
const OFFSETS = [{ x: 0, y: 0 }, ...DISPLACEMENTS_MM.flatMap(listOffsets)];

type Disc = PlanarPoint & { radiusMm: number };

function areDiscsOverlapping(first: Disc, second: Disc): boolean {
  const minDistanceMm = first.radiusMm + second.radiusMm + MARKER_GAP_MM;
  return (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < minDistanceMm ** 2;
}

function isDiscInFrame({ x, y, radiusMm }: Disc, { widthMm, heightMm }: FrameSize): boolean {
  return Math.min(x, y, widthMm - x, heightMm - y) >= radiusMm;
}

/**
 * Positions each marker on its anchor or beside it, clear of `reservedDisc` and of the earlier
 * markers. A marker without a free position is left out.
 */
export async function layOutMarkers<Marker extends { anchor: PlanarPoint; label: string }>(
  markers: Marker[],
  reservedDisc: Disc,
  size: FrameSize,
): Promise<(Marker & { position: PlanarPoint })[]> {
  const discs = [reservedDisc];
  const isFree = (disc: Disc): boolean =>
    isDiscInFrame(disc, size) && !discs.some((other) => areDiscsOverlapping(disc, other));
  const positionedMarkers = await mapInTimeSlices(markers, (marker) => {
    const { anchor, label } = marker;
    const radiusMm = getMarkerRadius(label);
    const candidates = OFFSETS.map(({ x, y }) => ({ x: anchor.x + x, y: anchor.y + y, radiusMm }));
    const position = candidates.find(isFree);
    if (!position) return [];
    discs.push(position);
    return [{ ...marker, position }];
  });
  return positionedMarkers.flat();
}
