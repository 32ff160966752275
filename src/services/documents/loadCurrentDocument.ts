import type { DocumentType } from '../../domain/documentRecord';
import type { Parcel } from '../../domain/parcel';
import { parseParcelId } from '../../domain/parcelReference';
import type { PdfContent } from '../../pdf/renderPages';
import { getParcelsByNumberQuery } from '../parcels/parcelQueries';
import type { ServiceContext } from '../serviceContext';
import type { DocumentJob } from './documentData';
import { loadDocument } from './loadDocument';

type LoadRequest = Omit<DocumentJob, 'parcel'> & {
  type: DocumentType;
  parcelId: string;
  /** Can come from the file cache, and so be older than the retrieval date that is printed. */
  selectedParcel?: Parcel;
};

export async function fetchParcel(
  context: ServiceContext,
  parcelId: string,
): Promise<Parcel | undefined> {
  const reference = parseParcelId(parcelId);
  if (!reference) return undefined;
  const parcels = await context.queryClient.fetchQuery(getParcelsByNumberQuery(context, reference));
  return parcels.find(({ id }) => id === parcelId);
}

/**
 * Loads a document for the parcel as the cadastre publishes it now, or returns null when it no
 * longer does. `selectedParcel` rarely differs, so its document loads during the check.
 */
export async function loadCurrentDocument(
  context: ServiceContext,
  { type, parcelId, selectedParcel, ...options }: LoadRequest,
): Promise<PdfContent | null> {
  const [parcel, content] = await Promise.all([
    fetchParcel(context, parcelId),
    selectedParcel && loadDocument(context, type, { ...options, parcel: selectedParcel }),
  ]);
  if (!parcel) return null;
  if (content) {
    if (JSON.stringify(parcel) === JSON.stringify(selectedParcel)) return content;
    // Results that are cached by parcel id were computed on the outdated outline.
    await context.queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey.includes(parcelId),
      refetchType: 'none',
    });
  }
  return loadDocument(context, type, { ...options, parcel });
}
