import { screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { getMapProps, panMapTo, press, renderApp } from '../support/renderApp';
import { samplePlot } from '../support/testEnvironment';

async function changeSetting(name, role) {
  await press('Settings');
  await press(name, role);
  await press('Back');
}

it('removes the parcel numbers from the map', async () => {
  await renderApp();
  await panMapTo(samplePlot.center);

  await changeSetting(/^Parcel numbers/, 'switch');

  expect(getMapProps().tileLayers[1].id).toBe('cadastreBuildings');
});

it('changes the language at once', async () => {
  await renderApp();
  await press('Settings');

  await press('Français', 'radio');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it.each([
  ['fr', 'Réglages'],
  ['de', 'Settings'],
])('follows the device language %s', async (languageCode, expectedLabel) => {
  await renderApp({ device: createMemoryDevice({ languageCode }) });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

describe('the default base map', () => {
  it('does not change the current map', async () => {
    await renderApp();

    await changeSetting('Plan', 'radio');

    expect(getMapProps().tileLayers[0].id).toBe('satellite');
  });

  it('applies at the next launch', async () => {
    const { device } = await renderApp();
    await changeSetting('Plan', 'radio');
    screen.unmount();

    await renderApp({ device });

    expect(getMapProps().tileLayers[0].id).toBe('plan');
  });
});

it('clears the cache and leaves the documents', async () => {
  const { device } = await renderApp();
  await device.documentFiles.writeFile('documents/plan.pdf', '%PDF');
  await panMapTo(samplePlot.center);
  await press('Settings');

  await press(/^Clear cache/);
  await press('Clear');

  await screen.findByText('Cache cleared');
  expect([...device.cacheFiles.contents.keys()].filter((path) => path.includes('tiles'))).toEqual(
    [],
  );
  expect([...device.documentFiles.contents.keys()]).toEqual(['documents/plan.pdf']);
});

describe('help', () => {
  const LAYERS_TOOLTIP = 'Read the map';

  it('shows a tooltip on first use, and still performs the action', async () => {
    await renderApp();

    await press('Layers');

    expect(screen.getByText(LAYERS_TOOLTIP)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Layers' })).toBeOnTheScreen();
  });

  it('does not repeat a tooltip after a restart', async () => {
    const { device } = await renderApp();
    await press('Layers');
    screen.unmount();
    await renderApp({ device });

    await press('Layers');

    expect(screen.queryByText(LAYERS_TOOLTIP)).toBeNull();
  });

  it('shows nothing when turned off', async () => {
    await renderApp();
    await changeSetting(/^Help messages/, 'switch');

    await press('Layers');

    expect(screen.queryByText(LAYERS_TOOLTIP)).toBeNull();
  });

  it('shows tooltips again when turned back on', async () => {
    await renderApp();
    await press('Layers');
    await changeSetting(/^Help messages/, 'switch');
    await changeSetting(/^Help messages/, 'switch');

    await press('Layers');

    expect(screen.getByText(LAYERS_TOOLTIP)).toBeOnTheScreen();
  });
});
