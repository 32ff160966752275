import { waitForDocuments } from '../../dev/smoke/waitForDocuments';
import { getDocumentState } from '../../src/domain/documentRecord';
import type { Services } from '../../src/services/createServices';
import type { DocumentRequest } from '../../src/services/documents/documentService';
import { samplePlot } from './testEnvironment';

export function buildDocumentRequest(overrides: Partial<DocumentRequest> = {}): DocumentRequest {
  return {
    parcel: samplePlot.parcel,
    types: ['cadastralPlan'],
    scale: 'auto',
    shapeIds: [],
    ...overrides,
  };
}

/** Resolves to the ids once each document is ready or has failed. */
export async function generateDocuments(services: Services, overrides?: Partial<DocumentRequest>) {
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
