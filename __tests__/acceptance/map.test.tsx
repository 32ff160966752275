import { screen } from '@testing-library/react-native';
import { getBoundsCenter, isPointInBounds } from '../../src/domain/bounds';
import { getMapProps, openMenuEntry, press, renderApp, typeText } from '../support/renderApp';
import { samplePlot } from '../support/testEnvironment';

const BREST = { lat: 48.39, lon: -4.49 };
const BONIFACIO = { lat: 41.39, lon: 9.16 };

it('1. A fresh install shows a satellite map of France, no shapes, and empty history and exports', async () => {
  await renderApp();

  const { tileLayers, targetBounds, polygons, lines } = getMapProps();
  expect(tileLayers.map((layer) => layer.id)).toEqual(['satellite']);
  expect([BREST, BONIFACIO].every((city) => isPointInBounds(city, targetBounds))).toBe(true);
  expect([...polygons, ...lines]).toEqual([]);
  await openMenuEntry(/^Documents/);
  expect(await screen.findByRole('heading', { name: /^No documents/ })).toBeOnTheScreen();
  await press('Back');
  await openMenuEntry(/^Saved exports/);
  expect(await screen.findByRole('heading', { name: /^No exports/ })).toBeOnTheScreen();
});

it('2. Searching section AB, number 123 centres and highlights the parcel and shows its area in m²', async () => {
  const { parcel, bounds } = samplePlot;
  await renderApp();

  await openMenuEntry(/^Search/);
  await press('Reference', 'tab');
  await typeText('INSEE code', parcel.inseeCode);
  await typeText('Section', 'AB');
  await typeText('Number', '123');
  await press('Search');

  expect(await screen.findByRole('heading', { name: 'Parcel AB 123' })).toBeOnTheScreen();
  expect(screen.getByText(`${parcel.registeredAreaM2.toLocaleString('en')} m²`)).toBeOnTheScreen();
  const { targetBounds, polygons } = getMapProps();
  expect(getBoundsCenter(targetBounds).lon).toBeCloseTo(getBoundsCenter(bounds).lon, 6);
  expect(polygons[0].outline.map(({ lat, lon }) => [lon, lat])).toEqual(
    parcel.geometry.coordinates[0][0],
  );
});

it('3. The coordinates 95, 2 disable Search with a range error', async () => {
  await renderApp();

  await openMenuEntry(/^Search/);
  await press('Coordinates', 'tab');
  await typeText('Latitude', '95');
  await typeText('Longitude', '2');

  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
});

it('9. With the location permission denied, Locate shows an explanation', async () => {
  await renderApp();

  await press('Locate me');

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
