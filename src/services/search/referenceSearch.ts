import type { Parcel } from '../../domain/parcel';
import { DEFAULT_PREFIX, type ParcelReference } from '../../domain/parcelReference';
import { compareText } from '../../domain/text';
import { getParcelsByNumberQuery } from '../parcels/parcelQueries';
import type { ServiceContext } from '../serviceContext';

export type ReferenceSearchResult =
  | { status: 'found'; parcel: Parcel }
  | { status: 'ambiguous'; parcels: Parcel[] }
  | { status: 'notFound'; suggestion: ParcelReference | null };

/** Deeds pad section A as `0A`, which is often retyped with the letter O. */
function suggestCorrection(reference: ParcelReference): ParcelReference | null {
  if (!/^O[A-Z]$/.test(reference.section)) return null;
  return { ...reference, section: reference.section.replace('O', '0') };
}

/** The default prefix, when it matches nothing, stands for every prefix. */
export async function searchByReference(
  context: ServiceContext,
  reference: ParcelReference,
): Promise<ReferenceSearchResult> {
  const candidates = await context.queryClient.fetchQuery(
    getParcelsByNumberQuery(context, reference),
  );
  const exactMatches = candidates.filter((parcel) => parcel.prefix === reference.prefix);
  const acceptsAnyPrefix = exactMatches.length === 0 && reference.prefix === DEFAULT_PREFIX;
  const parcels = acceptsAnyPrefix ? [...candidates] : exactMatches;
  parcels.sort((first, second) => compareText(first.id, second.id));

  const [parcel] = parcels;
  if (!parcel) return { status: 'notFound', suggestion: suggestCorrection(reference) };
  return parcels.length === 1 ? { status: 'found', parcel } : { status: 'ambiguous', parcels };
}
