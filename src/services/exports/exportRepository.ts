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
  /** Resolves to null when the file is missing or damaged. */
  readPreviewTable(record: ExportRecord): Promise<PreviewTable | null>;
};

export function createExportRepository({ platform, stores }: ServiceContext): ExportRepository {
  const files = platform.documentFiles;
  const store = stores.exports;
  const { saveFiles, ...recordFiles } = createRecordFiles({
    files,
    store,
    directory: 'exports',
    getFilePaths: listExportFilePaths,
  });

  return {
    ...recordFiles,

    saveExport(fields, { nameParts, csv, preview, pdf }) {
      const newFiles = [
        { nameParts, extension: 'csv', content: csv },
        { nameParts, extension: 'jsonl', content: preview },
        ...(pdf ? [{ nameParts, extension: 'pdf', content: pdf }] : []),
      ];
      return saveFiles(newFiles, async ([filePath, previewFilePath, pdfFilePath = null]) => {
        const paths = { filePath, previewFilePath, pdfFilePath };
        const record = exportRecordSchema.parse({ id: platform.createUuid(), ...fields, ...paths });
        await store.update((records) => [record, ...records]);
        return record;
      });
    },

    async readPreviewTable({ previewFilePath }) {
      if ((await recordFiles.findFileUri(previewFilePath)) === null) return null;
      return decodePreviewTable(await files.readText(previewFilePath));
    },
  };
}
