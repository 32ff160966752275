import type { ServiceContext } from '../serviceContext';

export type DocumentService = {
  /** Cleans up after a launch that ended in the middle of an operation. */
  recoverInterruptedWork(): Promise<void>;
};

export function createDocumentService(_context: ServiceContext): DocumentService {
  return { recoverInterruptedWork: () => Promise.resolve() };
}
