import { act, fireEvent, screen } from '@testing-library/react-native';
import { generateDocuments } from '../support/documents';
import {
  createDeviceWithShapes,
  GARAGE_SHAPE,
  openDocumentPicker,
} from '../support/documentScreens';
import { readPageTexts, setUpPrinter } from '../support/printedPdf';
import { openMenuEntry, press, renderApp } from '../support/renderApp';
import { startTestServices } from '../support/testEnvironment';

const printPdf = setUpPrinter();

async function createDeviceWithDocument() {
  const { services, device } = await startTestServices();
  await generateDocuments(services);
  services.queryClient.clear();
  return device;
}

it('6. An included shape is announced, then printed with its legend and area', async () => {
  const { device } = await renderApp({ device: createDeviceWithShapes([GARAGE_SHAPE]) });
  await openDocumentPicker();

  await press('Generate 1 document');
  expect(screen.getByText('1 drawn shape will be printed')).toBeOnTheScreen();
  await press('Include');
  await screen.findByTestId('pdf-view');

  const pages = readPageTexts(await printPdf(device.log.printJobs[0]));
  expect(pages).toEqual([expect.stringContaining('Garage · 200.00 m²')]);
});

it('7. With the base map set to Plan, the location plan is printed on the plan map', async () => {
  const { device } = await renderApp();
  await press('Layers');
  await press('Plan', 'radio');
  await press('Close');
  await openDocumentPicker();

  await press(/^Cadastral plan/, 'checkbox');
  await press(/^Location plan/, 'checkbox');
  await press('Generate 1 document');
  await screen.findByTestId('pdf-view');

  const images = [...device.log.printJobs[0].html.matchAll(/;base64,([^"]+)/g)];
  const layers = images.map(([, base64]) => /data-layer="(\w+)"/.exec(atob(base64))[1]);
  expect(layers).toEqual(['plan', 'plan']);
});

it('10. In airplane mode, generation requires a connection and existing PDFs still open', async () => {
  const { device } = await renderApp({ device: await createDeviceWithDocument() });
  await openDocumentPicker();
  await act(async () => device.setOnline(false));

  await press('Generate 1 document');
  // The notice of the screen, and the toast that the press triggers.
  expect(screen.getAllByText('Connection required')).toHaveLength(2);

  await press('Back');
  await openMenuEntry(/^Documents/);
  await press(/^Cadastral plan/);
  expect((await screen.findByTestId('pdf-view')).props.uri).toMatch(/cadastral-plan.*\.pdf$/);
});

it('12. A deleted document leaves the history, and its file no longer exists', async () => {
  const { device } = await renderApp({ device: await createDeviceWithDocument() });
  expect(device.documentFiles.contents.size).toBe(1);
  await openMenuEntry(/^Documents/);

  await press('Delete Cadastral plan · AB 123');
  await act(async () => fireEvent.press(screen.getByLabelText('Delete')));

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(device.documentFiles.contents.size).toBe(0);
});
