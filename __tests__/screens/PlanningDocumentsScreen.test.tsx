import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { openMenuEntry, press, renderApp, selectPlot, typeText } from '../support/renderApp';

async function openValmeryDocuments() {
  await selectPlot();
  await openMenuEntry(/Urban documents/);
}

describe('PlanningDocumentsScreen', () => {
  it('opens on the plan in force in the municipality of the selected parcel', async () => {
    await renderApp();

    await openValmeryDocuments();

    expect(await screen.findByText('Local urban plan (PLU)')).toBeOnTheScreen();
    expect(screen.getByText('Approved on 15 Jun 2023')).toBeOnTheScreen();
  });

  it('finds one file among the hundreds of an intercommunal plan', async () => {
    await renderApp();
    await openValmeryDocuments();
    await press(/Valmery/);
    await typeText('Name or code', 'Saint-Aubin');
    await press(/Saint-Aubin/);

    await typeText('Filter the files', 'reserve 150');

    expect(await screen.findByText('Emplacement réservé (secteur 150)')).toBeOnTheScreen();
    expect(screen.queryByText('Règlement écrit')).toBeNull();
  });

  it('aborts the download on Cancel', async () => {
    const fetchBytes = jest.fn(
      (_url: string, signal: AbortSignal) =>
        new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await renderApp({ device: createMemoryDevice({ fetchBytes }) });
    await openValmeryDocuments();
    await press(/Règlement écrit/);

    await press('Cancel');

    const [[, signal]] = fetchBytes.mock.calls;
    expect(signal.aborted).toBe(true);
  });

  it('reopens a downloaded file offline after a restart', async () => {
    const { device } = await renderApp();
    await openValmeryDocuments();
    await press(/Règlement écrit/);
    await screen.findByTestId('pdf-view');
    // The cache saves its index after a delay, and discards its files when there is none.
    await waitFor(async () =>
      expect(await device.cacheFiles.readText('cache/index.json')).toContain('.pdf'),
    );
    screen.unmount();
    device.setOnline(false);
    await renderApp({ device });

    await openMenuEntry(/Urban documents/);
    await press(/Valmery/);
    await press(/Règlement écrit/);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});
