import { screen } from '@testing-library/react-native';
import { buildShape } from '../support/builders';
import { readHtmlText } from '../support/documents';
import {
  createDeviceWithShapes,
  GARAGE_SHAPE,
  openDocumentPicker,
} from '../support/documentScreens';
import { press, renderApp } from '../support/renderApp';

it('prints no shape after Exclude', async () => {
  const { device } = await renderApp({ device: createDeviceWithShapes([GARAGE_SHAPE]) });
  await openDocumentPicker();

  await press('Generate 1 document');
  await press('Exclude');
  await screen.findByTestId('pdf-view');

  expect(readHtmlText(device.log.printJobs[0].html)).not.toContain('Garage');
});

it('skips the shapes dialog when no shape is both visible and included', async () => {
  const shapes = [
    buildShape({ visible: false }),
    buildShape({ id: 'shape-2', includeInDocs: false }),
  ];
  await renderApp({ device: createDeviceWithShapes(shapes) });
  await openDocumentPicker();

  await press('Generate 1 document');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('names the source that timed out, and opens the document after Retry', async () => {
  const { fakes } = await renderApp();
  await openDocumentPicker();
  fakes.behaviors = { cadastre: 'timeout' };
  await press('Generate 1 document');
  await screen.findByText('The cadastre (IGN) is not responding');

  fakes.behaviors = {};
  await press(/^Retry Cadastral plan/);

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('retries every failed document with one press', async () => {
  const { fakes } = await renderApp();
  await openDocumentPicker();
  fakes.behaviors = { cadastre: 'timeout' };
  await press(/^Location plan/, 'checkbox');
  await press('Generate 2 documents');
  await screen.findByText('Not completed');

  fakes.behaviors = {};
  await press('Retry all');

  expect(await screen.findByText('2 of 2 ready')).toBeOnTheScreen();
});

it('returns to the parcel and keeps no document after a cancellation', async () => {
  const { device, sources } = await renderApp();
  sources.tiles.fetchMapImage = () => new Promise(() => undefined);
  await openDocumentPicker();
  await press('Generate 1 document');

  await press('Cancel generation');

  expect(await screen.findByRole('button', { name: 'Generate document' })).toBeOnTheScreen();
  expect(JSON.parse(device.storedValues.get('arpent.documents')).data).toEqual([]);
});
