import { parse } from 'csv-parse/sync';
import type { MemoryDevice } from '../../dev/fakes/memoryDevice';
import type { ExportRequest } from '../../src/domain/exports/exportRequest';
import type { ProspectingQuery } from '../../src/domain/prospecting/query';
import { filterRowsByText, sortRows } from '../../src/domain/prospecting/rowList';
import type { Services } from '../../src/services/createServices';
import { runProspectingQuery } from '../../src/services/prospecting/runProspectingQuery';
import { fixture } from './testEnvironment';

const extent = { kind: 'municipality', municipality: fixture.municipality } as const;

export const QUERIES = {
  parcels: {
    dataset: 'parcels',
    extent,
    filters: { minAreaM2: 2000, maxAreaM2: 2300 },
    sort: 'area',
  },
  diagnostics: {
    dataset: 'diagnostics',
    extent,
    filters: { energyClasses: ['G'] },
    sort: 'newest',
  },
  permits: { dataset: 'permits', extent, filters: { permitKinds: ['PD'] }, sort: 'newest' },
} satisfies Record<string, ProspectingQuery>;

/** Lists `query` on the fake sources, and returns the request that exports that list. */
export async function buildExportRequest(
  services: Services,
  { query = QUERIES.permits, searchText = '', ...overrides }: Partial<ExportRequest> = {},
): Promise<ExportRequest> {
  const result = await runProspectingQuery(services, query);
  if (result.status !== 'ready') {
    throw new Error(`result.status must be ready, received "${result.status}"`);
  }
  return {
    query,
    searchText,
    rows: sortRows(filterRowsByText(result.rows, searchText), query.sort),
    retrievedAt: result.retrievedAt,
    format: 'spreadsheet',
    includesPdf: false,
    ...overrides,
  };
}

export async function createExport(services: Services, overrides?: Partial<ExportRequest>) {
  return services.exports.createExport(await buildExportRequest(services, overrides));
}

export function listFilePaths(device: MemoryDevice) {
  return [...device.documentFiles.contents.keys()];
}

/** Returns one object per row, keyed by header. */
export function readCsv(
  device: MemoryDevice,
  path: string,
  delimiter = ',',
): Record<string, string>[] {
  const bytes = Buffer.from(device.documentFiles.contents.get(path) ?? []);
  return parse(bytes, { bom: true, columns: true, delimiter });
}
