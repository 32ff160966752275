import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { App } from '../../src/App';
import { getPointBounds } from '../../src/domain/bounds';
import type { LatLon } from '../../src/domain/geo';
import type { MapViewProps } from '../../src/platform/mapView';
import type { Platform } from '../../src/platform/platform';
import { createTestEnvironment, samplePlot, type TestOptions } from './testEnvironment';

function TestMapView(props: MapViewProps) {
  return (
    <View testID="map" {...{ getProps: () => props }}>
      {props.markers.map((marker) => (
        <Pressable key={marker.id} onPress={marker.onPress}>
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

const TEST_VIEWS: Pick<Platform, 'MapView' | 'PdfView' | 'DatePicker'> = {
  MapView: TestMapView,
  PdfView: (props) => <View testID="pdf-view" {...props} />,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
};

/** Launches the whole app in English, and waits for the map screen. */
export async function renderApp(options: TestOptions & { views?: Partial<Platform> } = {}) {
  const environment = createTestEnvironment(options);
  const platform = { ...environment.device, ...TEST_VIEWS, ...options.views };
  render(<App sources={environment.sources} platform={platform} />);
  await screen.findByRole('button', { name: 'Menu' });
  return environment;
}

/** Returns the props of the visible map. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props.getProps();
}

/** Waits for the control, presses its topmost match, and lets the promises that it starts settle. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function typeText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openMenuEntry(name: string | RegExp) {
  await press('Menu');
  await press(name);
}

/** Moves the map to about zoom 18 around `point`. */
export async function panMapTo(point: LatLon, radiusM = 80) {
  await act(async () => getMapProps().onBoundsChange(getPointBounds(point, radiusM)));
}

export async function tapMap(point: LatLon) {
  await act(async () => getMapProps().onPress(point));
}

export async function selectPlot(plot = samplePlot) {
  await panMapTo(plot.center);
  await tapMap(plot.center);
  await screen.findByRole('button', { name: 'Generate document' });
}
