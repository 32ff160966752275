import type { DocumentType } from '../../domain/documentRecord';
import type { PdfContent } from '../../pdf/renderPages';
import { composeParcelDocument, type DocumentBody } from '../../pdf/templates/parcelDocument';
import type { ServiceContext } from '../serviceContext';
import { loadAddresses, loadCadastreEditionDate, type DocumentJob } from './documentData';
import { loadCadastralPlan } from './loadCadastralPlan';
import { loadLandValueNotice } from './loadLandValueNotice';
import { loadLocationPlan } from './loadLocationPlan';
import { loadMatrixStatement } from './loadMatrixStatement';
import { loadRiskExtract } from './loadRiskExtract';
import { loadUrbanPlanExtract } from './loadUrbanPlanExtract';

/** Fetches the data of one document type, and passes it to that type's template. */
type DocumentLoader = (context: ServiceContext, job: DocumentJob) => Promise<DocumentBody>;

const DOCUMENT_LOADERS: Record<DocumentType, DocumentLoader> = {
  cadastralPlan: loadCadastralPlan,
  location: loadLocationPlan,
  urbanPlan: loadUrbanPlanExtract,
  risk: loadRiskExtract,
  landValue: loadLandValueNotice,
  matrix: loadMatrixStatement,
};

export async function loadDocument(
  context: ServiceContext,
  type: DocumentType,
  job: DocumentJob,
): Promise<PdfContent> {
  const [body, addresses, cadastreEditionDate] = await Promise.all([
    DOCUMENT_LOADERS[type](context, job),
    loadAddresses(context, job),
    loadCadastreEditionDate(context, job),
  ]);
  const generatedAt = new Date().toISOString();
  return composeParcelDocument(job, body, { type, addresses, cadastreEditionDate, generatedAt });
}
