import {
  exportRecordSchema,
  listExportFilePaths,
  type ExportRecord,
} from '../../domain/exports/exportRecord';
import { decodePreviewTable, type PreviewTable } from '../../domain/exports/previewTable';
import { createRecordFiles, type RecordFiles } from '../../storage/recordFiles';
import type { ServiceContext } from '../serviceContext';

type RecordFields = Omit<ExportRecord, 'id' | 'filePath' | 'previewFilePath' | 'pdfFilePath'>;

type FileContents = {
  nameParts: string[];
  csv: Uint8Array;
  preview: string;
  pdf: Uint8Array | null;
};

export type ExportRepository = Omit<RecordFiles, 'saveFiles'> & {
  /** Writes the files, then the record. */
  saveExport(fields: RecordFields, contents: FileContents): Promise<ExportRecord>;
  /** Resolves to null when the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Resolves to null when the file is missing or damaged. */
  readPreviewTable(record: ExportRecord): Promise<PreviewTable | null>;
};

export function createExportRepository({ platform, stores }: ServiceContext): ExportRepository {
  const files = platform.documentFiles;
  const store = stores.exports;
  const { saveFiles, ...recordFiles } = createRecordFiles({
    platform,
    store,
    storeKey: 'arpent.exports',
    directory: 'exports',
    getFilePaths: listExportFilePaths,
  });

  async function findFileUri(path: string): Promise<string | null> {
    return (await files.getSize(path)) === null ? null : files.getUri(path);
  }

  return {
    ...recordFiles,
    findFileUri,

    async saveExport(fields, { nameParts, csv, preview, pdf }) {
      const id = platform.createUuid();
      const newFiles = [
        { nameParts, extension: 'csv', content: csv },
        { nameParts, extension: 'jsonl', content: preview },
        ...(pdf ? [{ nameParts, extension: 'pdf', content: pdf }] : []),
      ];
      let savedPaths: string[] = [];

      function buildRecord([filePath, previewFilePath, pdfFilePath]: string[]): ExportRecord {
        const paths = { filePath, previewFilePath, pdfFilePath: pdfFilePath ?? null };
        return exportRecordSchema.parse({ id, ...fields, ...paths });
      }

      await saveFiles(newFiles, (paths) => {
        savedPaths = paths;
        return store.update((records) => [buildRecord(paths), ...records]);
      });
      return buildRecord(savedPaths);
    },

    async readPreviewTable({ previewFilePath }) {
      if ((await findFileUri(previewFilePath)) === null) return null;
      return decodePreviewTable(await files.readText(previewFilePath));
    },
  };
}
