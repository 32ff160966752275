import type { DocumentRecord } from '../../domain/documentRecord';
import { toIsoDate } from '../../domain/prospecting/dateRange';
import { createRecordFiles, type RecordFiles } from '../../storage/recordFiles';
import type { ServiceContext } from '../serviceContext';

export type DocumentRepository = Omit<RecordFiles, 'saveFiles'> & {
  findRecord(id: string): DocumentRecord | undefined;
  updateRecord(id: string, changes: Partial<DocumentRecord>): Promise<void>;
  /** Writes the file, then marks the record as ready. */
  savePdf(record: DocumentRecord, title: string, bytes: Uint8Array): Promise<void>;
  /** Marks the records that an earlier launch left unfinished. */
  failUnfinishedRecords(): Promise<void>;
};

function isUnfinished({ status }: DocumentRecord): boolean {
  return status === 'pending' || status === 'generating';
}

export function createDocumentRepository({ platform, stores }: ServiceContext): DocumentRepository {
  const store = stores.documents;
  const { saveFiles, ...recordFiles } = createRecordFiles({
    files: platform.documentFiles,
    store,
    directory: 'documents',
    getFilePaths: ({ filePath }) => (filePath === null ? [] : [filePath]),
  });

  function updateRecords(
    isMatch: (record: DocumentRecord) => boolean,
    changes: Partial<DocumentRecord>,
  ): Promise<void> {
    return store.update((records) =>
      records.map((record) => (isMatch(record) ? { ...record, ...changes } : record)),
    );
  }

  function updateRecord(id: string, changes: Partial<DocumentRecord>): Promise<void> {
    return updateRecords((record) => record.id === id, changes);
  }

  return {
    ...recordFiles,
    findRecord: (id) => store.getState().find((record) => record.id === id),
    updateRecord,

    savePdf({ id, municipality, parcelLabel }, title, content) {
      const date = toIsoDate(new Date());
      const nameParts = [title, municipality, parcelLabel, date];
      return saveFiles([{ nameParts, extension: 'pdf', content }], ([filePath]) =>
        updateRecord(id, { status: 'ready', filePath }),
      );
    },

    async failUnfinishedRecords() {
      if (!store.getState().some(isUnfinished)) return;
      await updateRecords(isUnfinished, { status: 'failed', failure: { kind: 'interrupted' } });
    },
  };
}
