import type { DocumentFailure, DocumentRecord, DocumentStep } from '../../domain/documentRecord';
import { throwIfCancelled } from '../../domain/errors';
import { toFailure } from '../../domain/failure';
import type { Parcel } from '../../domain/parcel';
import type { Shape } from '../../domain/shape';
import { renderPages } from '../../pdf/renderPages';
import { getLocalization, type ServiceContext } from '../serviceContext';
import type { DocumentRepository } from './documentRepository';
import { loadCurrentDocument } from './loadCurrentDocument';

type ProduceDocumentOptions = {
  record: DocumentRecord;
  /** Absent on a retry. */
  parcel?: Parcel;
  signal: AbortSignal;
  onStep: (step: DocumentStep) => void;
};

/** Returns the shapes of `shapeIds` that have not been deleted since, oldest first. */
function listShapes({ stores }: ServiceContext, shapeIds: string[]): Shape[] {
  const shapes = stores.shapes.getState().filter(({ id }) => shapeIds.includes(id));
  return shapes.reverse();
}

/** Takes a pending record through every step. Resolves to null once it is ready; never rejects. */
export async function produceDocument(
  context: ServiceContext,
  repository: DocumentRepository,
  { record, parcel: selectedParcel, signal, onStep }: ProduceDocumentOptions,
): Promise<DocumentFailure | null> {
  const { id, type, parcelId, baseMap, scale, shapeIds } = record;
  const localization = getLocalization(context);
  const shapes = listShapes(context, shapeIds);

  function beginStep(step: DocumentStep): void {
    throwIfCancelled(signal);
    onStep(step);
  }

  try {
    beginStep('loading');
    const request = { type, parcelId, selectedParcel, baseMap, scale, shapes, localization };
    const content = await loadCurrentDocument(context, request);
    if (!content) return { kind: 'parcelNotFound' };

    beginStep('layout');
    await repository.updateRecord(id, { status: 'generating' });
    const html = await renderPages(content, localization, signal);

    beginStep('printing');
    const printJob = { html, orientation: content.orientation };
    const bytes = await context.printQueue.printPdf(printJob, signal);

    beginStep('saving');
    await repository.savePdf(record, content.header.title, bytes);
    return null;
  } catch (error) {
    return toFailure(error);
  }
}
