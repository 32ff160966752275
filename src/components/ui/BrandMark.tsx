import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { brandMark, colors } from '../../theme';

type Props = { size: number };

export function BrandMark({ size }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${brandMark.size} ${brandMark.size}`} aria-hidden>
      <Rect
        width={brandMark.size}
        height={brandMark.size}
        rx={brandMark.cornerRadius}
        fill={colors.navy}
      />
      <Path d={brandMark.filledPlotPath} fill={colors.gold} />
      <Path
        d={brandMark.outlinePath}
        fill="none"
        stroke={colors.mint}
        strokeWidth={brandMark.strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
