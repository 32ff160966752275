import type { ReactNode } from 'react';
import type { LatLon, PlanarPoint } from '../../domain/geo';

type Props = { point: LatLon; screenPoint: PlanarPoint; onClose: () => void };

/** Covers the map, so that a touch outside the popover closes it before the map can move. */
export function PointPopover(_props: Props): ReactNode {
  return null;
}
