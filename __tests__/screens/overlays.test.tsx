import { act, fireEvent, screen } from '@testing-library/react-native';
import { enableOverlay, longPressMap } from '../support/overlayScreens';
import { getMapProps, panMapTo, press, renderApp, tapMap } from '../support/renderApp';
import { samplePlot } from '../support/testEnvironment';

function getLayerOpacity(layerId: string) {
  return getMapProps().tileLayers.find(({ id }) => id === layerId).opacity;
}

async function openSampleZone() {
  await renderApp();
  await enableOverlay(/Urban plan/);
  await panMapTo(samplePlot.center);
  await tapMap(samplePlot.center);
  await screen.findByRole('heading', { name: 'Zone UB' });
}

describe('the long-press popover', () => {
  it('shows the coordinates offline', async () => {
    const { device } = await renderApp();
    await enableOverlay(/Agricultural register/);
    await act(async () => device.setOnline(false));

    await longPressMap({ lat: 48.5, lon: -1.25 });

    expect(screen.getByText('48.500000, -1.250000')).toBeOnTheScreen();
    expect(await screen.findByText('Crop not verified')).toBeOnTheScreen();
  });

  it.each(['timeout', 'refusal'] as const)(
    'does not show a drone %s as no restriction',
    async (behavior) => {
      await renderApp({ behaviors: { droneZones: behavior } });
      await enableOverlay(/Drone/);

      await longPressMap(samplePlot.center);

      expect(await screen.findByText('Drone: not verified')).toBeOnTheScreen();
      expect(screen.queryByText(/no listed zone|general ceiling/)).toBeNull();
    },
  );

  it('retries a failed lookup', async () => {
    const { fakes } = await renderApp({ behaviors: { droneZones: 'timeout' } });
    await enableOverlay(/Drone/);
    await longPressMap(samplePlot.center);
    await screen.findByText('Drone: not verified');
    fakes.behaviors = {};

    await press('Retry');

    expect(await screen.findByText('Drone: flight prohibited')).toBeOnTheScreen();
  });
});

describe('the overlay settings', () => {
  it('applies the opacity when the slider is released', async () => {
    await renderApp();
    await enableOverlay(/Drone/);
    const slider = screen.getByLabelText('Drone opacity');

    fireEvent(slider, 'slidingStart', 60);
    fireEvent(slider, 'valueChange', 25);
    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(getLayerOpacity('drone')).toBe(0.6);

    await act(async () => fireEvent(slider, 'slidingComplete', 25));
    expect(getLayerOpacity('drone')).toBe(0.25);
  });

  it('asks to zoom in until the map reaches the range of the overlay', async () => {
    await renderApp();
    await enableOverlay(/Urban plan/);
    await press('Close');
    expect(screen.getByText('Zoom in to see this overlay')).toBeOnTheScreen();

    await panMapTo(samplePlot.center);

    expect(screen.queryByText('Zoom in to see this overlay')).toBeNull();
  });

  it('reports that an enabled overlay requires a connection', async () => {
    const { device } = await renderApp();
    await enableOverlay(/Drone/);
    await press('Close');

    await act(async () => device.setOnline(false));

    expect(screen.getByText('Connection required')).toBeOnTheScreen();
  });
});

describe('the zone sheet', () => {
  it('describes and highlights the tapped zone', async () => {
    await openSampleZone();

    expect(screen.getByText('Urban zone')).toBeOnTheScreen();
    expect(screen.getByText('Zone urbaine à dominante pavillonnaire')).toBeOnTheScreen();
    expect(getMapProps().polygons.map(({ id }) => id)).toContain('zone:UB:0');
  });

  it('opens the regulation in the viewer', async () => {
    await openSampleZone();

    await press('Open the regulation');

    expect((await screen.findByTestId('pdf-view')).props.uri).toMatch(/_reglement_\d{8}\.pdf$/);
  });

  it('opens the parcel under the tap', async () => {
    await openSampleZone();

    await press('Open the parcel');

    expect(await screen.findByRole('heading', { name: /AB\s123/ })).toBeOnTheScreen();
  });
});
