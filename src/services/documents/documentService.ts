import { createStore } from 'zustand/vanilla';
import {
  getDocumentState,
  type DocumentFailure,
  type DocumentRecord,
  type DocumentState,
  type DocumentType,
  type LiveDocumentStates,
  type ScaleChoice,
} from '../../domain/documentRecord';
import { MissingFileError, SourceError } from '../../domain/errors';
import { toFailure } from '../../domain/failure';
import type { Parcel } from '../../domain/parcel';
import { formatParcelLabel } from '../../domain/parcelReference';
import type { ReadableStore } from '../../storage/persistedStore';
import type { ServiceContext } from '../serviceContext';
import { createDocumentRepository } from './documentRepository';
import { produceDocument } from './produceDocument';

export type DocumentRequest = {
  parcel: Parcel;
  types: readonly DocumentType[];
  /** Applies to the cadastral plan only. */
  scale: ScaleChoice;
  shapeIds: string[];
};

export type DocumentService = {
  /** Pass its state to `getDocumentState`. */
  liveStates: ReadableStore<LiveDocumentStates>;
  /**
   * Resolves to one id per type once the records are stored, while the work continues. A document
   * identical to a running one gets that one's id.
   */
  generateDocuments(request: DocumentRequest): Promise<string[]>;
  /** Restarts a failed document with its original base map, scale and shapes. */
  retryDocument(id: string): Promise<void>;
  /** Removes a new document, and returns a retried one to its earlier failure. */
  cancelDocument(id: string): Promise<void>;
  deleteDocument(id: string): Promise<void>;
  /** When the file is gone, marks the document so and rejects with a `MissingFileError`. */
  getDocumentUri(record: DocumentRecord): Promise<string>;
  /** Cleans up after a launch that ended in the middle of an operation. */
  recoverInterruptedWork(): Promise<void>;
};

type Attempt = {
  record: DocumentRecord;
  controller: AbortController;
  previousFailure?: DocumentFailure;
};

const MISSING_FILE_STATE: DocumentState = { status: 'failed', failure: { kind: 'missingFile' } };

function getContentKey({ parcelId, type, baseMap, scale, shapeIds }: DocumentRecord): string {
  return [parcelId, type, baseMap, scale, ...shapeIds].join(' ');
}

function buildRecords(
  { platform, stores }: ServiceContext,
  { parcel, types, scale, shapeIds }: DocumentRequest,
): DocumentRecord[] {
  const createdAt = new Date().toISOString();
  return types.map((type) => ({
    id: platform.createUuid(),
    type,
    parcelId: parcel.id,
    parcelLabel: formatParcelLabel(parcel),
    municipality: parcel.municipality,
    baseMap: stores.map.getState().activeBaseMap,
    scale: type === 'cadastralPlan' ? scale : 'auto',
    shapeIds,
    status: 'pending',
    filePath: null,
    failure: null,
    createdAt,
  }));
}

export function createDocumentService(context: ServiceContext): DocumentService {
  const repository = createDocumentRepository(context);
  const liveStates = createStore<LiveDocumentStates>(() => ({}));
  const attempts = new Map<string, Attempt>();

  function throwIfOffline(): void {
    if (!context.platform.network.isOnline()) throw new SourceError('offline', 'cadastre');
  }

  /** Synchronous, so that the second of two taps finds the attempt. */
  function beginAttempt(record: DocumentRecord, previousFailure?: DocumentFailure): Attempt {
    const attempt = { record, previousFailure, controller: new AbortController() };
    attempts.set(record.id, attempt);
    liveStates.setState({ [record.id]: { status: 'running', step: 'loading' } });
    return attempt;
  }

  async function endAttempt(id: string, failure: DocumentFailure | null): Promise<void> {
    if (failure) {
      // When this write fails too, the live state still shows the failure.
      await Promise.allSettled([repository.updateRecord(id, { status: 'failed', failure })]);
    }
    attempts.delete(id);
    liveStates.setState({ [id]: failure ? { status: 'failed', failure } : undefined });
  }

  async function runAttempt({ record, controller }: Attempt, parcel?: Parcel): Promise<void> {
    const failure = await produceDocument(context, repository, {
      record,
      parcel,
      signal: controller.signal,
      onStep: (step) => liveStates.setState({ [record.id]: { status: 'running', step } }),
    });
    if (!controller.signal.aborted) await endAttempt(record.id, failure);
  }

  function findRunningDuplicate(record: DocumentRecord): DocumentRecord | undefined {
    const runningRecords = [...attempts.values()].map((attempt) => attempt.record);
    return runningRecords.find((other) => getContentKey(other) === getContentKey(record));
  }

  async function deleteDocument(id: string): Promise<void> {
    attempts.get(id)?.controller.abort();
    try {
      await repository.deleteRecord(id);
    } catch (error) {
      if (attempts.has(id)) await endAttempt(id, toFailure(error));
      throw error;
    }
    await endAttempt(id, null);
  }

  return {
    liveStates,
    deleteDocument,

    async generateDocuments(request) {
      throwIfOffline();
      const records = buildRecords(context, request).map(
        (record) => findRunningDuplicate(record) ?? record,
      );
      const newRecords = records.filter(({ id }) => !attempts.has(id));
      const newAttempts = newRecords.map((record) => beginAttempt(record));
      try {
        await context.stores.documents.update((stored) => [...newRecords, ...stored]);
      } catch (error) {
        await Promise.all(newRecords.map(({ id }) => endAttempt(id, null)));
        throw error;
      }
      for (const attempt of newAttempts) void runAttempt(attempt, request.parcel);
      return records.map(({ id }) => id);
    },

    async retryDocument(id) {
      throwIfOffline();
      const record = repository.findRecord(id);
      const state = record && getDocumentState(record, liveStates.getState());
      if (!record || state?.status !== 'failed') return;
      const attempt = beginAttempt(record, state.failure);
      try {
        await repository.updateRecord(id, { status: 'pending', filePath: null, failure: null });
      } catch (error) {
        await endAttempt(id, state.failure);
        throw error;
      }
      void runAttempt(attempt);
    },

    async cancelDocument(id) {
      const attempt = attempts.get(id);
      const state = liveStates.getState()[id];
      // Saving cannot be interrupted, and the document is about to be ready.
      if (!attempt || (state?.status === 'running' && state.step === 'saving')) return;
      attempt.controller.abort();
      await (attempt.previousFailure
        ? endAttempt(id, attempt.previousFailure)
        : deleteDocument(id));
    },

    async getDocumentUri({ id, filePath }) {
      const uri = filePath === null ? null : await repository.findFileUri(filePath);
      if (uri) return uri;
      liveStates.setState({ [id]: MISSING_FILE_STATE });
      throw new MissingFileError(filePath ?? id);
    },

    async recoverInterruptedWork() {
      // Removing files first frees the space that the write below can need.
      await repository.removeOrphanFiles();
      const missingIds = await repository.listIdsWithMissingFile();
      liveStates.setState(Object.fromEntries(missingIds.map((id) => [id, MISSING_FILE_STATE])));
      await repository.failUnfinishedRecords();
    },
  };
}
