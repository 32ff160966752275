import type { ReactElement } from 'react';
import type { Bounds, LatLon, PlanarPoint } from '../domain/geo';
import type { TileLayerId, TileProtocol } from '../domain/mapLayers';

export type MapTileLayer = {
  id: TileLayerId;
  protocol: TileProtocol;
  urlTemplate: string;
  /** From 0 to 1. */
  opacity: number;
  maxNativeZoom: number;
  /** When set, tiles are read only from `<uri>/z/x/y` and nothing is requested. */
  offlineDirectoryUri: string | null;
};

export type MapPolygon = {
  id: string;
  /** At least 3 points. */
  outline: LatLon[];
  holes: LatLon[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
};

export type MapLine = {
  id: string;
  /** At least 2 points. */
  points: LatLon[];
  color: string;
  width: number;
};

export type MapMarker = {
  /** Must change whenever `content` does: Android draws the content into a bitmap once. */
  id: string;
  point: LatLon;
  /** One view of a fixed size, centred on `point`. */
  content: ReactElement;
  /** Without it, a tap on the marker counts as a tap on the map. */
  onPress?: () => void;
};

/** A north-up map that fills its parent. Later items of each list are drawn above earlier ones. */
export type MapViewProps = {
  /** The map opens on these bounds, and moves whenever it receives a different object. */
  targetBounds: Bounds;
  /** The first layer is the base map. */
  tileLayers: MapTileLayer[];
  polygons: MapPolygon[];
  lines: MapLine[];
  markers: MapMarker[];
  /** Called once per tap. */
  onPress?: (point: LatLon) => void;
  /** `screenPoint` is in points, from the top-left corner of the map. */
  onLongPress?: (point: LatLon, screenPoint: PlanarPoint) => void;
  /** Called when a movement ends. iOS can omit the call after a change of `targetBounds`. */
  onBoundsChange: (bounds: Bounds) => void;
};
