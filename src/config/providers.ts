/** Every host that the app contacts. All are keyless services of the French State. */
export const PROVIDER_BASE_URLS = {
  geocoder: 'https://data.geopf.fr/geocodage',
  wfs: 'https://data.geopf.fr/wfs',
  wmts: 'https://data.geopf.fr/wmts',
  rasterWms: 'https://data.geopf.fr/wms-r/wms',
  vectorWms: 'https://data.geopf.fr/wms-v/ows',
  municipalities: 'https://geo.api.gouv.fr',
  urbanPlan: 'https://www.geoportail-urbanisme.gouv.fr',
  etalabCadastre: 'https://cadastre.data.gouv.fr',
  transactions: 'https://dvf-api.data.gouv.fr',
  risks: 'https://www.georisques.gouv.fr/api/v1',
  riskReport: 'https://www.georisques.gouv.fr/api/v1/resultats_rapport_risque',
  diagnostics: 'https://data.ademe.fr/data-fair/api/v1',
  permits: 'https://data.statistiques.developpement-durable.gouv.fr/dido/api/v1',
};

export type EndpointId = keyof typeof PROVIDER_BASE_URLS;
export type ProviderBaseUrls = Record<EndpointId, string>;

type RateLimit = { requestsPerSecond?: number; concurrency?: number };

/** At or below each published limit. Limits apply per endpoint, also on a shared host. */
export const RATE_LIMITS: Record<EndpointId, RateLimit> = {
  geocoder: { requestsPerSecond: 25 },
  wfs: { requestsPerSecond: 28 },
  wmts: { concurrency: 4 },
  rasterWms: { requestsPerSecond: 20 },
  vectorWms: { requestsPerSecond: 10, concurrency: 4 },
  municipalities: { requestsPerSecond: 10 },
  urbanPlan: { concurrency: 4 },
  etalabCadastre: { concurrency: 2 },
  transactions: { concurrency: 4 },
  risks: { requestsPerSecond: 5 },
  riskReport: { requestsPerSecond: 1 },
  diagnostics: { requestsPerSecond: 10 },
  permits: { concurrency: 2 },
};

/** The deadline of one call, retries included, counted from when it leaves its queue. */
export const REQUEST_TIMEOUT_MS = 20_000;
