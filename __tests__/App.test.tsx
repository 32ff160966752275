import { act, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { press } from './support/renderApp';
import { createTestEnvironment } from './support/testEnvironment';

it('shows only the splash screen until the stores have loaded', async () => {
  const { device, sources } = createTestEnvironment();
  jest.spyOn(device.keyValueStorage, 'getItem').mockReturnValue(new Promise(jest.fn()));

  render(<App sources={sources} platform={device} />);
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));

  expect(screen.toJSON()).toBeNull();
  expect(device.log.isSplashScreenHidden).toBe(false);
});

it('restarts after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { device, sources } = createTestEnvironment();
  const MapView = jest.fn(() => {
    throw new Error('Rendering failed');
  });
  render(<App sources={sources} platform={{ ...device, MapView }} />);
  await screen.findByText('Arpent ran into a problem');
  MapView.mockReturnValue(null);

  await press('Restart');

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});
