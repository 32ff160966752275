import { array, constantFrom, sample } from 'fast-check';
import type { MemoryDevice } from '../../../dev/fakes/memoryDevice';
import { StorageError } from '../../../src/domain/errors';
import type { ExportRecord } from '../../../src/domain/exports/exportRecord';
import type { ExportRequest } from '../../../src/domain/exports/exportRequest';
import type { Services } from '../../../src/services/createServices';
import { buildExportRequest } from '../../support/exports';
import {
  injectStorageFailure,
  STORAGE_FAILURE_MODES,
  type StorageFailure,
} from '../../support/storageFailures';
import { startTestServices } from '../../support/testEnvironment';

type Operation = 'exportCsv' | 'exportCsvAndPdf' | 'deleteNewest';

const anyOperation = constantFrom<Operation>('exportCsv', 'exportCsvAndPdf', 'deleteNewest');
const SEQUENCES: Operation[][] = [
  ['exportCsvAndPdf', 'deleteNewest'],
  ...sample(array(anyOperation, { minLength: 3, maxLength: 5 }), { seed: 11, numRuns: 3 }),
];
const PATH_KEYS = ['filePath', 'previewFilePath', 'pdfFilePath'] as const;

let request: ExportRequest;
beforeAll(async () => {
  request = await buildExportRequest((await startTestServices()).services);
  request.rows = request.rows.slice(0, 1);
});

function readFileTexts({ documentFiles }: MemoryDevice) {
  return new Map<string | null, string>(
    [...documentFiles.contents].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  );
}

/** Returns the records that the user expects after `operation`. Never deletes the oldest one. */
async function runOperation(services: Services, operation: Operation, records: ExportRecord[]) {
  if (operation !== 'deleteNewest') {
    const includesPdf = operation === 'exportCsvAndPdf';
    return [await services.exports.createExport({ ...request, includesPdf }), ...records];
  }
  const [newest, ...olderRecords] = records;
  if (!newest || olderRecords.length === 0) return records;
  await services.exports.deleteExport(newest.id);
  return olderRecords;
}

/** Runs `sequence` under `failure`, restarts, and checks the result. Returns false past the last step. */
async function checkSequence(sequence: Operation[], failure: StorageFailure) {
  const { services, device } = await startTestServices();
  const oldest = await services.exports.createExport({ ...request, includesPdf: true });
  const intactContents = readFileTexts(device);
  let expectedRecords = [oldest];

  const injector = injectStorageFailure(device, failure);
  for (const operation of sequence) {
    try {
      expectedRecords = await runOperation(services, operation, expectedRecords);
    } catch (error) {
      expect(error).toBeInstanceOf(StorageError);
    }
  }
  injector.restoreStorage();
  const restarted = await startTestServices({ device });

  const expectedContents = new Map();
  for (const record of expectedRecords) {
    for (const key of PATH_KEYS) {
      if (record[key]) expectedContents.set(record[key], intactContents.get(oldest[key]));
    }
  }
  expect(services.stores.exports.getState()).toEqual(expectedRecords);
  expect(restarted.services.stores.exports.getState()).toEqual(expectedRecords);
  expect(readFileTexts(device)).toEqual(expectedContents);
  return injector.hasFailed();
}

describe.each(STORAGE_FAILURE_MODES)('with failure mode "%s" at each storage step', (mode) => {
  it.each(SEQUENCES.map((sequence) => [sequence]))(
    'records and files are consistent after %j and a restart',
    async (sequence) => {
      let stepIndex = 0;
      while (await checkSequence(sequence, { stepIndex, mode })) stepIndex++;

      expect(stepIndex).toBeGreaterThanOrEqual(sequence.length);
    },
  );
});
