import {
  PROVIDER_BASE_URLS,
  type EndpointId,
  type ProviderBaseUrls,
} from '../src/config/providers';

/** With a `proxyUrl`, `https://HOST/PATH` becomes `<proxyUrl>/HOST/PATH`. */
export function resolveBaseUrls(proxyUrl: string | undefined): ProviderBaseUrls {
  const baseUrls = { ...PROVIDER_BASE_URLS };
  if (!proxyUrl) return baseUrls;
  const proxyPrefix = `${proxyUrl.replace(/\/$/, '')}/`;
  for (const endpoint of Object.keys(baseUrls) as EndpointId[]) {
    baseUrls[endpoint] = baseUrls[endpoint].replace('https://', proxyPrefix);
  }
  return baseUrls;
}
