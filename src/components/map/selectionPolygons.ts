import type { MultiPolygon } from '../../domain/geo';
import type { MapPolygon } from '../../platform/mapView';
import { applyOpacity, colors, selectionStyle } from '../../theme';
import { toMapPolygons } from './mapFeatures';

/** Returns the highlight of a parcel: its fill and dark casing, then its gold outline. */
export function buildSelectionPolygons(parcelId: string, geometry: MultiPolygon): MapPolygon[] {
  const { color, casingColor, fillOpacity } = selectionStyle;
  return [
    ...toMapPolygons(`casing:${parcelId}`, geometry, {
      fillColor: applyOpacity(color, fillOpacity),
      strokeColor: casingColor,
      strokeWidth: 5.5,
    }),
    ...toMapPolygons(`selection:${parcelId}`, geometry, {
      fillColor: colors.transparent,
      strokeColor: color,
      strokeWidth: 3,
    }),
  ];
}
