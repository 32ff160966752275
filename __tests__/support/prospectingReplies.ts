/** Provider replies in their wire formats, and a server that routes the prospecting requests. */
import { parse } from 'csv-parse/sync';
import { runProspectingQuery } from '../../src/services/prospecting/runProspectingQuery';
import { createQueryClient } from '../../src/services/query';
import { buildGeometry, offsetPoint } from './builders';
import {
  buildFeatureCollection,
  startProviderServer,
  type ReceivedRequest,
  type Reply,
} from './providerServer';

const PERMIT_FILE_NAMES = {
  '8b35affb': 'housing',
  f8f0700f: 'premises',
  '96883f50': 'development',
  '1a9a2f0c': 'demolition',
};

const GEOCODER_COLUMNS = [
  'result_status',
  'result_type',
  'result_id',
  'result_score',
  'result_housenumber',
  'result_street',
  'result_postcode',
  'result_city',
  'result_citycode',
  'latitude',
  'longitude',
  'result_latitude',
  'result_longitude',
];

export function buildMunicipalityExtent(inseeCode = '10220', name = 'Valmery') {
  const municipality = { inseeCode, name, postcodes: ['10510'], center: null, bounds: null };
  return { kind: 'municipality' as const, municipality };
}

/** A square view of `sizeM` whose south-west corner is `origin`. */
export function buildViewExtent(sizeM: number, origin = offsetPoint(0, 0)) {
  const corner = offsetPoint(sizeM, sizeM, origin);
  const bounds = { west: origin.lon, south: origin.lat, east: corner.lon, north: corner.lat };
  return { kind: 'view' as const, bounds };
}

/** A 30 m × 20 m parcel, `x` metres east of the origin. */
export function buildParcelFeature({ idu = '10220000AB0001', contenance = 600, x = 0 } = {}) {
  return {
    geometry: buildGeometry({ x, width: 30, height: 20 }),
    properties: { idu, nom_com: 'Valmery', feuille: 1, contenance },
  };
}

export function buildAddressFeature(overrides = {}) {
  return {
    geometry: null,
    properties: {
      id: '10220_0010_00018',
      numero: '18',
      rep: '',
      nom_voie: 'Rue Haute',
      code_postal: '10510',
      code_insee: '10220',
      nom_commune: 'Valmery',
      cad_parcelles: '',
      ...offsetPoint(5, 5),
      ...overrides,
    },
  };
}

export function buildDiagnosticLine(overrides = {}) {
  return {
    numero_dpe: '2610E0000001A',
    etiquette_dpe: 'G',
    date_etablissement_dpe: '2026-11-05',
    type_batiment: 'maison',
    surface_habitable_logement: 112,
    adresse_ban: '18 Rue Haute 10510 Valmery',
    code_postal_ban: '10510',
    nom_commune_ban: 'Valmery',
    code_insee_ban: '10220',
    _geopoint: '48.5,3.8',
    ...overrides,
  };
}

export function buildHousingRecord(overrides = {}) {
  return {
    COMM: '10220',
    TYPE_DAU: 'PC',
    NUM_DAU: '01022026A0001',
    ETAT_DAU: 2,
    DATE_REELLE_AUTORISATION: '2026-03-02',
    ADR_NUM_TER: '18',
    ADR_LIBVOIE_TER: 'RUE HAUTE',
    ADR_CODPOST_TER: '10510',
    SEC_CADASTRE1: 'AB',
    NUM_CADASTRE1: '1',
    NATURE_PROJET_COMPLETEE: 1,
    NB_LGT_TOT_CREES: 1,
    SURF_HAB_CREEE: 120,
    ...overrides,
  };
}

export function buildGeocoderMatch({ point = offsetPoint(5, 5), ...overrides } = {}) {
  return {
    result_status: 'ok',
    result_type: 'housenumber',
    result_id: '10220_0010_00018',
    result_score: 0.96,
    result_housenumber: '18',
    result_street: 'Rue Haute',
    result_postcode: '10510',
    result_city: 'Valmery',
    result_citycode: '10220',
    latitude: point.lat,
    longitude: point.lon,
    result_latitude: point.lat,
    result_longitude: point.lon,
    ...overrides,
  };
}

export function getCqlFilter({ params }: ReceivedRequest): string {
  return params.CQL_FILTER;
}

/** Reads a batch geocoder request with Node's multipart parser. */
export async function readUploadedRows({ headers, body }: ReceivedRequest) {
  const form = await new Response(body, {
    headers: { 'content-type': headers['content-type'] },
  }).formData();
  return parse(await (form.get('data') as File).text(), { columns: true });
}

/** Returns a WFS layer's name, a permit file's name, `geocoder`, `communes` or `diagnostics`. */
export function getRouteName({ path, params }: ReceivedRequest): string {
  if (params.TYPENAMES) return params.TYPENAMES.split(':')[1];
  if (path.includes('/datafiles/')) {
    return PERMIT_FILE_NAMES[path.split('/datafiles/')[1].slice(0, 8)];
  }
  if (path.includes('/geocodage/')) return 'geocoder';
  return path.endsWith('/communes') ? 'communes' : 'diagnostics';
}

/** The geocoder answers input row N with record N. Filters are not applied. */
async function buildReply(request: ReceivedRequest, records): Promise<Reply> {
  const { path, params } = request;
  if (params.TYPENAMES) {
    const startIndex = Number(params.STARTINDEX ?? 0);
    return buildFeatureCollection(
      records.slice(startIndex, startIndex + Number(params.COUNT)),
      records.length,
    );
  }
  if (path.endsWith('/csv')) {
    const matches = (await readUploadedRows(request)).map(
      (_, index) => records[index] ?? { result_status: 'not-found' },
    );
    const lines = matches.map((match) => GEOCODER_COLUMNS.map((column) => match[column]));
    return { body: [GEOCODER_COLUMNS, ...lines].map((cells) => cells.join(',')).join('\r\n') };
  }
  if (path.endsWith('/values_agg')) {
    return { body: { aggs: [{ value: 'G', total: records.length }] } };
  }
  if (path.endsWith('/lines')) return { body: { total: records.length, results: records } };
  if (path.endsWith('/rows')) return { body: { total: records.length } };
  if (path.endsWith('/json') && records.length === 0) {
    return { status: 400, body: { code: 400, message: 'Le fichier est vide' } };
  }
  return { body: records };
}

/** A route is a list of records, or a function that returns the reply. An omitted one is empty. */
export async function startProspectingServer(
  routes: Record<string, unknown[] | ((request: ReceivedRequest) => Reply)>,
) {
  const { sources, requests } = await startProviderServer((request) => {
    const route = routes[getRouteName(request)] ?? [];
    return Array.isArray(route) ? buildReply(request, route) : route(request);
  });
  const context = { sources, queryClient: createQueryClient() };
  const runQuery = (dataset, filters = {}, extent: object = buildMunicipalityExtent()) =>
    runProspectingQuery(context, { dataset, extent, filters, sort: 'street' });
  return { context, sources, requests, runQuery };
}
