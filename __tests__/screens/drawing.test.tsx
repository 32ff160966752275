import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  drawPoints,
  openShapesList,
  RECTANGLE_CORNERS,
  saveRectangle,
} from '../support/drawShapes';
import { getMapProps, panMapTo, press, renderApp, typeText } from '../support/renderApp';
import { samplePlot } from '../support/testEnvironment';

const [southWest, southEast, northEast, northWest] = RECTANGLE_CORNERS;

describe('measure mode', () => {
  it('shows the live perimeter', async () => {
    await renderApp();

    await drawPoints(RECTANGLE_CORNERS);

    expect(screen.getByText('Perimeter 60.00 m · 4 points')).toBeOnTheScreen();
  });

  it('shows the live length of a line', async () => {
    await renderApp();
    await drawPoints([southWest, southEast]);

    await press('Line', 'radio');

    expect(screen.getByText('20.00 m')).toBeOnTheScreen();
  });

  it('selects no parcel', async () => {
    await renderApp();
    await panMapTo(samplePlot.center);

    await drawPoints([samplePlot.center]);

    expect(getMapProps().polygons).toEqual([]);
  });

  it('disables Finish below three points', async () => {
    await renderApp();

    await drawPoints([southWest, southEast]);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('keeps the points of a rejected polygon for Undo', async () => {
    await renderApp();
    await drawPoints([southWest, southEast, northWest, northEast]);
    await press('Finish');
    await screen.findByText(/^A polygon cannot cross itself/);

    await press('Undo point');

    expect(screen.getByText('100.00 m²')).toBeOnTheScreen();
  });

  it('confirms before Cancel discards points', async () => {
    await renderApp();
    await drawPoints([southWest]);

    await press('Cancel');

    expect(screen.getByText('Discard this shape?')).toBeOnTheScreen();
  });

  it('confirms before Android Back discards points', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await drawPoints([southWest]);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText('Discard this shape?')).toBeOnTheScreen();
  });

  it('keeps the legend when the shape cannot be saved', async () => {
    const { device } = await renderApp();
    jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await saveRectangle('Pool');

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Legend (optional)')).toHaveDisplayValue('Pool');
  });
});

describe('the shapes list', () => {
  async function openListWithOneShape() {
    const environment = await renderApp();
    await saveRectangle('Pool');
    await openShapesList();
    return environment;
  }

  it('persists across a restart', async () => {
    const { device } = await openListWithOneShape();
    screen.unmount();

    await renderApp({ device });

    expect(getMapProps().polygons[0].outline).toEqual(RECTANGLE_CORNERS);
  });

  it('renames a shape', async () => {
    await openListWithOneShape();

    await press('Rename');
    await typeText('Legend (optional)', ' Garage ');
    await press('Save');

    expect(await screen.findByText('Garage')).toBeOnTheScreen();
  });

  it('hides a shape from the map', async () => {
    await openListWithOneShape();

    await press('Hide');
    await press('Back');

    expect(getMapProps().polygons).toEqual([]);
  });

  it('excludes a shape from documents', async () => {
    await openListWithOneShape();

    await press('Include in documents', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Include in documents' })).not.toBeChecked();
  });

  it('frames a shape on the map, with its measurement', async () => {
    await openListWithOneShape();

    await press(/^Pool/);

    expect(screen.getByTestId('map')).toHaveTextContent('200.00 m²');
  });

  it('deletes a shape after a confirmation', async () => {
    await openListWithOneShape();

    await press('Delete Pool');
    await press('Delete');

    expect(await screen.findByText('No shapes yet')).toBeOnTheScreen();
  });
});
