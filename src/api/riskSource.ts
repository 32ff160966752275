import type { z } from 'zod';
import type { LatLon } from '../domain/geo';
import { getCityCode, isArrondissementCode } from '../domain/inseeCode';
import type {
  DisasterOrder,
  PreventionPlanFamily,
  PreventionPlanList,
  RadonCategory,
  RiskLevel,
  RiskSummary,
  SeismicZone,
} from '../domain/risk';
import type { ApiClients } from './apiClients';
import type { HttpRequest } from './httpClient';
import { parseJsonReply } from './parseReply';
import {
  clayLevelSchema,
  disasterOrdersSchema,
  preventionPlansSchema,
  radonCategorySchema,
  seismicZoneSchema,
} from './riskDetailReplies';
import { riskSummarySchema } from './riskSummaryReply';

/** `inseeCode` is the parcel's: an arrondissement's in Paris, Lyon and Marseille. */
export type RiskSource = {
  /** Returns null when the service has no report for `point`. */
  fetchSummary(point: LatLon): Promise<RiskSummary | null>;
  listPreventionPlans(point: LatLon, family: PreventionPlanFamily): Promise<PreventionPlanList>;
  /** Returns null outside the mapped areas. */
  fetchClayLevel(point: LatLon): Promise<RiskLevel | null>;
  fetchSeismicZone(inseeCode: string): Promise<SeismicZone | null>;
  fetchRadonCategory(inseeCode: string): Promise<RadonCategory | null>;
  /** Newest first. */
  listDisasterOrders(inseeCode: string): Promise<DisasterOrder[]>;
};

const COORDINATE_DECIMAL_COUNT = 6;
/** Holds the orders of any municipality. The default is 10. */
const DISASTER_PAGE_SIZE = '1000';

const PREVENTION_PLAN_PATHS: Record<PreventionPlanFamily, string> = {
  natural: '/gaspar/pprn',
  technological: '/gaspar/pprt',
  mining: '/gaspar/pprm',
};

function buildRequest(path: string, params: Record<string, string>): HttpRequest {
  return { source: 'risks', endpoint: 'risks', path, params };
}

function buildPointParams({ lat, lon }: LatLon): { longitude: string; latitude: string } {
  return {
    longitude: lon.toFixed(COORDINATE_DECIMAL_COUNT),
    latitude: lat.toFixed(COORDINATE_DECIMAL_COUNT),
  };
}

/** Despite its name, `latlon` takes the longitude first. */
function buildLatLonParams(point: LatLon): { latlon: string } {
  const { longitude, latitude } = buildPointParams(point);
  return { latlon: `${longitude},${latitude}` };
}

/** About half of the first attempts at a report fail, and the route allows one request a second. */
const REPORT_RETRY_POLICY = { retryCount: 3, minDelayMs: 1250 };

export function createRiskSource({ http }: ApiClients): RiskSource {
  /** Returns null for an empty body and for a 404 that `request` accepts. */
  async function fetchOptionalJson<Value>(
    request: HttpRequest,
    schema: z.ZodType<Value>,
  ): Promise<Value | null> {
    const { status, body } = await http.fetchText(request);
    return status === 404 || body.trim() === '' ? null : parseJsonReply('risks', body, schema);
  }

  /** The service files some cities by arrondissement and others under the city's code. */
  async function fetchSeismicZone(inseeCode: string): Promise<SeismicZone | null> {
    const request = buildRequest('/zonage_sismique', { code_insee: inseeCode });
    const zone = await http.fetchJson(request, seismicZoneSchema);
    if (zone !== null || !isArrondissementCode(inseeCode)) return zone;
    return fetchSeismicZone(getCityCode(inseeCode));
  }

  return {
    fetchSummary(point) {
      const params = buildLatLonParams(point);
      return fetchOptionalJson(
        {
          source: 'risks',
          endpoint: 'riskReport',
          params,
          acceptedStatuses: [404],
          retryPolicy: REPORT_RETRY_POLICY,
        },
        riskSummarySchema,
      );
    },

    listPreventionPlans(point, family) {
      // With `latlon`, these routes return the plans of all France.
      const request = buildRequest(PREVENTION_PLAN_PATHS[family], buildPointParams(point));
      return http.fetchJson(request, preventionPlansSchema);
    },

    fetchClayLevel: (point) =>
      fetchOptionalJson(buildRequest('/rga', buildLatLonParams(point)), clayLevelSchema),

    fetchSeismicZone,

    fetchRadonCategory: (inseeCode) =>
      http.fetchJson(buildRequest('/radon', { code_insee: inseeCode }), radonCategorySchema),

    listDisasterOrders(inseeCode) {
      const params = { code_insee: getCityCode(inseeCode), page_size: DISASTER_PAGE_SIZE };
      return http.fetchJson(buildRequest('/gaspar/catnat', params), disasterOrdersSchema);
    },
  };
}
