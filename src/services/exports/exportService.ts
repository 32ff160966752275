import { createStore } from 'zustand/vanilla';
import { MissingFileError } from '../../domain/errors';
import type { ExportRecord } from '../../domain/exports/exportRecord';
import type {
  ExportOptions,
  ExportOutcome,
  ExportRequest,
} from '../../domain/exports/exportRequest';
import type { PreviewTable } from '../../domain/exports/previewTable';
import type { ReadableStore } from '../../storage/persistedStore';
import type { ServiceContext } from '../serviceContext';
import { createExportRepository } from './exportRepository';
import { produceExport } from './produceExport';
import { rerunExport } from './rerunExport';

/** Each field is null when its file is missing. */
type OpenedExport = { csvUri: string | null; table: PreviewTable | null };

export type ExportService = {
  /** By export id: true when one of its files is missing. */
  missingFiles: ReadableStore<Record<string, boolean | undefined>>;
  /** Stores the record with all its files, or rejects and stores nothing. */
  createExport(request: ExportRequest, options?: ExportOptions): Promise<ExportRecord>;
  /** Repeats the query of `record` as of today, and saves a new export with the new rows marked. */
  rerunExport(record: ExportRecord, options?: ExportOptions): Promise<ExportOutcome>;
  openExport(record: ExportRecord): Promise<OpenedExport>;
  /** When the file is gone, marks the export so and rejects with a `MissingFileError`. */
  getFileUri(exportId: string, filePath: string): Promise<string>;
  deleteExport(exportId: string): Promise<void>;
  /** Cleans up after a launch that ended in the middle of an operation. */
  recoverInterruptedWork(): Promise<void>;
};

export function createExportService(context: ServiceContext): ExportService {
  const repository = createExportRepository(context);
  const missingFiles = createStore<Record<string, boolean | undefined>>(() => ({}));

  return {
    missingFiles,
    createExport: (request, options) => produceExport(context, repository, request, options),
    rerunExport: (record, options) => rerunExport(context, repository, record, options),
    deleteExport: repository.deleteRecord,

    async openExport(record) {
      const csvUri = await repository.findFileUri(record.filePath);
      const table = await repository.readPreviewTable(record);
      if (!csvUri || !table) missingFiles.setState({ [record.id]: true });
      return { csvUri, table };
    },

    async getFileUri(exportId, filePath) {
      const uri = await repository.findFileUri(filePath);
      if (uri) return uri;
      missingFiles.setState({ [exportId]: true });
      throw new MissingFileError(filePath);
    },

    async recoverInterruptedWork() {
      await repository.removeOrphanFiles();
      const missingIds = await repository.listIdsWithMissingFile();
      missingFiles.setState(Object.fromEntries(missingIds.map((id) => [id, true])));
    },
  };
}
