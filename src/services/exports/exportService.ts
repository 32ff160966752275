import type { ServiceContext } from '../serviceContext';

export type ExportService = {
  /** Cleans up after a launch that ended in the middle of an operation. */
  recoverInterruptedWork(): Promise<void>;
};

export function createExportService(_context: ServiceContext): ExportService {
  return { recoverInterruptedWork: () => Promise.resolve() };
}
