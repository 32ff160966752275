import { act, screen } from '@testing-library/react-native';
import { createDiagnostics } from '../../dev/fixtures/diagnostics';
import { createPermits } from '../../dev/fixtures/permits';
import {
  findExportButton,
  findMountedRows,
  openProspecting,
  renderWithCriteria,
  searchRows,
} from '../support/prospectingScreen';
import { openMenuEntry, panMapTo, press, renderApp, selectPlot } from '../support/renderApp';
import { fixture, samplePlot } from '../support/testEnvironment';

const diagnostics = createDiagnostics(fixture);
const permits = createPermits(fixture);

describe('search extent', () => {
  it('offers the municipality of the selected parcel on first use', async () => {
    await renderApp();
    await selectPlot();
    await openMenuEntry(/Prospecting/);
    await press('Permits', 'tab');

    await press(/Valmery/);

    expect(await findExportButton(permits.length)).toBeOnTheScreen();
  });

  it('refuses a view of the whole country without a request', async () => {
    const { fakes } = await renderApp();
    await openMenuEntry(/Prospecting/);
    fakes.requestLog = [];

    await press(/Current map view/);

    expect(await screen.findByText('This view is too large')).toBeOnTheScreen();
    expect(fakes.requestLog).not.toContain('cadastre');
  });

  it('offers the new view after the home map has moved', async () => {
    await renderApp();
    await panMapTo(samplePlot.center);
    await openMenuEntry(/Prospecting/);
    await press(/Current map view/);
    await findMountedRows();
    await press('Back');
    await panMapTo({ lat: 47, lon: 2 });
    await openMenuEntry(/Prospecting/);

    await press('Search there');

    expect(await screen.findByText('No results for these filters')).toBeOnTheScreen();
  });

  it('opens the unfiltered permits within 500 m from the parcel sheet', async () => {
    await renderWithCriteria('permits', { permitKinds: ['PD'] });
    await selectPlot();

    await press('Permits nearby');

    await findMountedRows();
    expect(screen.getByText('500 m around AB 123, Valmery')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Demolitions' })).not.toBeChecked();
  });

  it('restores the dataset, extent, filters and sort after a restart', async () => {
    const { device } = await openProspecting('parcels');
    await press('Permits', 'tab');
    await press('Demolitions', 'checkbox');
    await press(/^Sort/);
    await press('Street order', 'radio');

    screen.unmount();
    await renderApp({ device });
    await openMenuEntry(/Prospecting/);

    const expectedCount = permits.filter(({ kind }) => kind === 'PD').length;
    expect(
      await screen.findByLabelText(`Sort ${expectedCount} permits: Street order`),
    ).toBeOnTheScreen();
  });
});

describe('result list', () => {
  it('sorts without a request', async () => {
    const { fakes } = await openProspecting('diagnostics');
    await press(/^Sort/);
    fakes.requestLog = [];

    await press('Largest area', 'radio');

    const maxAreaM2 = Math.max(...diagnostics.map(({ livingAreaM2 }) => livingAreaM2));
    expect(
      await screen.findByText(new RegExp(`${maxAreaM2.toLocaleString('en')} m²`)),
    ).toBeOnTheScreen();
    expect(fakes.requestLog).not.toContain('diagnostics');
  });

  it('searches the rows without accents and without a request', async () => {
    const { fakes } = await openProspecting('diagnostics');
    await findMountedRows();
    fakes.requestLog = [];

    await searchRows('allee du chateau');

    const expectedRows = diagnostics.filter(({ address }) => address.street === 'Allée du Château');
    expect(await findExportButton(expectedRows.length)).toBeOnTheScreen();
    expect(fakes.requestLog).not.toContain('diagnostics');
  });

  it('offers to show every row when no row matches the text', async () => {
    await openProspecting('diagnostics');
    await searchRows('Haussmann');

    await press('Show the whole list');

    expect(await findExportButton(diagnostics.length)).toBeOnTheScreen();
  });

  it('shows the match count and no row for a query over the limit', async () => {
    await openProspecting('parcels');

    expect(await screen.findByText('Narrow your filters')).toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(`^${fixture.plots.length.toLocaleString('en')} parcels match`)),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
  });

  it('mounts only the visible rows of a result of thousands', async () => {
    await openProspecting('parcels');

    await press('Limit to 500 m² and over');

    await screen.findByText(/^4,\d{3} parcels$/);
    expect((await findMountedRows()).length).toBeLessThan(30);
  });

  it('reports that no zoning is published', async () => {
    await openProspecting('parcels', { zoneTypes: ['U'] }, { behaviors: { urbanPlan: 'empty' } });

    expect(await screen.findByText('No published zoning')).toBeOnTheScreen();
  });

  it('names the current step, and aborts it on Cancel', async () => {
    const { sources } = await renderWithCriteria('diagnostics');
    const listDiagnostics = jest
      .spyOn(sources.diagnostics, 'listDiagnostics')
      .mockReturnValue(new Promise(jest.fn()));
    await openMenuEntry(/Prospecting/);
    await screen.findByText('Loading diagnostics…');

    await press('Cancel');

    const [[, , { signal }]] = listDiagnostics.mock.calls;
    expect(signal.aborted).toBe(true);
    expect(screen.getByText('Search cancelled')).toBeOnTheScreen();
  });

  it('lists the rows on Retry after a timeout', async () => {
    const { fakes } = await openProspecting('permits', {}, { behaviors: { permits: 'timeout' } });
    await screen.findByText('No answer');
    fakes.behaviors = {};

    await press('Retry');

    expect(await findExportButton(permits.length)).toBeOnTheScreen();
  });

  it('searches again when the network returns', async () => {
    const { device } = await renderWithCriteria('permits');
    await act(async () => device.setOnline(false));
    await openMenuEntry(/Prospecting/);
    await screen.findByText(/You are offline/);

    await act(async () => device.setOnline(true));

    expect(await findExportButton(permits.length)).toBeOnTheScreen();
  });
});
