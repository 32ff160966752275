import { SourceError, type SourceErrorKind } from '../../domain/errors';
import type { Verifiable } from '../../domain/verifiable';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

const FATAL_ERROR_KINDS: SourceErrorKind[] = ['timeout', 'offline'];

/**
 * Fetches a part that a document can be printed without. A refusal resolves to `notVerified`; a
 * timeout or the offline state rejects. Never call it from a `queryFn`, which would cache the
 * refusal as data.
 */
export async function fetchSupplementary<Data>(
  { queryClient }: ServiceContext,
  query: Query<Data>,
): Promise<Verifiable<Data>> {
  try {
    return { status: 'verified', value: await queryClient.fetchQuery(query) };
  } catch (error) {
    if (!(error instanceof SourceError) || FATAL_ERROR_KINDS.includes(error.kind)) throw error;
    return { status: 'notVerified' };
  }
}
