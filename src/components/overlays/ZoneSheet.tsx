import type { ReactNode } from 'react';
import type { LatLon } from '../../domain/geo';

type Props = { point: LatLon; onClose: () => void };

export function ZoneSheet(_props: Props): ReactNode {
  return null;
}
