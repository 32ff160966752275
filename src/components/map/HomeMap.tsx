import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { LatLon } from '../../domain/geo';
import { useSelectedParcel } from '../../hooks/useSelectedParcel';
import { useServices } from '../../hooks/useServices';
import type { MapViewProps } from '../../platform/mapView';
import { getMapZoom } from '../../storage/mapStore';
import { colors } from '../../theme';
import { useDrawingFeatures } from '../drawing/useDrawingFeatures';
import { useShapeFeatures } from '../drawing/useShapeFeatures';
import { useZoneHighlight } from '../overlays/useZoneHighlight';
import { MapDot } from './MapDot';
import { mergeMapFeatures } from './mapFeatures';
import { buildSelectionPolygons } from './selectionPolygons';
import { TiledMap } from './TiledMap';

type Props = Pick<MapViewProps, 'onPress' | 'onLongPress'> & {
  /** The point whose zone is highlighted. */
  zonePoint: LatLon | null;
};

const USER_DOT = <MapDot color={colors.information} />;

export function HomeMap({ zonePoint, onPress, onLongPress }: Props): ReactNode {
  const { stores } = useServices();
  const targetBounds = useStore(stores.map, (state) => state.targetBounds);
  const zoom = useStore(stores.map, (state) => Math.floor(getMapZoom(state)));
  const userLocation = useStore(stores.map, (state) => state.userLocation);
  const parcel = useSelectedParcel();
  const zonePolygons = useZoneHighlight(zonePoint);
  const shapeFeatures = useShapeFeatures();
  const drawingFeatures = useDrawingFeatures();
  const selectionPolygons = useMemo(
    () => (parcel ? buildSelectionPolygons(parcel.id, parcel.geometry) : []),
    [parcel],
  );

  const features = mergeMapFeatures([
    { polygons: zonePolygons },
    { polygons: selectionPolygons },
    shapeFeatures,
    drawingFeatures,
    { markers: userLocation ? [{ id: 'user', point: userLocation, content: USER_DOT }] : [] },
  ]);

  return (
    <TiledMap
      {...features}
      zoom={zoom}
      targetBounds={targetBounds}
      onPress={onPress}
      onLongPress={onLongPress}
      onBoundsChange={(visibleBounds) => stores.map.setState({ visibleBounds })}
    />
  );
}
