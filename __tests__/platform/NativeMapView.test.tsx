import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';
import { NativeMapView } from '../../src/platform/native/NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  }
  const hostNames = ['Marker', 'Polygon', 'Polyline', 'UrlTile', 'WMSTile'];
  return {
    __esModule: true,
    default: MapView,
    ...Object.fromEntries(hostNames.map((name) => [name, name])),
  };
});

const POINT = { lat: 48, lon: 2 };
const COORDINATE = { latitude: 48, longitude: 2 };

function buildLayer(id, overrides = {}) {
  return {
    id,
    protocol: 'xyz',
    urlTemplate: id,
    opacity: 1,
    maxNativeZoom: 19,
    offlineDirectoryUri: null,
    ...overrides,
  };
}

function buildMap(props = {}) {
  const polygon = { id: 'parcel', outline: [POINT, POINT, POINT], holes: [] };
  return (
    <NativeMapView
      targetBounds={{ west: 1, south: 47, east: 3, north: 49 }}
      tileLayers={[buildLayer('satellite'), buildLayer('rpg')]}
      polygons={[polygon]}
      lines={[]}
      markers={[{ id: 'vertex', point: POINT, content: <View /> }]}
      onBoundsChange={jest.fn()}
      {...props}
    />
  );
}

function getNativeMap() {
  return screen.UNSAFE_getByType('MapView');
}

function listTileProps() {
  return screen.UNSAFE_getAllByType('UrlTile').map((tile) => tile.props);
}

afterEach(() => {
  jest.restoreAllMocks();
  mockAnimateToRegion.mockClear();
});

it('reports one tap when iOS emits both polygon-press and press', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  for (const action of ['polygon-press', 'press']) {
    fireEvent(getNativeMap(), 'press', { nativeEvent: { action, coordinate: COORDINATE } });
  }

  expect(onPress.mock.calls).toEqual([[POINT]]);
});

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s, turns a tap on a passive marker into %i map taps', (os, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', os);
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  fireEvent.press(screen.UNSAFE_getByType('Marker'));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

it('converts the pixels of an Android long press to points', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const onLongPress = jest.fn();
  render(buildMap({ onLongPress }));

  fireEvent(getNativeMap(), 'longPress', {
    nativeEvent: { coordinate: COORDINATE, position: { x: 300, y: 600 } },
  });

  expect(onLongPress).toHaveBeenCalledWith(POINT, { x: 100, y: 200 });
});

it('sends no camera command before layout', () => {
  render(buildMap());

  fireEvent(getNativeMap(), 'mapReady');

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('applies the initial region without animation once ready and laid out', () => {
  render(buildMap());

  fireEvent(getNativeMap(), 'mapReady');
  fireEvent(getNativeMap(), 'layout');

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [{ ...COORDINATE, latitudeDelta: 2, longitudeDelta: 2 }, 0],
  ]);
});

it('stacks tiles in order, below the polygons', () => {
  render(buildMap());

  expect(listTileProps()).toMatchObject([
    { zIndex: -100, shouldReplaceMapContent: true },
    { zIndex: -99, shouldReplaceMapContent: false },
  ]);
});

it.each([
  [null, { offlineMode: false, tileCachePath: undefined }],
  ['file:///tiles', { offlineMode: true, tileCachePath: 'file:///tiles' }],
])('uses the native cache only to read offline: %s', (offlineDirectoryUri, expectedProps) => {
  render(buildMap({ tileLayers: [buildLayer('satellite', { offlineDirectoryUri })] }));

  expect(listTileProps()).toMatchObject([expectedProps]);
});

it.each([
  ['ios', false],
  ['android', true],
])('on %s, keeps polygons mounted after an opacity change: %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  render(buildMap());
  const initialPolygon = screen.UNSAFE_getByType('Polygon');

  screen.rerender(
    buildMap({ tileLayers: [buildLayer('satellite'), buildLayer('rpg', { opacity: 0.5 })] }),
  );

  expect(screen.UNSAFE_getByType('Polygon') === initialPolygon).toBe(expected);
});
