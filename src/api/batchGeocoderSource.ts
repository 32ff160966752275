import Papa from 'papaparse';
import type { Address } from '../domain/address';
import { splitIntoBatches } from '../domain/collections';
import { SourceError } from '../domain/errors';
import type { LatLon } from '../domain/geo';
import type { GeocodedAddress } from '../domain/prospecting/rowAddress';
import type { ApiClients } from './apiClients';
import { cleanGeocoderQuery } from './geocoderSource';
import type { HttpRequest } from './httpClient';

export type AddressQuery = { text: string; inseeCode: string };

/** `onProgress` receives the share of the rows done, from 0 to 1. */
type BatchOptions = { signal?: AbortSignal; onProgress?: (progress: number) => void };

/** Each method returns one item per input, in the same order; null where nothing matches. */
export type BatchGeocoderSource = {
  geocodeAddresses(
    queries: AddressQuery[],
    options?: BatchOptions,
  ): Promise<(GeocodedAddress | null)[]>;
  /** Finds the nearest numbered address within 200 m, which can be in another commune. */
  findNearestAddresses(points: LatLon[], options?: BatchOptions): Promise<(Address | null)[]>;
};

/** Keeps a request within its deadline. */
const ROWS_PER_REQUEST = 500;
const MAX_ATTEMPT_COUNT = 2;
const MIN_SCORE = 0.5;
/** No CSV line starts with `--`, so the content cannot imitate a boundary. */
const BOUNDARY = 'arpent-form-boundary';

const SEARCH_RESULT_COLUMNS = [
  'latitude',
  'longitude',
  'result_score',
  'result_status',
  'result_type',
  'result_id',
  'result_housenumber',
  'result_name',
  'result_street',
  'result_postcode',
  'result_city',
  'result_citycode',
];

type CsvRow = Record<string, string | undefined>;

type Operation<Input, Result> = {
  path: string;
  /** Form fields whose value is the name of an input column. */
  columnSelectors: Record<string, string>;
  /** Empty requests every column. */
  resultColumns: string[];
  buildRow(input: Input): CsvRow;
  parseRow(row: CsvRow): Result | null;
};

function parseAddress(row: CsvRow, latText = '', lonText = ''): Address | null {
  const point = { lat: Number.parseFloat(latText), lon: Number.parseFloat(lonText) };
  const street = row.result_street || row.result_name;
  const isMatch = row.result_status === 'ok' && row.result_type !== 'municipality';
  if (!isMatch || !street || Number.isNaN(point.lat) || Number.isNaN(point.lon)) return null;
  return {
    id: row.result_id ?? '',
    houseNumber: row.result_housenumber ?? '',
    street,
    postcode: row.result_postcode ?? '',
    municipality: row.result_city ?? '',
    inseeCode: row.result_citycode ?? '',
    point,
    parcelIds: [],
  };
}

const SEARCH_OPERATION: Operation<AddressQuery, GeocodedAddress> = {
  path: '/search/csv',
  columnSelectors: { columns: 'address', citycode: 'citycode' },
  resultColumns: SEARCH_RESULT_COLUMNS,
  buildRow: ({ text, inseeCode }) => ({ citycode: inseeCode, address: cleanGeocoderQuery(text) }),
  parseRow(row) {
    const address = parseAddress(row, row.latitude, row.longitude);
    const score = Number(row.result_score);
    return address && score >= MIN_SCORE ? { ...address, score } : null;
  },
};

const REVERSE_OPERATION: Operation<LatLon, Address> = {
  path: '/reverse/csv',
  columnSelectors: { type: 'type' },
  resultColumns: [],
  buildRow: ({ lat, lon }) => ({ type: 'housenumber', lon: lon.toFixed(6), lat: lat.toFixed(6) }),
  // The service declares `result_latitude`, but its published source fills `latitude`.
  parseRow: (row) =>
    parseAddress(row, row.result_latitude || row.latitude, row.result_longitude || row.longitude),
};

/** React Native's `FormData` takes a file only by URI, so the body is written as text. */
function buildMultipartBody(
  fields: [name: string, value: string][],
  csv: string,
): HttpRequest['body'] {
  const parts = [
    ...fields.map(([name, value]) => `name="${name}"\r\n\r\n${value}`),
    `name="data"; filename="data.csv"\r\nContent-Type: text/csv\r\n\r\n${csv}`,
  ];
  const content = parts
    .map((part) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${part}\r\n`)
    .join('');
  return {
    contentType: `multipart/form-data; boundary=${BOUNDARY}`,
    content: `${content}--${BOUNDARY}--\r\n`,
  };
}

function parseCsvReply(body: string, expectedRowCount: number): CsvRow[] {
  const { data, meta } = Papa.parse<CsvRow>(body, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (meta.fields?.includes('result_status') && data.length === expectedRowCount) return data;
  const cause = new Error(
    `The reply must have ${expectedRowCount} rows with a result_status, received ${data.length} rows`,
  );
  throw new SourceError('invalidResponse', 'geocoder', cause);
}

export function createBatchGeocoderSource({ http }: ApiClients): BatchGeocoderSource {
  /** A backend failure marks rows as `error` inside an HTTP 200, which is not "no match". */
  async function fetchRows(request: HttpRequest, rowCount: number): Promise<CsvRow[]> {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      const rows = parseCsvReply((await http.fetchText(request)).body, rowCount);
      if (rows.every((row) => row.result_status !== 'error')) return rows;
    }
    const cause = new Error(`result_status is "error" after ${MAX_ATTEMPT_COUNT} attempts`);
    throw new SourceError('httpError', 'geocoder', cause);
  }

  async function runOperation<Input, Result>(
    { path, columnSelectors, resultColumns, buildRow, parseRow }: Operation<Input, Result>,
    inputs: Input[],
    { signal, onProgress }: BatchOptions = {},
  ): Promise<(Result | null)[]> {
    const fields = Object.entries(columnSelectors);
    for (const column of resultColumns) fields.push(['result_columns', column]);

    const results: (Result | null)[] = [];
    for (const batch of splitIntoBatches(inputs, ROWS_PER_REQUEST)) {
      const body = buildMultipartBody(fields, Papa.unparse(batch.map(buildRow)));
      const request = { source: 'geocoder', endpoint: 'geocoder', path, body, signal } as const;
      results.push(...(await fetchRows(request, batch.length)).map(parseRow));
      onProgress?.(results.length / inputs.length);
    }
    return results;
  }

  return {
    geocodeAddresses: (queries, options) => runOperation(SEARCH_OPERATION, queries, options),
    findNearestAddresses: (points, options) => runOperation(REVERSE_OPERATION, points, options),
  };
}
