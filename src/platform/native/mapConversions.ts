import type { LatLng, Region } from 'react-native-maps';
import { getBoundsCenter } from '../../domain/bounds';
import type { Bounds, LatLon } from '../../domain/geo';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function fromRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports a negative span across the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: longitude - lonSpan / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + lonSpan / 2,
    north: latitude + latitudeDelta / 2,
  };
}
