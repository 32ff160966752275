import { z } from 'zod';
import type { RecordList } from '../domain/collections';
import { ResultLimitError, SourceError, type SourceId } from '../domain/errors';
import type { HttpClient, HttpRequest } from './httpClient';
import { parseRecords } from './parseReply';
import { encodeQuery } from './url';

/** The service truncates larger pages without an error. */
const PAGE_SIZE = 5000;
/** A longer filter is sent in a POST body. */
const MAX_GET_FILTER_LENGTH = 2000;
/** The service ignores a larger POST body and replies without filtering. */
const MAX_POST_FILTER_LENGTH = 2 * 1024 * 1024;

export type WfsFeature = { id?: unknown; geometry?: unknown; properties?: unknown };

export type WfsLayer<Item> = {
  source: SourceId;
  typeName: string;
  /** The geometry is returned only when its column is listed. */
  propertyNames: string[];
  /** Required for a query that can exceed one page. */
  sortBy?: string;
  /** Returns null for a malformed feature, which is skipped and counted. */
  parseFeature(feature: WfsFeature): Item | null;
};

export type ListOptions = {
  /** More matches reject with a `ResultLimitError`. The default is one page of 5,000. */
  maxCount?: number;
  signal?: AbortSignal;
};

export type WfsClient = {
  /** Returns every match of the CQL `filter`; never a truncated list. */
  listFeatures<Item>(
    layer: WfsLayer<Item>,
    filter: string,
    options?: ListOptions,
  ): Promise<RecordList<Item>>;
  /** Returns null when the service does not report the total. */
  countFeatures(
    layer: WfsLayer<unknown>,
    filter: string,
    signal?: AbortSignal,
  ): Promise<number | null>;
};

const pageSchema = z.object({
  features: z.custom<(WfsFeature | null)[]>(Array.isArray),
  // The service can report the string "unknown".
  numberMatched: z.number().nullable().catch(null),
});

function buildRequest(
  layer: WfsLayer<unknown>,
  filter: string,
  { startIndex, count, sortBy }: { startIndex: number; count: number; sortBy?: string },
): HttpRequest {
  const request = { source: layer.source, endpoint: 'wfs' } as const;
  const params = {
    SERVICE: 'WFS',
    VERSION: '2.0.0',
    REQUEST: 'GetFeature',
    TYPENAMES: layer.typeName,
    OUTPUTFORMAT: 'application/json',
    SRSNAME: 'EPSG:4326',
    PROPERTYNAME: layer.propertyNames.join(','),
    COUNT: String(count),
    ...(sortBy && { SORTBY: sortBy }),
    ...(startIndex > 0 && { STARTINDEX: String(startIndex) }),
  };
  const content = encodeQuery({ cql_filter: filter });
  // IGN's own client sends `SRID=` geometries only in a body.
  if (content.length <= MAX_GET_FILTER_LENGTH && !filter.includes('SRID=')) {
    return { ...request, path: '/ows', params: { ...params, CQL_FILTER: filter } };
  }
  if (content.length > MAX_POST_FILTER_LENGTH) {
    throw new RangeError(
      `filter must encode to at most ${MAX_POST_FILTER_LENGTH} bytes, received ${content.length}`,
    );
  }
  const body = { contentType: 'application/x-www-form-urlencoded', content };
  return { ...request, params, body };
}

export function createWfsClient(http: HttpClient): WfsClient {
  return {
    async listFeatures<Item>(layer: WfsLayer<Item>, filter: string, options: ListOptions = {}) {
      const { maxCount = PAGE_SIZE, signal } = options;
      const parseFeature = (feature: WfsFeature | null): Item | null =>
        feature && layer.parseFeature(feature);
      // Sorting a national layer has a cost, so it is requested only where paging needs it.
      const sortBy = maxCount > PAGE_SIZE ? layer.sortBy : undefined;
      let records: Item[] = [];
      let receivedCount = 0;
      while (true) {
        const request = buildRequest(layer, filter, {
          startIndex: receivedCount,
          count: PAGE_SIZE,
          sortBy,
        });
        const { features, numberMatched } = await http.fetchJson(
          { ...request, signal },
          pageSchema,
        );
        receivedCount += features.length;
        if ((numberMatched ?? receivedCount) > maxCount) {
          throw new ResultLimitError(numberMatched, maxCount);
        }
        const page = await parseRecords(layer.source, features, parseFeature, signal);
        records = records.concat(page.records);

        const isComplete =
          numberMatched === null ? features.length < PAGE_SIZE : receivedCount >= numberMatched;
        if (isComplete) return { records, skippedCount: receivedCount - records.length };
        if (features.length === 0) {
          const cause = new Error(`Paging ended at ${receivedCount} of ${numberMatched} features`);
          throw new SourceError('invalidResponse', layer.source, cause);
        }
      }
    },

    async countFeatures(layer, filter, signal) {
      const request = buildRequest(layer, filter, { startIndex: 0, count: 1 });
      const { numberMatched } = await http.fetchJson({ ...request, signal }, pageSchema);
      return numberMatched;
    },
  };
}
