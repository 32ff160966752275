import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createDiagnostics } from '../../dev/fixtures/diagnostics';
import { createPermits } from '../../dev/fixtures/permits';
import {
  findExportButton,
  findMountedRows,
  openProspecting,
  renderWithCriteria,
  searchRows,
} from '../support/prospectingScreen';
import {
  openMenuEntry,
  panMapTo,
  press,
  renderApp,
  selectPlot,
  typeText,
} from '../support/renderApp';
import { fixture, samplePlot } from '../support/testEnvironment';

const diagnostics = createDiagnostics(fixture);
const permits = createPermits(fixture);
const classGCount = diagnostics.filter(({ energyClass }) => energyClass === 'G').length;

async function pickDate(fieldName: RegExp, date: Date) {
  await press(fieldName);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'select', date));
}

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

describe('filters', () => {
  it('shows the filters of a preset as editable fields', async () => {
    await openProspecting('diagnostics');

    await press('F and G houses', 'checkbox');
    await press('Filters (2)');

    expect(screen.getByRole('checkbox', { name: /^Class F/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Class E/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'House' })).toBeChecked();
  });

  it('counts the rows on the button that applies the draft', async () => {
    await openProspecting('diagnostics');
    await press('Filters');
    await press(`Class G · ${classGCount} diagnostics`, 'checkbox');

    await press(`Show ${classGCount} diagnostics`);

    expect(await findExportButton(classGCount)).toBeOnTheScreen();
  });

  it('discards the draft when the sheet is closed', async () => {
    await openProspecting('diagnostics', { energyClasses: ['G'] });
    await press('Filters (1)');
    await press('Reset');

    await press('Close');

    expect(await findExportButton(classGCount)).toBeOnTheScreen();
  });

  it('applies numbers typed with spaces, units and a decimal comma', async () => {
    await renderApp();
    await openMenuEntry(/Prospecting/);
    await press('Filters');
    await typeText('Minimum', '1 200 m²');
    await typeText('Maximum built share', '12,5');

    await press('Show results');

    expect(screen.getByText('1,200 m² and over · At most 12.5% built')).toBeOnTheScreen();
  });

  it('refuses a reversed area range inline', async () => {
    await openProspecting('parcels');
    await press('Filters');

    await typeText('Minimum', '800');
    await typeText('Maximum', '500');

    expect(await screen.findByText('The minimum is above the maximum.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
  });

  it('refuses a reversed date range inline', async () => {
    await openProspecting('permits');
    await press('Filters');
    await press('Dates…', 'radio');

    await pickDate(/^From/, new Date(2025, 8, 1));
    await pickDate(/^To/, new Date(2025, 2, 31));

    expect(await screen.findByText('The start date is after the end date.')).toBeOnTheScreen();
  });

  it('shows only the section being typed in while the keyboard is open', async () => {
    await openProspecting('diagnostics');
    await press('Filters');
    const keyboardEvent = { endCoordinates: { screenY: 500, height: 300 } };

    fireEvent(screen.getByText('Living area'), 'focus');
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
    expect(screen.getByLabelText('Minimum')).toBeVisible();
    expect(screen.queryByText('Energy class')).toBeNull();

    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
    expect(screen.getByText('Energy class')).toBeVisible();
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

  it('leads back to the whole list when no row matches the text', async () => {
    await openProspecting('diagnostics');
    await searchRows('Haussmann');

    await press('Show the whole list');

    expect(await findExportButton(diagnostics.length)).toBeOnTheScreen();
  });

  it('gives the count of a query over the limit, and no row', async () => {
    await openProspecting('parcels');

    expect(await screen.findByText('Narrow your filters')).toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(`^${fixture.plots.length.toLocaleString('en')} parcels match`)),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
  });

  it('mounts only the visible rows of the thousands that the suggestion lists', async () => {
    await openProspecting('parcels');

    await press('Limit to 500 m² and over');

    await screen.findByText(/^4,\d{3} parcels$/);
    expect((await findMountedRows()).length).toBeLessThan(30);
  });

  it('says that no zoning is published', async () => {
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
