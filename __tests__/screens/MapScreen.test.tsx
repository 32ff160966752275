import { act, screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { findRoadPoint } from '../../dev/fixtures/findRoadPoint';
import { getBoundsCenter } from '../../src/domain/bounds';
import { parseCoordinates } from '../../src/domain/coordinates';
import { isPointInGeometry } from '../../src/domain/geometry';
import { getMapProps, panMapTo, press, renderApp, selectPlot, tapMap } from '../support/renderApp';
import { fixture, samplePlot } from '../support/testEnvironment';

describe('a tap on the map', () => {
  it('reports that a road has no parcel', async () => {
    const roadPoint = findRoadPoint(fixture);
    await renderApp();
    await panMapTo(roadPoint);

    await tapMap(roadPoint);

    expect(await screen.findByText('No parcel here')).toBeOnTheScreen();
  });

  it('asks to zoom in while parcels are not drawn', async () => {
    await renderApp();

    await tapMap(samplePlot.center);

    expect(screen.getByText('Zoom in to select a parcel')).toBeOnTheScreen();
  });

  it('can be retried after the cadastre fails', async () => {
    const { fakes } = await renderApp({ behaviors: { cadastre: 'refusal' } });
    await panMapTo(samplePlot.center);
    await tapMap(samplePlot.center);
    await screen.findByText('The cadastre (IGN) is unavailable at the moment.');
    fakes.behaviors.cadastre = 'records';

    await press('Retry');

    expect(await screen.findByRole('heading', { name: 'Parcel AB 123' })).toBeOnTheScreen();
  });

  it('highlights every part of a parcel', async () => {
    const plot = fixture.plots.find(({ parcel }) => parcel.geometry.coordinates.length > 1);
    await renderApp();

    await selectPlot(plot);

    const highlights = getMapProps().polygons.filter(({ id }) => id.startsWith('selection'));
    expect(highlights).toHaveLength(plot.parcel.geometry.coordinates.length);
  });
});

it('copies coordinates that lie inside the selected parcel', async () => {
  const { device } = await renderApp();
  await selectPlot();

  await press('Copy coordinates');

  const point = parseCoordinates(device.log.copiedTexts[0]);
  expect(isPointInGeometry(point, samplePlot.parcel.geometry)).toBe(true);
});

describe('Locate', () => {
  it('centres the map on the position', async () => {
    const locationResult = { status: 'located', point: { lat: 47.2, lon: -1.55 } };
    await renderApp({ device: createMemoryDevice({ locationResult }) });

    await press('Locate me');

    const center = getBoundsCenter(getMapProps().targetBounds);
    expect(center).toEqual({ lat: expect.closeTo(47.2, 4), lon: expect.closeTo(-1.55, 4) });
  });

  it.each([
    ['servicesOff', 'Location services are off'],
    ['timeout', 'Position not found'],
  ])('explains the status %s', async (status, expectedTitle) => {
    await renderApp({ device: createMemoryDevice({ locationResult: { status } }) });

    await press('Locate me');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens the system settings after a denial', async () => {
    const { device } = await renderApp();
    await press('Locate me');

    await press('Open system settings');

    expect(device.log.systemSettingsOpenCount).toBe(1);
  });
});

it('shows a banner while offline', async () => {
  const { device } = await renderApp();

  await act(async () => device.setOnline(false));

  expect(screen.getByText('Offline · saved areas only')).toBeOnTheScreen();
});

it('returns to a failed base map through the retry banner', async () => {
  const { fakes } = await renderApp({ failingBaseMaps: ['satellite'] });
  await screen.findByText('Showing the plan map instead.');
  fakes.failingBaseMaps = [];

  await press('Retry');

  expect(getMapProps().tileLayers[0].id).toBe('satellite');
});

it('explains a build without a map key', async () => {
  await renderApp({ views: { MapView: null } });

  expect(screen.getByText(/GOOGLE_MAPS_ANDROID_API_KEY/)).toBeOnTheScreen();
});
