import { z } from 'zod';
import { deduplicateRecords, mergeRecordLists, type RecordList } from '../domain/collections';
import { ENERGY_CLASSES, type Diagnostic, type EnergyClassCounts } from '../domain/diagnostic';
import { ResultLimitError, SourceError } from '../domain/errors';
import { isOverseasCode, listArrondissementCodes } from '../domain/inseeCode';
import { resolveDateRange } from '../domain/prospecting/dateRange';
import type { DiagnosticFilters } from '../domain/prospecting/filters';
import { NEARBY_RADIUS_M, type SpatialExtent } from '../domain/prospecting/searchExtent';
import type { ApiClients } from './apiClients';
import type { HttpRequest } from './httpClient';
import { BUILDING_TYPE_VALUES, DIAGNOSTIC_FIELDS, parseDiagnostic } from './parseDiagnostic';
import { parseRecords } from './parseReply';

/** `inseeCodes` is not empty. A spatial extent finds nothing overseas, where positions are wrong. */
export type DiagnosticArea = SpatialExtent | { kind: 'municipalities'; inseeCodes: string[] };

/** `filters` are normalized. */
export type DiagnosticSource = {
  /** Counts every class, whatever `filters.energyClasses` is. */
  countDiagnostics(area: DiagnosticArea, filters: DiagnosticFilters): Promise<EnergyClassCounts>;
  /** Returns every match, or rejects with a `ResultLimitError` above `maxCount`. */
  listDiagnostics(
    area: DiagnosticArea,
    filters: DiagnosticFilters,
    options: { maxCount: number; signal?: AbortSignal },
  ): Promise<RecordList<Diagnostic>>;
};

const BASE_REQUEST = { source: 'diagnostics', endpoint: 'diagnostics' } as const;
const DATASET_PATH = '/datasets/dpe03existant';
/** Anonymous callers get 500 kB/s, so a page of this size takes about 3 s. */
const PAGE_SIZE = 2500;
const FIRST_OVERSEAS_POSTCODE = '97000';

const aggregationSchema = z.object({
  aggs: z.array(z.object({ value: z.string(), total: z.number() })),
});
const pageSchema = z.object({
  next: z.string().optional(),
  results: z.custom<unknown[]>(Array.isArray),
});
const firstPageSchema = pageSchema.extend({ total: z.number() });

function buildAreaParams(area: DiagnosticArea): Record<string, string> {
  if (area.kind === 'view') {
    const { west, south, east, north } = area.bounds;
    return { bbox: [west, south, east, north].map((degrees) => degrees.toFixed(6)).join(',') };
  }
  if (area.kind === 'nearby') {
    const { lat, lon } = area.center;
    return { geo_distance: `${lon.toFixed(6)},${lat.toFixed(6)},${NEARBY_RADIUS_M}` };
  }
  const inseeCodes = area.inseeCodes.flatMap((code) => [code, ...listArrondissementCodes(code)]);
  return {
    code_insee_ban_in: inseeCodes.join(','),
    // Most rows filed under an overseas commune are mainland dwellings geocoded by mistake.
    ...(inseeCodes.every(isOverseasCode) && { code_postal_brut_gte: FIRST_OVERSEAS_POSTCODE }),
  };
}

function buildFilterParams(filters: DiagnosticFilters): Record<string, string> {
  const { energyClasses, buildingTypes, minAreaM2, maxAreaM2 } = filters;
  const { startDate, endDate } = resolveDateRange(filters.dateRange);
  const hasOnlyBuildings = buildingTypes?.every((type) => type === 'building');
  const areaField = hasOnlyBuildings ? 'surface_habitable_immeuble' : 'surface_habitable_logement';
  const typeValues = buildingTypes?.map((type) => BUILDING_TYPE_VALUES[type]);
  return {
    ...(energyClasses && { etiquette_dpe_in: energyClasses.join(',') }),
    ...(typeValues && { type_batiment_in: typeValues.join(',') }),
    ...(startDate && { date_etablissement_dpe_gte: startDate }),
    ...(endDate && { date_etablissement_dpe_lte: endDate }),
    ...(minAreaM2 !== undefined && { [`${areaField}_gte`]: String(minAreaM2) }),
    ...(maxAreaM2 !== undefined && { [`${areaField}_lte`]: String(maxAreaM2) }),
  };
}

/** Returns the path and query of `nextUrl`, so that the request goes to the configured host. */
function getNextPath(nextUrl: string | undefined): string {
  const path = /\/datasets\/.+/.exec(nextUrl ?? '')?.[0];
  if (path) return path;
  const cause = new Error(`An incomplete list must link to its next page, received ${nextUrl}`);
  throw new SourceError('invalidResponse', 'diagnostics', cause);
}

export function createDiagnosticSource({ http }: ApiClients): DiagnosticSource {
  return {
    async countDiagnostics(area, filters) {
      const params = {
        ...buildAreaParams(area),
        ...buildFilterParams({ ...filters, energyClasses: undefined }),
        field: 'etiquette_dpe',
        size: '0',
      };
      const request = { ...BASE_REQUEST, path: `${DATASET_PATH}/values_agg`, params };
      const { aggs } = await http.fetchJson(request, aggregationSchema);
      const counts = { A: 0, B: 0, C: 0, D: 0, E: 0, F: 0, G: 0 };
      for (const energyClass of ENERGY_CLASSES) {
        counts[energyClass] = aggs.find(({ value }) => value === energyClass)?.total ?? 0;
      }
      return counts;
    },

    async listDiagnostics(area, filters, { maxCount, signal }) {
      const params = {
        ...buildAreaParams(area),
        ...buildFilterParams(filters),
        select: DIAGNOSTIC_FIELDS.join(','),
        sort: '-date_etablissement_dpe',
        size: String(PAGE_SIZE),
      };
      const request: HttpRequest = { ...BASE_REQUEST, signal };
      const firstPage = await http.fetchJson(
        { ...request, path: `${DATASET_PATH}/lines`, params },
        firstPageSchema,
      );
      const { total } = firstPage;
      if (total > maxCount) throw new ResultLimitError(total, maxCount);

      const lists: RecordList<Diagnostic>[] = [];
      let page: z.infer<typeof pageSchema> = firstPage;
      let receivedCount = 0;
      while (true) {
        lists.push(await parseRecords('diagnostics', page.results, parseDiagnostic, signal));
        receivedCount += page.results.length;
        // A full page has a `next` link even when it is the last one.
        if (receivedCount >= total) return deduplicateRecords(mergeRecordLists(lists));
        const path = getNextPath(page.results.length > 0 ? page.next : undefined);
        page = await http.fetchJson({ ...request, path }, pageSchema);
      }
    },
  };
}
