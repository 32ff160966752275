import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBoundsCenter } from '../../src/domain/bounds';
import { getMapProps, openMenuEntry, press, renderApp, typeText } from '../support/renderApp';
import { samplePlot } from '../support/testEnvironment';

const { inseeCode } = samplePlot.parcel;

async function openSearch(tabName, options) {
  const environment = await renderApp(options);
  await openMenuEntry(/^Search/);
  await press(tabName, 'tab');
  return environment;
}

function findSampleParcelHeading() {
  return screen.findByRole('heading', { name: 'Parcel AB 123' });
}

describe('Address', () => {
  it('selects the parcel of the chosen address', async () => {
    await openSearch('Address');

    await typeText('Address or municipality', '14 rue des tilleuls');
    await press(/^14 Rue des Tilleuls/);

    expect(await findSampleParcelHeading()).toBeOnTheScreen();
  });

  it('opens the best match when submitted before the suggestions appear', async () => {
    await openSearch('Address');
    await typeText('Address or municipality', '14 rue des tilleuls');

    fireEvent(screen.getByLabelText('Address or municipality'), 'submitEditing');

    expect(await findSampleParcelHeading()).toBeOnTheScreen();
  });

  it('reports that a pasted reference starts with a postcode', async () => {
    await openSearch('Address');

    await typeText('Address or municipality', '10510 AB 123');

    expect(await screen.findByText('10510 is the postcode of:')).toBeOnTheScreen();
  });

  it('replaces the sheet that was open on the map with its result', async () => {
    await renderApp();
    await press('Layers');

    await press('Address, parcel…');
    await typeText('Address or municipality', `${inseeCode} AB 123`);
    await press(/Open this parcel reference/);

    expect(await findSampleParcelHeading()).toBeOnTheScreen();
  });

  it('recognises a pasted reference', async () => {
    await openSearch('Address');

    await typeText('Address or municipality', `${inseeCode}-000-ab-0123`);
    await press(/Open this parcel reference/);

    expect(await findSampleParcelHeading()).toBeOnTheScreen();
  });

  it('offers to swap a pasted pair that is outside France', async () => {
    await openSearch('Address');
    await typeText('Address or municipality', '-1.55, 47.2');
    await press(/Go to these coordinates/);
    await screen.findByText('No cadastral data here');

    await press('Swap');

    expect(getBoundsCenter(getMapProps().targetBounds).lat).toBeCloseTo(47.2, 3);
  });

  it('shows a notice when no address matches', async () => {
    await openSearch('Address', { behaviors: { geocoder: 'empty' } });

    await typeText('Address or municipality', 'rue des tilleuls');

    expect(await screen.findByText('No address found')).toBeOnTheScreen();
  });

  it('searches the text typed offline once the network returns', async () => {
    const { device } = await openSearch('Address');
    await act(async () => device.setOnline(false));
    await typeText('Address or municipality', '14 rue des tilleuls');
    await screen.findByText('Connection required');

    await act(async () => device.setOnline(true));

    expect(await screen.findByText('14 Rue des Tilleuls')).toBeOnTheScreen();
  });
});

describe('Coordinates', () => {
  it('selects the parcel at a point typed with decimal commas', async () => {
    await openSearch('Coordinates');

    await typeText('Latitude', samplePlot.center.lat.toFixed(6).replace('.', ','));
    await typeText('Longitude', samplePlot.center.lon.toFixed(6).replace('.', ','));
    await press('Search');

    expect(await findSampleParcelHeading()).toBeOnTheScreen();
  });

  it('fills both fields from a pasted pair', async () => {
    await openSearch('Coordinates');

    await typeText('Latitude', `47°12'00"N 1°33'00"W`);

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-1.550000');
  });
});

describe('Reference', () => {
  it('disables Search for an invalid section', async () => {
    await openSearch('Reference');

    await typeText('INSEE code', `${inseeCode} AB 123`);
    await typeText('Section', 'A1');

    expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  });

  it('accepts a Corsican code in lower case', async () => {
    await openSearch('Reference');

    await typeText('INSEE code', '2a004');

    expect(screen.getByLabelText('INSEE code')).toHaveDisplayValue('2A004');
  });

  it('offers the municipality of a postcode', async () => {
    await openSearch('Reference');
    await typeText('INSEE code', '10510');

    await press('Valmery', 'radio');

    expect(screen.getByLabelText('INSEE code')).toHaveDisplayValue(inseeCode);
  });

  it('looks the code up by name', async () => {
    await openSearch('Reference');

    await press('Find by name');
    await typeText('Name or code', 'valmery');
    await press(new RegExp(`INSEE ${inseeCode}`));

    expect(screen.getByLabelText('INSEE code')).toHaveDisplayValue(inseeCode);
  });

  it('reports that an unknown parcel is not found', async () => {
    await openSearch('Reference');

    await typeText('INSEE code', `${inseeCode} QQ 9999`);
    await press('Search');

    expect(await screen.findByText('Parcel not found')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  async function reopenAfterOneSearch() {
    await openSearch('Reference');
    await typeText('INSEE code', `${inseeCode} AB 123`);
    await press('Search');
    await press('Close');
    await openMenuEntry(/^Search/);
  }

  it('reopen their parcel', async () => {
    await reopenAfterOneSearch();

    await press(/^Parcel AB 123/);

    expect(await findSampleParcelHeading()).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await reopenAfterOneSearch();

    await press('Clear');
    await press('Delete');

    expect(screen.getByText('No recent searches')).toBeOnTheScreen();
  });
});
