import { createMemoryDevice } from '../../../dev/fakes/memoryDevice';
import { CancellationError, MissingFileError, PrintError } from '../../../src/domain/errors';
import type { ExportRequest } from '../../../src/domain/exports/exportRequest';
import { buildParcelRow } from '../../../src/domain/prospecting/rows';
import { buildAddress, buildParcel } from '../../support/builders';
import {
  buildExportRequest,
  createExport,
  listFilePaths,
  QUERIES,
  readCsv,
} from '../../support/exports';
import { startTestServices } from '../../support/testEnvironment';

const parcelRow = buildParcelRow(
  {
    parcel: buildParcel({ id: '010530000E0012' }),
    area: { areaM2: 1200, origin: 'registered' },
    footprint: { builtAreaM2: 150, builtRatio: 0.125, unbuiltAreaM2: 1050 },
    zone: null,
    point: { lat: 46.2, lon: -1.553621 },
  },
  {
    ...buildAddress({ postcode: '01000', inseeCode: '01053', municipality: 'Bourg-en-Bresse' }),
    precision: 'nearby',
    distanceM: 35,
  },
);

async function exportParcelInFrench(overrides: Partial<ExportRequest> = {}) {
  const { services, device } = await startTestServices({
    device: createMemoryDevice({ languageCode: 'fr' }),
  });
  await services.stores.settings.update((settings) => ({ ...settings, areaUnit: 'ha' }));
  const record = await services.exports.createExport({
    query: QUERIES.parcels,
    rows: [parcelRow],
    searchText: '',
    retrievedAt: new Date(2027, 0, 8, 0, 30).toISOString(),
    format: 'spreadsheet',
    includesPdf: false,
    ...overrides,
  });
  return { services, device, record };
}

it('writes every column of a parcel, in m² whatever the area unit', async () => {
  const { device, record } = await exportParcelInFrench();

  expect(readCsv(device, record.filePath, ';')).toEqual([
    {
      Adresse: 'Près du 14 Rue des Tilleuls',
      'Code postal': '="01000"',
      Commune: 'Bourg-en-Bresse',
      'Précision de l’adresse': 'Adresse voisine',
      'Référence cadastrale': '01053-000-0E-0012',
      'Surface (m²)': '1200',
      'Origine de la surface': 'Contenance',
      'Emprise bâtie (m²)': '150',
      'Bâti (%)': '12,5',
      'Surface libre (m²)': '1050',
      'Zone au centre': '',
      'Type de zone': '',
      'Libellé de la zone': '',
      'Distance à l’adresse (m)': '35',
      'Code INSEE': '="01053"',
      Latitude: '46,200000',
      Longitude: '-1,553621',
      Position: 'Exacte',
      Source: 'IGN, DGFiP, Géoportail de l’urbanisme, Base Adresse Nationale',
      'Date d’extraction': '08/01/2027',
    },
  ]);
});

it('writes raw identifiers and ISO dates in the standard format', async () => {
  const { device, record } = await exportParcelInFrench({ format: 'standard' });

  expect(readCsv(device, record.filePath)).toMatchObject([
    {
      'Code postal': '01000',
      'Référence cadastrale': '010530000E0012',
      'Date d’extraction': '2027-01-08',
    },
  ]);
});

it('leaves an unknown footprint empty rather than zero', async () => {
  const { device, record } = await exportParcelInFrench({
    rows: [{ ...parcelRow, footprint: null }],
  });

  expect(readCsv(device, record.filePath, ';')).toMatchObject([
    { 'Emprise bâtie (m²)': '', 'Bâti (%)': '', 'Surface libre (m²)': '' },
  ]);
});

it('spaces permit numbers for a spreadsheet', async () => {
  const { services, device } = await startTestServices();

  const [row] = readCsv(device, (await createExport(services)).filePath);

  expect(row?.['Permit number']).toMatch(/^PD 010 999 \d{2} V\d{4}$/);
});

it('exports exactly the given rows, in their order', async () => {
  const { services, device } = await startTestServices();
  const request = await buildExportRequest(services, { query: QUERIES.diagnostics });
  const rows = request.rows.slice(0, 5).reverse();

  const { filePath } = await services.exports.createExport({ ...request, rows });

  expect(readCsv(device, filePath).map((row) => row['DPE number'])).toEqual(
    rows.map(({ id }) => id),
  );
});

it('names the file after the dataset, extent, filters and date, in ASCII', async () => {
  const { record } = await exportParcelInFrench({ searchText: 'Église' });

  expect(record.filePath).toMatch(
    /^exports\/parcelles_valmery-10510_de-2000-m2-a-2300-m2_contenant-eglise_\d{4}-\d\d-\d\d\.csv$/,
  );
});

it('keeps the files of an earlier export of the same list', async () => {
  const { services, device } = await startTestServices();

  const first = await createExport(services);
  const second = await createExport(services);

  expect(services.stores.exports.getState()).toEqual([second, first]);
  expect(listFilePaths(device)).toHaveLength(4);
});

it('previews values as people read them, offline and after a restart', async () => {
  const { device, record } = await exportParcelInFrench({ format: 'standard' });
  device.setOnline(false);
  const { services } = await startTestServices({ device });

  const { table } = await services.exports.openExport(record);

  expect(table?.rows[0]?.texts).toEqual(
    expect.arrayContaining(['01000', '01053-000-0E-0012', '1\u00a0200', '08/01/2027']),
  );
});

it('keeps row ids out of the key-value storage', async () => {
  const { device } = await exportParcelInFrench();

  expect(device.storedValues.get('arpent.exports')).not.toContain(parcelRow.id);
});

it('stores nothing when the PDF cannot be printed', async () => {
  const { services, device } = await startTestServices();
  device.pdfRenderer.renderPdf = () => Promise.reject(new Error('Injected print failure'));

  await expect(createExport(services, { includesPdf: true })).rejects.toThrow(PrintError);

  expect(services.stores.exports.getState()).toEqual([]);
  expect(listFilePaths(device)).toEqual([]);
});

it('stores nothing when cancelled during printing', async () => {
  const { services, device } = await startTestServices();
  const controller = new AbortController();

  const creation = services.exports.createExport(
    await buildExportRequest(services, { includesPdf: true }),
    {
      signal: controller.signal,
      onProgress: ({ step }) => step === 'printing' && controller.abort(),
    },
  );

  await expect(creation).rejects.toThrow(CancellationError);
  expect(listFilePaths(device)).toEqual([]);
});

it('removes every file of a deleted export', async () => {
  const { services, device, record } = await exportParcelInFrench({ includesPdf: true });

  await services.exports.deleteExport(record.id);

  expect(listFilePaths(device)).toEqual([]);
});

it('marks an export whose file is missing at startup', async () => {
  const { device, record } = await exportParcelInFrench();
  await device.documentFiles.deleteFile(record.filePath);

  const { services } = await startTestServices({ device });

  expect(services.exports.missingFiles.getState()).toEqual({ [record.id]: true });
});

it('marks an export whose file disappears while the app runs', async () => {
  const { services, device, record } = await exportParcelInFrench();
  await device.documentFiles.deleteFile(record.filePath);

  await expect(services.exports.getFileUri(record.id, record.filePath)).rejects.toThrow(
    MissingFileError,
  );

  expect(services.exports.missingFiles.getState()).toEqual({ [record.id]: true });
});
