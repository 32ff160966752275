import type { RegulationLink } from '../domain/zone';
import { toHttpsUrl } from './url';

/** `nomfic` is a file name of the plan or a URL. Easements call it `fichier`. */
type LinkProperties = { urlfic: string | null; nomfic: string | null; gpu_doc_id: string | null };

export function buildPlanFileLink(
  baseUrl: string,
  planId: string,
  fileName: string,
): RegulationLink {
  const path = `${encodeURIComponent(planId)}/files/${encodeURIComponent(fileName)}`;
  const kind = /\.pdf$/i.test(fileName) ? 'pdf' : 'web';
  return { kind, url: `${baseUrl}/api/document/${path}` };
}

export function buildPlanPageUrl(baseUrl: string, planId: string): string {
  return `${baseUrl}/document/by-id/${encodeURIComponent(planId)}`;
}

/**
 * Resolves the link in the order of the official viewer. A URL supplied by the plan can be on any
 * host and of any type, so it opens in the browser; the app downloads only from `baseUrl`.
 */
export function resolveRegulationLink(
  baseUrl: string,
  { urlfic, nomfic, gpu_doc_id: planId }: LinkProperties,
): RegulationLink | null {
  const externalUrl = toHttpsUrl(urlfic) ?? toHttpsUrl(nomfic);
  if (externalUrl) return { kind: 'web', url: externalUrl };
  if (!planId) return null;

  const fileName = nomfic?.split('#')[0];
  if (!fileName) return { kind: 'web', url: buildPlanPageUrl(baseUrl, planId) };
  return buildPlanFileLink(baseUrl, planId, fileName);
}
