import type { ProviderBaseUrls } from '../config/providers';
import type { HttpClient } from './httpClient';
import type { WfsClient } from './wfsClient';

/** The argument of every source factory. */
export type ApiClients = { http: HttpClient; wfs: WfsClient; baseUrls: ProviderBaseUrls };
