import { array, constantFrom, sample } from 'fast-check';
import { StorageError } from '../../../src/domain/errors';
import type { Services } from '../../../src/services/createServices';
import { buildParcel } from '../../support/builders';
import { generateDocuments, listDocumentStates } from '../../support/documents';
import {
  injectStorageFailure,
  STORAGE_FAILURE_MODES,
  type StorageFailure,
} from '../../support/storageFailures';
import { startTestServices } from '../../support/testEnvironment';

const parcel = buildParcel();

const OPERATIONS = {
  generateOne: (services: Services) => generateDocuments(services, { parcel }),
  generateTwo: (services: Services) =>
    generateDocuments(services, { parcel, types: ['cadastralPlan', 'location'] }),
  /** Never deletes the oldest document, which must survive every failure. */
  async deleteNewest({ stores, documents }: Services) {
    const records = stores.documents.getState();
    if (records.length > 1) await documents.deleteDocument(records[0].id);
  },
};

type OperationName = keyof typeof OPERATIONS;

const operationName = constantFrom<OperationName>('generateOne', 'generateTwo', 'deleteNewest');
const SEQUENCES: OperationName[][] = [
  ['generateOne', 'deleteNewest'],
  ...sample(array(operationName, { minLength: 3, maxLength: 4 }), { seed: 7, numRuns: 2 }),
];

/** Runs `sequence` under `failure`, restarts, and checks the result. Returns false past the last step. */
async function checkSequence(sequence: OperationName[], failure: StorageFailure) {
  const { services, device } = await startTestServices({ behaviors: { tiles: 'empty' } });
  const [oldestId] = await generateDocuments(services, { parcel });
  const [expectedBytes] = device.documentFiles.contents.values();

  const injector = injectStorageFailure(device, failure);
  for (const name of sequence) {
    await OPERATIONS[name](services).catch((error) => expect(error).toBeInstanceOf(StorageError));
  }
  injector.restoreStorage();
  const shownStatuses = listDocumentStates(services).map(({ status }) => status);

  const records = (await startTestServices({ device })).services.stores.documents.getState();
  const readyRecords = records.filter(({ status }) => status === 'ready');
  expect(records.map(({ status }) => status)).toEqual(shownStatuses);
  expect(readyRecords.at(-1).id).toBe(oldestId);
  expect(device.documentFiles.contents).toEqual(
    new Map(readyRecords.map(({ filePath }) => [filePath, expectedBytes])),
  );
  return injector.hasFailed();
}

describe.each(STORAGE_FAILURE_MODES)('with failure mode "%s" at each storage step', (mode) => {
  it.each(SEQUENCES.map((sequence) => [sequence]))(
    'records and files are consistent after %j and a restart',
    async (sequence) => {
      let stepIndex = 0;
      while (await checkSequence(sequence, { stepIndex, mode })) stepIndex++;

      expect(stepIndex).toBeGreaterThan(sequence.length);
    },
  );
});
