import type { DocumentFailure, DocumentRecord, DocumentStep } from '../../domain/documentRecord';
import { throwIfCancelled } from '../../domain/errors';
import { toFailure } from '../../domain/failure';
import type { Parcel } from '../../domain/parcel';
import { parseParcelId } from '../../domain/parcelReference';
import type { Shape } from '../../domain/shape';
import { renderPages } from '../../pdf/renderPages';
import { getParcelsByNumberQuery } from '../parcels/parcelQueries';
import { getLocalization, type ServiceContext } from '../serviceContext';
import type { DocumentRepository } from './documentRepository';
import { loadDocument } from './loadDocument';

type Production = {
  record: DocumentRecord;
  /** Absent on a retry, which fetches the parcel again. */
  parcel?: Parcel;
  signal: AbortSignal;
  onStep: (step: DocumentStep) => void;
};

async function fetchParcel(context: ServiceContext, parcelId: string): Promise<Parcel | undefined> {
  const reference = parseParcelId(parcelId);
  if (!reference) return undefined;
  const parcels = await context.queryClient.fetchQuery(getParcelsByNumberQuery(context, reference));
  return parcels.find(({ id }) => id === parcelId);
}

/** Returns the shapes of `shapeIds` that have not been deleted since, oldest first. */
function listShapes({ stores }: ServiceContext, shapeIds: string[]): Shape[] {
  const shapes = stores.shapes.getState().filter(({ id }) => shapeIds.includes(id));
  return shapes.reverse();
}

/** Takes a pending record through every step. Resolves to null once it is ready; never rejects. */
export async function produceDocument(
  context: ServiceContext,
  repository: DocumentRepository,
  { record, parcel: knownParcel, signal, onStep }: Production,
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
    const parcel = knownParcel ?? (await fetchParcel(context, parcelId));
    if (!parcel) return { kind: 'parcelNotFound' };
    const content = await loadDocument(context, type, {
      parcel,
      baseMap,
      scale,
      shapes,
      localization,
    });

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
