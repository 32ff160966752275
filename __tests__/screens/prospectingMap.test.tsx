import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createDiagnostics } from '../../dev/fixtures/diagnostics';
import { createPermits } from '../../dev/fixtures/permits';
import { formatParcelLabel } from '../../src/domain/parcelReference';
import {
  findExportButton,
  openProspecting,
  pressFirstRow,
  searchRows,
} from '../support/prospectingScreen';
import { getMapProps, openMenuEntry, panMapTo, press } from '../support/renderApp';
import { fixture, samplePlot, startTestServices } from '../support/testEnvironment';

const diagnostics = createDiagnostics(fixture);
const dividedParcelPermits = createPermits(fixture).filter(
  ({ citedParcels }) => citedParcels[0].number >= '9000',
);
const { registeredAreaM2 } = samplePlot.parcel;
const SAMPLE_FILTERS = { minAreaM2: registeredAreaM2, maxAreaM2: registeredAreaM2 };

async function previewRow(searchText: string) {
  await searchRows(searchText);
  await pressFirstRow();
}

function getLonSpanDegrees() {
  const { east, west } = getMapProps().targetBounds;
  return east - west;
}

afterEach(() => jest.restoreAllMocks());

describe('prospecting map view', () => {
  it('centres on the tapped row and shows its fields', async () => {
    const [diagnostic] = diagnostics;
    await openProspecting('diagnostics');

    await previewRow(diagnostic.id);

    const { east, west } = getMapProps().targetBounds;
    expect((east + west) / 2).toBeCloseTo(diagnostic.point.lon, 6);
    expect(screen.getByText(diagnostic.id)).toBeOnTheScreen();
  });

  it('steps through the list with previous and next', async () => {
    await openProspecting('diagnostics');
    await pressFirstRow();
    expect(screen.getByRole('button', { name: 'Previous result' })).toBeDisabled();

    await press('Next result');

    expect(screen.getByText(`2 of ${diagnostics.length.toLocaleString('en')}`)).toBeOnTheScreen();
  });

  it('zooms in on a tapped cluster', async () => {
    await openProspecting('diagnostics');
    await press('Map', 'radio');
    const initialSpanDegrees = getLonSpanDegrees();

    await act(async () => getMapProps().markers[0].onPress());

    expect(getLonSpanDegrees()).toBeLessThan(initialSpanDegrees / 1.9);
  });

  it('reaches every diagnostic of one building from its marker', async () => {
    const building = diagnostics.find(({ buildingType }) => buildingType === 'building');
    const expectedCount = diagnostics.filter(({ point }) => point === building.point).length;
    await openProspecting('diagnostics');
    await press('Map', 'radio');
    await panMapTo(building.point, 8);

    await press(`Group of ${expectedCount} results`);
    await press('Next result');

    expect(screen.getByText(`2 of ${expectedCount} here`)).toBeOnTheScreen();
  });

  it('gives the registered area in the chosen unit and in m²', async () => {
    const { services, device } = await startTestServices();
    await services.stores.settings.update((settings) => ({ ...settings, areaUnit: 'a' }));
    await openProspecting('parcels', SAMPLE_FILTERS, { device });

    await previewRow('AB 123');

    const expectedText = `${(registeredAreaM2 / 100).toFixed(2)} a · ${registeredAreaM2.toLocaleString('en')} m²`;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the same results after Open parcel, without a new search', async () => {
    const { sources } = await openProspecting('parcels', SAMPLE_FILTERS);
    await previewRow('AB 123');
    await press('Open parcel');
    await screen.findByRole('heading', { name: 'Parcel AB 123' });
    const listParcels = jest.spyOn(sources.parcels, 'listParcels');

    await openMenuEntry(/Prospecting/);

    const expectedPlots = fixture.plots.filter(
      ({ parcel }) => parcel.registeredAreaM2 === registeredAreaM2,
    );
    expect(await findExportButton(expectedPlots.length)).toBeOnTheScreen();
    expect(listParcels).not.toHaveBeenCalled();
  });

  it('opens the parcel at the exact address of a diagnostic', async () => {
    const diagnostic = diagnostics.find(({ address }) => address.precision === 'exact');
    const { parcel } = fixture.plots.find(
      ({ addresses }) => addresses[0]?.point === diagnostic.point,
    );
    await openProspecting('diagnostics');
    await previewRow(diagnostic.id);

    await press('Open parcel');

    expect(
      await screen.findByRole('heading', { name: `Parcel ${formatParcelLabel(parcel)}` }),
    ).toBeOnTheScreen();
  });

  it('selects no parcel from an approximate position', async () => {
    await openProspecting('permits');
    await previewRow(dividedParcelPermits.find(({ street }) => street !== '').id);
    expect(screen.queryByRole('button', { name: 'Open parcel' })).toBeNull();

    await press('Explore the area');

    await screen.findByRole('button', { name: 'Menu' });
    expect(getMapProps().polygons).toEqual([]);
  });

  it('reports that a row has no position', async () => {
    await openProspecting('permits');

    await previewRow(dividedParcelPermits.find(({ street }) => street === '').id);

    expect(screen.getByText(/could not be located/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open parcel' })).toBeDisabled();
  });

  it('closes the card, then the map view, on Android Back', async () => {
    await openProspecting('diagnostics');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressFirstRow();
    const [, handleBackPress] = addListener.mock.lastCall as [string, () => boolean];

    await act(async () => handleBackPress());
    expect(screen.queryByRole('button', { name: 'Next result' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Map' })).toBeChecked();

    await act(async () => handleBackPress());
    expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
  });
});
