import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createDiagnostics } from '../../dev/fixtures/diagnostics';
import { findExportButton, openProspecting } from '../support/prospectingScreen';
import { openMenuEntry, press, renderApp, typeText } from '../support/renderApp';
import { fixture } from '../support/testEnvironment';

const diagnostics = createDiagnostics(fixture);
const classGCount = diagnostics.filter(({ energyClass }) => energyClass === 'G').length;

async function pickDate(fieldName: RegExp, date: Date) {
  await press(fieldName);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'select', date));
}

describe('prospecting filters', () => {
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
