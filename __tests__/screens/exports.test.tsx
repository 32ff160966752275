import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ExportRequest } from '../../src/domain/exports/exportRequest';
import { buildExportRequest, listFilePaths, QUERIES } from '../support/exports';
import { openProspecting, searchRows } from '../support/prospectingScreen';
import { openMenuEntry, press, renderApp } from '../support/renderApp';
import { injectStorageFailure } from '../support/storageFailures';
import { startTestServices } from '../support/testEnvironment';

const EXPORT_NAME = 'Diagnostics · Valmery (10510)';
const EXPORT_ROW_NAME = /Class G/;

/** The export lacks the two newest diagnostics of its query. */
async function saveOutdatedExport(overrides: Partial<ExportRequest> = {}) {
  const { services, device } = await startTestServices();
  const request = await buildExportRequest(services, { query: QUERIES.diagnostics, ...overrides });
  const record = await services.exports.createExport({ ...request, rows: request.rows.slice(2) });
  return { device, record };
}

async function openSavedExports(options: Parameters<typeof renderApp>[0]) {
  const environment = await renderApp(options);
  await openMenuEntry(/Saved exports/);
  return environment;
}

it('creates one export on a double tap', async () => {
  const { device } = await openProspecting('permits', { permitKinds: ['PD'] });
  await press(/^Export \d/);
  const button = screen.getByRole('button', { name: 'Create the export' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByRole('button', { name: 'Share' });

  expect(listFilePaths(device).filter((path) => path.endsWith('.csv'))).toHaveLength(1);
});

it('reports a failed write in the export sheet, and exports on Retry', async () => {
  const { device } = await openProspecting('permits', { permitKinds: ['PD'] });
  await press(/^Export \d/);
  injectStorageFailure(device, { stepIndex: 0, mode: 'once' });
  await press('Create the export');
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();

  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeVisible();
});

it('previews an export offline, mounting only the visible rows', async () => {
  const { device, record } = await saveOutdatedExport();
  device.setOnline(false);
  await openSavedExports({ device });

  await press(EXPORT_ROW_NAME);

  expect((await screen.findAllByText('ADEME')).length).toBeLessThan(record.rowCount / 2);
});

it('shares the CSV from the list', async () => {
  const { device, record } = await saveOutdatedExport();
  await openSavedExports({ device });

  await press(`Share ${EXPORT_NAME}`);

  expect(device.log.sharedFiles).toEqual([
    { uri: device.documentFiles.getUri(record.filePath), mimeType: 'text/csv' },
  ]);
});

it('saves the PDF list from its viewer', async () => {
  const { device } = await saveOutdatedExport({ includesPdf: true });
  await openSavedExports({ device });

  await press(EXPORT_ROW_NAME);
  await press('PDF list');
  await press('Save');

  expect(device.log.savedFiles).toEqual([
    { uri: expect.stringMatching(/\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

it('deletes an export and its files without swiping, after a confirmation', async () => {
  const { device } = await saveOutdatedExport({ includesPdf: true });
  await openSavedExports({ device });

  await press('Delete exports');
  await press(`Delete ${EXPORT_NAME}`);
  await press('Delete');

  expect(await screen.findByText('No exports yet')).toBeVisible();
  expect(listFilePaths(device)).toEqual([]);
});

it('counts and marks the new rows after Run again', async () => {
  await openSavedExports(await saveOutdatedExport());

  await press(EXPORT_ROW_NAME);
  await press('Run again');
  await press('Show');

  expect(screen.getByText(/^2 new rows since/)).toBeVisible();
  expect(await screen.findAllByText('ADEME')).toHaveLength(2);
});

it('reports that a file is missing, and offers to run the export again', async () => {
  const { device, record } = await saveOutdatedExport();
  await device.documentFiles.deleteFile(record.filePath);
  await openSavedExports({ device });
  expect(await screen.findByText('File missing from this device')).toBeVisible();

  await press(`Run again: ${EXPORT_NAME}`);

  expect(await screen.findByRole('button', { name: 'Share' })).toBeVisible();
});

it('requires a connection to run again, and succeeds on Retry', async () => {
  const { device } = await saveOutdatedExport();
  device.setOnline(false);
  await openSavedExports({ device });
  await press(EXPORT_ROW_NAME);
  await press('Run again');
  expect(await screen.findByRole('heading', { name: 'Connection required' })).toBeVisible();

  await act(async () => device.setOnline(true));
  await press('Retry');

  expect(await screen.findByText(/^2 new rows since/)).toBeVisible();
});

it('closes the progress of Run again on Cancel', async () => {
  const { device } = await saveOutdatedExport({ includesPdf: true });
  const { renderPdf } = device.pdfRenderer;
  let resolveRenderPdf: (() => void) | undefined;
  device.pdfRenderer.renderPdf = (job) =>
    new Promise((resolve) => (resolveRenderPdf = () => resolve(renderPdf(job))));
  const expectedPaths = listFilePaths(device);
  await openSavedExports({ device });
  await press(EXPORT_ROW_NAME);
  await press('Run again');
  await waitFor(() => expect(resolveRenderPdf).toBeDefined());
  await screen.findByRole('button', { name: 'Cancel', disabled: false });

  await press('Cancel');
  await act(async () => resolveRenderPdf?.());

  expect(screen.queryByText('Updating the list')).toBeNull();
  expect(listFilePaths(device)).toEqual(expectedPaths);
});

it('opens the query in Prospecting when Run again finds nothing', async () => {
  const { fakes } = await openSavedExports(await saveOutdatedExport());
  fakes.behaviors = { diagnostics: 'empty' };
  await press(EXPORT_ROW_NAME);
  await press('Run again');

  await press('Edit the search');

  expect(await screen.findByRole('tab', { name: 'Diagnostics', selected: true })).toBeVisible();
  expect(await screen.findByText('No results for these filters')).toBeOnTheScreen();
});

it('closes the text search of an earlier list on Edit the search', async () => {
  const { device } = await saveOutdatedExport();
  const { fakes } = await openProspecting('permits', { permitKinds: ['PD'] }, { device });
  await searchRows('tilleuls');
  await press('Back');
  await openMenuEntry(/Saved exports/);
  fakes.behaviors = { diagnostics: 'empty' };
  await press(EXPORT_ROW_NAME);
  await press('Run again');

  await press('Edit the search');

  await screen.findByText('No results for these filters');
  expect(screen.queryByDisplayValue('tilleuls')).toBeNull();
});
