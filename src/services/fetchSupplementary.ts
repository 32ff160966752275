import { SourceError, type SourceErrorKind } from '../domain/errors';
import type { Verifiable } from '../domain/verifiable';
import type { Query } from './query';
import type { ServiceContext } from './serviceContext';

const FATAL_ERROR_KINDS: SourceErrorKind[] = ['timeout', 'offline'];

/**
 * Awaits a part that a document or a list is usable without. A refusal resolves to `notVerified`;
 * a timeout or the offline state rejects. A `queryFn` that calls it caches the refusal as data.
 */
export async function settleSupplementary<Data>(request: Promise<Data>): Promise<Verifiable<Data>> {
  try {
    return { status: 'verified', value: await request };
  } catch (error) {
    if (!(error instanceof SourceError) || FATAL_ERROR_KINDS.includes(error.kind)) throw error;
    return { status: 'notVerified' };
  }
}

export function fetchSupplementary<Data>(
  { queryClient }: ServiceContext,
  query: Query<Data>,
): Promise<Verifiable<Data>> {
  return settleSupplementary(queryClient.fetchQuery(query));
}
