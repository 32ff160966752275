import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import type { Shape } from '../../src/domain/shape';
import { buildCorners, buildShape } from '../support/builders';
import { generateDocuments, readHtmlText } from '../support/documents';
import { readPageTexts, setUpPrinter } from '../support/printedPdf';
import { openMenuEntry, press, renderApp, selectPlot } from '../support/renderApp';
import { samplePlot, startTestServices } from '../support/testEnvironment';

const printPdf = setUpPrinter();

const GARAGE = buildShape({
  legend: 'Garage',
  points: buildCorners({ width: 20, height: 10, origin: samplePlot.center }),
});

function createDeviceWithShapes(shapes: Shape[]) {
  const device = createMemoryDevice();
  device.storedValues.set('arpent.shapes', JSON.stringify({ version: 1, data: shapes }));
  return device;
}

async function createDeviceWithDocument() {
  const { services, device } = await startTestServices();
  await generateDocuments(services);
  services.queryClient.clear();
  return device;
}

async function openPicker() {
  await selectPlot();
  await press('Generate document');
}

it('6. an included shape is announced, then printed with its legend and area', async () => {
  const { device } = await renderApp({ device: createDeviceWithShapes([GARAGE]) });
  await openPicker();

  await press('Generate 1 document');
  expect(screen.getByText('1 drawn shape will be printed')).toBeOnTheScreen();
  await press('Include');
  await screen.findByTestId('pdf-view');

  const pages = readPageTexts(await printPdf(device.log.printJobs[0]));
  expect(pages).toEqual([expect.stringContaining('Garage · 200.00 m²')]);
});

it('7. with the base map set to Plan, the location plan is printed on the plan map', async () => {
  const { device } = await renderApp();
  await press('Layers');
  await press('Plan', 'radio');
  await press('Close');
  await openPicker();

  await press(/^Cadastral plan/, 'checkbox');
  await press(/^Location plan/, 'checkbox');
  await press('Generate 1 document');
  await screen.findByTestId('pdf-view');

  const images = [...device.log.printJobs[0].html.matchAll(/;base64,([^"]+)/g)];
  const layers = images.map(([, base64]) => /data-layer="(\w+)"/.exec(atob(base64))[1]);
  expect(layers).toEqual(['plan', 'plan']);
});

it('10. in airplane mode, generation requires a connection and existing PDFs still open', async () => {
  const { device } = await renderApp({ device: await createDeviceWithDocument() });
  await openPicker();
  await act(async () => device.setOnline(false));

  await press('Generate 1 document');
  // The notice of the screen, and the toast that answers the press.
  expect(screen.getAllByText('Connection required')).toHaveLength(2);

  await press('Back');
  await openMenuEntry(/^Documents/);
  await press(/^Cadastral plan/);
  expect((await screen.findByTestId('pdf-view')).props.uri).toMatch(/cadastral-plan.*\.pdf$/);
});

it('12. a deleted document leaves the history, and its file no longer exists', async () => {
  const { device } = await renderApp({ device: await createDeviceWithDocument() });
  expect(device.documentFiles.contents.size).toBe(1);
  await openMenuEntry(/^Documents/);

  await press('Delete Cadastral plan · AB 123');
  await act(async () => fireEvent.press(screen.getByLabelText('Delete')));

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(device.documentFiles.contents.size).toBe(0);
});

it('prints no shape after Exclude', async () => {
  const { device } = await renderApp({ device: createDeviceWithShapes([GARAGE]) });
  await openPicker();

  await press('Generate 1 document');
  await press('Exclude');
  await screen.findByTestId('pdf-view');

  expect(readHtmlText(device.log.printJobs[0].html)).not.toContain('Garage');
});

it('asks nothing when no shape is both visible and included', async () => {
  const shapes = [
    buildShape({ visible: false }),
    buildShape({ id: 'shape-2', includeInDocs: false }),
  ];
  await renderApp({ device: createDeviceWithShapes(shapes) });
  await openPicker();

  await press('Generate 1 document');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('names the source that timed out, and opens the document after Retry', async () => {
  const { fakes } = await renderApp();
  await openPicker();
  fakes.behaviors = { cadastre: 'timeout' };
  await press('Generate 1 document');
  await screen.findByText('The cadastre (IGN) is not responding');

  fakes.behaviors = {};
  await press(/^Retry Cadastral plan/);

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('retries every failed document with one press', async () => {
  const { fakes } = await renderApp();
  await openPicker();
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
  await openPicker();
  await press('Generate 1 document');

  await press('Cancel generation');

  expect(await screen.findByRole('button', { name: 'Generate document' })).toBeOnTheScreen();
  expect(JSON.parse(device.storedValues.get('arpent.documents')).data).toEqual([]);
});
