import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { getBoundsCenter, getBoundsSize, getPathBounds } from '../../domain/bounds';
import type { LatLon } from '../../domain/geo';
import { getMetersPerDegree } from '../../domain/wgs84';
import { applyOpacity, radius } from '../../theme';

const SIZE = 48;
const DRAWING_SIZE = 32;

type Props = {
  /** Rings or open lines. A ring inside another is a hole. */
  paths: LatLon[][];
  isClosed: boolean;
  /** Has the form `#rrggbb`. */
  color: string;
};

function buildPathData(paths: LatLon[][], isClosed: boolean): string {
  const bounds = getPathBounds(paths.flat());
  const center = getBoundsCenter(bounds);
  const { widthM, heightM } = getBoundsSize(bounds);
  const metersPerDegree = getMetersPerDegree(center.lat);
  const pointsPerMeter = DRAWING_SIZE / Math.max(widthM, heightM, Number.EPSILON);

  function formatPoint({ lat, lon }: LatLon): string {
    const x = SIZE / 2 + (lon - center.lon) * metersPerDegree.x * pointsPerMeter;
    const y = SIZE / 2 - (lat - center.lat) * metersPerDegree.y * pointsPerMeter;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return paths.map((path) => `M${path.map(formatPoint).join('L')}${isClosed ? 'Z' : ''}`).join('');
}

/** The outline of a parcel or a shape, north up, on a tinted tile. */
export function OutlineThumbnail({ paths, isClosed, color }: Props): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect width={SIZE} height={SIZE} rx={radius.control} fill={applyOpacity(color, 0.08)} />
      <Path
        d={buildPathData(paths, isClosed)}
        fill={isClosed ? applyOpacity(color, 0.25) : 'none'}
        fillRule="evenodd"
        stroke={color}
        strokeWidth={1.6}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
