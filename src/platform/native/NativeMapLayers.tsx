import { Fragment, memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Polygon, Polyline, UrlTile, WMSTile } from 'react-native-maps';
import { TILE_SIZE_PX } from '../../domain/webMercator';
import type { MapLine, MapPolygon, MapTileLayer, MapViewProps } from '../mapView';
import { toLatLng } from './mapConversions';

/** Android keeps polygons at z-index 0, so tiles count up from a negative index. */
const BASE_MAP_Z_INDEX = -100;

function TileLayer({ layer, index }: { layer: MapTileLayer; index: number }): ReactNode {
  const isOffline = layer.offlineDirectoryUri !== null;
  const Tile = layer.protocol === 'wms' ? WMSTile : UrlTile;
  // `minimumZ` is never set: with `maximumNativeZ`, it crashes Android.
  return (
    <Tile
      urlTemplate={layer.urlTemplate}
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={layer.maxNativeZoom}
      opacity={layer.opacity}
      zIndex={BASE_MAP_Z_INDEX + index}
      shouldReplaceMapContent={index === 0}
      offlineMode={isOffline}
      tileCachePath={layer.offlineDirectoryUri ?? undefined}
    />
  );
}

const PolygonFeature = memo(function PolygonFeature({
  polygon,
}: {
  polygon: MapPolygon;
}): ReactNode {
  return (
    <Polygon
      coordinates={polygon.outline.map(toLatLng)}
      holes={polygon.holes.map((hole) => hole.map(toLatLng))}
      fillColor={polygon.fillColor}
      strokeColor={polygon.strokeColor}
      strokeWidth={polygon.strokeWidth}
    />
  );
});

const LineFeature = memo(function LineFeature({ line }: { line: MapLine }): ReactNode {
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={1}
    />
  );
});

/**
 * Returns a React key for whatever is drawn at the top of `layers`. Tile props cannot change after
 * mount, except the opacity on Android. iOS draws the overlay added or changed last on top, so a
 * change to one layer must also remount everything above it.
 */
function getStackKey(layers: MapTileLayer[]): string {
  const layerKeys = layers.map(({ id, opacity, offlineDirectoryUri }) =>
    [id, offlineDirectoryUri !== null, Platform.OS === 'ios' && opacity].join(':'),
  );
  return layerKeys.join('/');
}

type Props = Pick<MapViewProps, 'tileLayers' | 'polygons' | 'lines'>;

/** Only map features and fragments: a `View` among them corrupts Android's child indexes. */
export function NativeMapLayers({ tileLayers, polygons, lines }: Props): ReactNode {
  return (
    <>
      {tileLayers.map((layer, index) => (
        <TileLayer key={getStackKey(tileLayers.slice(0, index + 1))} layer={layer} index={index} />
      ))}
      <Fragment key={Platform.OS === 'ios' ? getStackKey(tileLayers) : 'vectors'}>
        {polygons.map((polygon) => (
          <PolygonFeature key={polygon.id} polygon={polygon} />
        ))}
        {lines.map((line) => (
          <LineFeature key={line.id} line={line} />
        ))}
      </Fragment>
    </>
  );
}
