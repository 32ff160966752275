import { z } from 'zod';
import { mergeRecordLists, type RecordList } from '../domain/collections';
import { SourceError } from '../domain/errors';
import type { Permit } from '../domain/permit';
import { resolveDateRange } from '../domain/prospecting/dateRange';
import type { PermitFilters } from '../domain/prospecting/filters';
import type { ApiClients } from './apiClients';
import type { HttpRequest } from './httpClient';
import { parsePermit, STATUS_CODES, type PermitRecord } from './parsePermit';
import { parseJsonReply, parseRecords } from './parseReply';
import { listColumns, PERMIT_FILES, type PermitFile } from './permitFiles';

/**
 * `communeCodes` are codes at filing time, never an arrondissement's. The service applies only part
 * of the normalized `filters`, and a permit can have several records: merge, then filter.
 */
export type PermitSource = {
  countPermitRecords(
    communeCodes: string[],
    filters: PermitFilters,
    signal?: AbortSignal,
  ): Promise<number>;
  listPermitRecords(
    communeCodes: string[],
    filters: PermitFilters,
    signal?: AbortSignal,
  ): Promise<RecordList<Permit>>;
};

/** The service reports "no match" as a 400 whose body has this text. */
const NO_MATCH_MESSAGE = 'Le fichier est vide';

const recordsSchema = z.custom<(PermitRecord | null)[]>(Array.isArray);
const totalSchema = z.object({ total: z.number() });

function selectFiles({ permitKinds }: PermitFilters): PermitFile[] {
  return PERMIT_FILES.filter(
    (file) => !permitKinds || file.kinds.some((kind) => permitKinds.includes(kind)),
  );
}

function buildFilterParams(
  file: PermitFile,
  communeCodes: string[],
  filters: PermitFilters,
): Record<string, string> {
  // A request without a commune would download the whole country.
  if (communeCodes.length === 0) throw new RangeError('communeCodes must not be empty');
  const { permitKinds, permitStatuses } = filters;
  const params: Record<string, string> = { COMM: `in:${communeCodes.join(',')}` };
  if (permitKinds && file.kindColumn) params[file.kindColumn] = `in:${permitKinds.join(',')}`;
  if (permitStatuses) {
    params[file.statusColumn] =
      `in:${permitStatuses.map((status) => STATUS_CODES[status]).join(',')}`;
  }
  // A column takes one filter, so only one bound of the date range is sent.
  const { startDate, endDate } = resolveDateRange(filters.dateRange);
  if (startDate) params.DATE_REELLE_AUTORISATION = `gte:${startDate}`;
  else if (endDate) params.DATE_REELLE_AUTORISATION = `lte:${endDate}`;
  return params;
}

export function createPermitSource({ http }: ApiClients): PermitSource {
  /** Returns null when nothing matches. */
  async function fetchMatches<Value>(
    request: Pick<HttpRequest, 'path' | 'params' | 'signal'>,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    const { status, body } = await http.fetchText({
      ...request,
      source: 'permits',
      endpoint: 'permits',
      acceptedStatuses: [400],
    });
    if (status !== 400) return parseJsonReply('permits', body, schema);
    if (body.includes(NO_MATCH_MESSAGE)) return null;
    // A column that the service has withdrawn fails the whole request.
    const { columns, ...params } = request.params ?? {};
    if (columns) return fetchMatches({ ...request, params }, schema);
    throw new SourceError('httpError', 'permits', new Error(`Status 400: ${body}`));
  }

  return {
    async countPermitRecords(communeCodes, filters, signal) {
      async function countRecords(file: PermitFile): Promise<number> {
        const filterParams = buildFilterParams(file, communeCodes, filters);
        const params = { ...filterParams, columns: 'COMM', page: '1', pageSize: '10' };
        const page = await fetchMatches(
          { path: `/datafiles/${file.rid}/rows`, params, signal },
          totalSchema,
        );
        return page?.total ?? 0;
      }
      const counts = await Promise.all(selectFiles(filters).map(countRecords));
      return counts.reduce((total, count) => total + count, 0);
    },

    async listPermitRecords(communeCodes, filters, signal) {
      async function listRecords(file: PermitFile): Promise<RecordList<Permit>> {
        const filterParams = buildFilterParams(file, communeCodes, filters);
        const params = { ...filterParams, columns: listColumns(file).join(',') };
        const records = await fetchMatches(
          { path: `/datafiles/${file.rid}/json`, params, signal },
          recordsSchema,
        );
        return parseRecords(
          'permits',
          records ?? [],
          (record) => record && parsePermit(record, file),
          signal,
        );
      }
      return mergeRecordLists(await Promise.all(selectFiles(filters).map(listRecords)));
    },
  };
}
