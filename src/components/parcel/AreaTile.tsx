import type { ReactNode } from 'react';
import { getParcelArea, type Parcel } from '../../domain/parcel';
import { useLocalization } from '../../hooks/useLocalization';
import { StatTile } from '../ui/StatTile';

type Props = { parcel: Parcel };

/** Shows the area in the chosen unit, and always also in m². */
export function AreaTile({ parcel }: Props): ReactNode {
  const { t, areaUnit, formatLandArea, formatSquareMeters } = useLocalization();
  const { areaM2, origin } = getParcelArea(parcel);
  return (
    <StatTile
      label={t(`parcel.areaTile.${origin}`)}
      value={formatLandArea(areaM2)}
      caption={areaUnit === 'm2' ? undefined : formatSquareMeters(areaM2)}
    />
  );
}
