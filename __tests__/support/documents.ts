import { waitForDocuments } from '../../dev/smoke/waitForDocuments';
import { getDocumentState, type DocumentType } from '../../src/domain/documentRecord';
import type { Services } from '../../src/services/createServices';
import type { DocumentRequest } from '../../src/services/documents/documentService';
import { samplePlot, type startTestServices } from './testEnvironment';

export function buildDocumentRequest(overrides: Partial<DocumentRequest> = {}): DocumentRequest {
  return {
    parcel: samplePlot.parcel,
    types: ['cadastralPlan'],
    scale: 'auto',
    shapeIds: [],
    ...overrides,
  };
}

/** Resolves to the ids once each document is ready or has failed. A given parcel joins the cadastre. */
export async function generateDocuments(services: Services, overrides?: Partial<DocumentRequest>) {
  if (overrides?.parcel) {
    services.sources.parcels.findParcelsByNumber = async () => [overrides.parcel];
  }
  const ids = await services.documents.generateDocuments(buildDocumentRequest(overrides));
  await waitForDocuments(services.documents);
  return ids;
}

export async function retryDocument(services: Services, id: string) {
  await services.documents.retryDocument(id);
  await waitForDocuments(services.documents);
}

export function listDocumentStates({ stores, documents }: Services) {
  const liveStates = documents.liveStates.getState();
  return stores.documents.getState().map((record) => getDocumentState(record, liveStates));
}

/** Returns the text of the HTML of a print job, with plain spaces, without printing it. */
export function readHtmlText(html: string) {
  return [...html.matchAll(/<text[^>]*>([^<]*)</g)]
    .map((match) => match[1])
    .join(' ')
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

export type DocumentEnvironment = Awaited<ReturnType<typeof startTestServices>>;

export async function readDocumentText(
  { services, device }: DocumentEnvironment,
  type: DocumentType,
  overrides?: Partial<DocumentRequest>,
) {
  await generateDocuments(services, { ...overrides, types: [type] });
  return readHtmlText(device.log.printJobs.at(-1).html);
}
